// What a learner does. Time is simulated, so each step ends once the app has nothing left to do.
import NetInfo from "@react-native-community/netinfo";
import { act, cleanupAsync, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import en from "../../../src/i18n/en.json";
import { phone } from "./phone";

let fingerY = 0;

/** React renders only at the end of an `act`, and what it renders may read the database in turn. */
const RENDERS_TO_SETTLE = 4;

export async function wait(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  for (let render = 0; render < RENDERS_TO_SETTLE; render++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function quitApp() {
  await cleanupAsync();
  await wait();
  // Clearing the timers also sets the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** The control with this text or label, on the screen in front. */
export function control(name: string | RegExp) {
  return screen.getAllByRole(/^(button|checkbox|radio|switch|tab)$/, { name }).at(-1);
}

export async function press(element) {
  // Each tap lands elsewhere, so that none counts as the second half of a double tap.
  fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: (fingerY += 100) } });
  await wait();
}

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) await press(control(name));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** In the field on iOS, and in the dialog that a button opens on Android. */
export async function pick(label: string, time: string) {
  const timestamp = new Date(time).getTime();
  if (Platform.OS === "ios") {
    fireEvent(screen.getAllByLabelText(label).at(-1), "change", { nativeEvent: { timestamp } });
    await wait();
  } else {
    phone.openAndroidPicker.mockResolvedValueOnce({ action: "dateSetAction", timestamp });
    await tap(new RegExp(`^${label}: `));
  }
}

async function emit(event: string, detail?: unknown) {
  act(() => DeviceEventEmitter.emit(event, detail));
  await wait();
}

export const pressAndroidBack = () => emit("hardwareBackPress");

/** No timer runs while the app is in the background. */
export async function returnToApp(time?: string) {
  await emit("appState change", "background");
  if (time) jest.setSystemTime(new Date(time));
  await emit("appState change", "active");
}

export async function setOnline(isConnected: boolean) {
  phone.isOnline = isConnected;
  act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
  await wait();
}

export async function linkAccount(email: string) {
  await tap(en.tabs.settings, en.account.link);
  await type(en.link.email, email);
  await tap(en.link.sendCode);
  await type(en.link.code, await phone.server.codeFor(email));
  await tap(en.link.confirm, en.common.done);
}
