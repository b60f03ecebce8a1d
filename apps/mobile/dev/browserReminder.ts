import type { Reminder } from "../src/device/services";

const KEY = "dev.reminder";

/** A page cannot schedule notifications, so this notes the time. Blocking them for the site denies it. */
export const browserReminder: Reminder = {
  schedule(time) {
    localStorage.setItem(KEY, time);
    return Promise.resolve();
  },
  cancel() {
    localStorage.removeItem(KEY);
    return Promise.resolve();
  },
  async permission() {
    const { state } = await navigator.permissions.query({ name: "notifications" });
    return state === "denied" ? "denied" : "granted";
  },
};
