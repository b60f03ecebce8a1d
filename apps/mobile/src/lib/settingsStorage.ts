import AsyncStorage from "@react-native-async-storage/async-storage";
import { settingsSchema, type Settings } from "@wortvisite/shared";

const KEY = "wortvisite.settings.v1";

export function writeSettings(settings: Settings): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(settings));
}

/** Null before the first write. Throws if what is stored is not a Settings record. */
export async function readSettings(): Promise<Settings | null> {
  const stored = await AsyncStorage.getItem(KEY);
  return stored === null ? null : settingsSchema.parse(JSON.parse(stored));
}
