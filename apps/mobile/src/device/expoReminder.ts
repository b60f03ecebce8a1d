import * as Notifications from "expo-notifications";
import { i18n } from "../i18n";
import { parseClockTime } from "../lib/calendar";
import type { Permission, Reminder } from "./services";

const REMINDER_ID = "daily-reminder";

/** Does nothing on iOS. */
async function ensureAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: i18n.t("reminder.title"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (status === Notifications.PermissionStatus.UNDETERMINED) return "undetermined";
  return granted && status === Notifications.PermissionStatus.GRANTED ? "granted" : "denied";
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
    const current = await Notifications.getPermissionsAsync();
    if (!ask || current.granted || !current.canAskAgain) return toPermission(current);
    // Android 13 shows no prompt until a channel exists.
    await ensureAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
};
