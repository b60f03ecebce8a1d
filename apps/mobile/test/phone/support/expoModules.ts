// The Swift and Kotlin halves of Expo's modules. Their JavaScript halves run as they are.
import { Platform } from "react-native";
import { phone } from "./phone";

const isAndroid = Platform.OS === "android";

/** Android 13 prompts twice, and until it is granted it says "denied", asked or not. */
function readPermission() {
  const { permission, prompts } = phone.notifications;
  const granted = permission === "granted";
  return isAndroid
    ? { granted, status: granted ? "granted" : "denied", canAskAgain: granted || prompts < 2 }
    : { granted, status: permission, canAskAgain: permission !== "denied" };
}

class NativeDatabase {
  async initAsync() {
    phone.databaseHandles += 1;
  }
  async execAsync(source) {
    await phone.sqlite.runSql(source, []);
  }
  async prepareAsync(statement, source) {
    statement.source = source;
  }
}

class NativeStatement {
  async runAsync(_database, params) {
    const [first = [], ...rest] = await phone.sqlite.runSql(this.source, Object.values(params));
    this.rest = rest;
    return { firstRowValues: first };
  }
  async getAllAsync() {
    return this.rest;
  }
  async getColumnNamesAsync() {
    return [];
  }
  async finalizeAsync() {}
}

export const EXPO_MODULES = {
  ExpoSQLite: {
    defaultDatabaseDirectory: "/SQLite",
    ensureDatabasePathExistsAsync: async () => {},
    NativeDatabase,
    NativeStatement,
  },

  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
    async getValueWithKeyAsync(key) {
      if (!phone.isKeychainReadable) throw new Error("Could not decrypt the value");
      return phone.keychain.get(key)?.value ?? null;
    },
    setValueWithKeyAsync: async (value, key, options) =>
      phone.keychain.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => phone.keychain.delete(key),
  },

  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => readPermission(),
    async requestPermissionsAsync() {
      const { notifications } = phone;
      const { granted, canAskAgain } = readPermission();
      if (!granted && canAskAgain && (!isAndroid || notifications.channels.size > 0)) {
        notifications.prompts += 1;
        notifications.permission = notifications.answer;
      }
      return readPermission();
    },
  },

  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async (id) => phone.notifications.channels.get(id) ?? null,
    /** Once a channel exists, the app can only rename it. */
    async setNotificationChannelAsync(id, channel) {
      const { channels } = phone.notifications;
      channels.set(id, { ...channel, ...channels.get(id), name: channel.name });
    },
  },

  ExpoNotificationChannelGroupManager: {},

  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (id, content, trigger) =>
      phone.notifications.scheduled.set(id, { ...content, ...trigger }),
    cancelScheduledNotificationAsync: async (id) => phone.notifications.scheduled.delete(id),
  },

  ExpoSpeech: {
    getVoices: async () => phone.voices,
    speak: async (_id, text, options) => phone.spoken.push({ text, ...options }),
    stop: async () => {},
  },

  ExpoHaptics: { impactAsync: async (style) => phone.haptics.push(style) },
};
