import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Appearance, Linking } from "react-native";
import { SystemDateTimeField } from "./components/app/SystemDateTimeField";
import { expoReminder } from "./device/expoReminder";
import { connectExpoSqlite } from "./device/expoSqlite";
import { expoVoice } from "./device/expoVoice";
import { nativeDirection } from "./device/nativeDirection";
import { secureTokenVault } from "./device/secureTokenVault";
import type { Services } from "./device/services";

export const phoneServices: Services = {
  runSql: connectExpoSqlite(),
  newId: randomUUID,
  reminder: expoReminder,
  tokenVault: secureTokenVault,
  direction: nativeDirection,
  voice: expoVoice,
  openSystemSettings: () => Linking.openSettings(),
  setSystemTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  DateTimeField: SystemDateTimeField,
  apiUrl: Constants.expoConfig?.extra?.apiUrl as string | undefined,
};
