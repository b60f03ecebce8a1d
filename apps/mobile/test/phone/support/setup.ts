import AsyncStorage from "@react-native-async-storage/async-storage";
import { AccessibilityInfo, AppState, DeviceEventEmitter, NativeModules, View } from "react-native";
import { forbidConsoleOutput } from "./console";
import { EXPO_MODULES } from "./expoModules";
import { InMemoryRequest } from "./network";
import { API_URL as mockApiUrl, phone, resetPhone } from "./phone";
import { quitApp } from "./user";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const mockPhone = phone;
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => mockPhone.languages.map((languageCode) => ({ languageCode })),
}));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { apiUrl: mockApiUrl } },
}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
// Outside a release, expo-sqlite offers its databases to Metro's inspector.
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: async () => null }));

Object.assign(globalThis.expo.modules, EXPO_MODULES);
globalThis.expo.reloadAppAsync = async () => void (phone.reloads += 1);
globalThis.XMLHttpRequest = InMemoryRequest;

for (const picker of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${picker}Picker`] = { open: (options) => phone.openAndroidPicker(options) };
}
NativeModules.I18nManager.allowRTL = (allowed) => Object.assign(phone.rtl, { allowed });
NativeModules.I18nManager.forceRTL = (forced) => Object.assign(phone.rtl, { forced });
// Without a size for its rows, FlashList would render them all.
View.prototype.measureLayout = (_parent, report) => report(0, 0, 390, 100);
AccessibilityInfo.isReduceMotionEnabled = async () => phone.reduceMotion;
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState ${type}`, listener);

// Hermes has none of these.
for (const api of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "Locale"]) {
  delete Intl[api];
}

afterEach(quitApp);
forbidConsoleOutput();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({
    now: new Date("2027-01-12T10:00"),
    doNotFake: ["nextTick", "queueMicrotask"],
  });
  await AsyncStorage.clear();
  await resetPhone();
});
