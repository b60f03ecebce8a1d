import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../i18n";
import { parseClockTime } from "../lib/calendar";
import type { Permission, Reminder } from "./services";

const REMINDER_ID = "daily-reminder";

let hasAskedSinceLaunch = false;

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: i18n.t("reminder.title"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** On Android a channel can be turned off while the app keeps its permission. */
async function isAndroidChannelOff(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function readPermission(): Promise<Permission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // The status cannot tell: Android 13 says "denied" before it has ever asked.
  if (!granted && canAskAgain && !hasAskedSinceLaunch) return "undetermined";
  const isAllowed = status === Notifications.PermissionStatus.GRANTED;
  return isAllowed && !(await isAndroidChannelOff()) ? "granted" : "denied";
}

/** The system shows no prompt where it already has a final answer. */
async function askForPermission(): Promise<void> {
  // Android 13 shows no prompt until a channel exists.
  await ensureAndroidChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  hasAskedSinceLaunch = true;
}

export const expoReminder: Reminder = {
  async schedule(time) {
    const at = parseClockTime(time);
    await ensureAndroidChannel();
    // Both systems replace the request that has the same identifier.
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: {
        title: i18n.t("reminder.notificationTitle"),
        body: i18n.t("reminder.notificationBody"),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour: at.getHours(),
        minute: at.getMinutes(),
      },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

  async permission({ ask } = { ask: true }) {
    if (ask) await askForPermission();
    return readPermission();
  },
};
