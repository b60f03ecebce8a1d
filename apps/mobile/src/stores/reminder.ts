import pLimit from "p-limit";
import { create } from "zustand";
import { services } from "./services";
import { changeSettings, useSettings } from "./settings";
import { toastOnFailure } from "./toast";

/**
 * Whether this device really reminds. `reminderEnabled` is only the learner's wish, which syncs,
 * so a refusal here must not turn it off on their other devices.
 */
type ReminderStatus = "on" | "off" | "denied";

export const useReminder = create<{ status: ReminderStatus }>(() => ({ status: "off" }));

const oneAtATime = pLimit(1);

function settle(work: () => Promise<ReminderStatus>): void {
  const settled = oneAtATime(async () => {
    let status: ReminderStatus = "off";
    try {
      status = await work();
    } finally {
      useReminder.setState({ status });
    }
  });
  toastOnFailure(settled, "reminder.failed");
}

async function scheduleChosenTime(): Promise<void> {
  const { reminder } = services();
  try {
    await reminder.schedule(useSettings.getState().reminderTime);
  } catch (error) {
    // The toggle goes off, so the time before must not go on ringing.
    await reminder.cancel();
    throw error;
  }
}

export function turnReminderOn(): void {
  settle(async () => {
    const { reminder } = services();
    const permission = await reminder.permission();
    if (permission !== "granted") return permission === "denied" ? "denied" : "off";
    await scheduleChosenTime();
    changeSettings({ reminderEnabled: true });
    return "on";
  });
}

/** Makes the system's reminder match the settings, the language and the permission. */
export function reconcileReminder(): void {
  settle(async () => {
    const { reminder } = services();
    const known = await reminder.permission({ ask: false });
    if (!useSettings.getState().reminderEnabled) {
      await reminder.cancel();
      return known === "denied" && useReminder.getState().status === "denied" ? "denied" : "off";
    }
    // A restored wish can reach a device that was never asked.
    const permission = known === "undetermined" ? await reminder.permission() : known;
    if (permission !== "granted") return "denied";
    await scheduleChosenTime();
    return "on";
  });
}
