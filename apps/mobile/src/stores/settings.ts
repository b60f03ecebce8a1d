import { EPOCH, initialSettings, nextStamp, type Settings } from "@wortvisite/shared";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { pickLanguage } from "../i18n";
import { readSettings, writeSettings } from "../lib/settingsStorage";
import { awaitsFirstSync, useAccount } from "./account";
import { useOnboarding } from "./onboarding";
import { toastOnFailure } from "./toast";

export const useSettings = create<Settings>(() => initialSettings("en"));

let lastWrite: Promise<unknown> = Promise.resolve();

/** Tells whether any were stored. If not, or if it throws, the defaults are in force. */
export async function loadSettings(): Promise<boolean> {
  const deviceLanguage = pickLanguage(getLocales().map(({ languageCode }) => languageCode));
  useSettings.setState(initialSettings(deviceLanguage));
  const stored = await readSettings();
  if (stored) useSettings.setState(stored);
  return stored !== null;
}

/** Shows the revised settings at once, and takes them back if they cannot be stored. */
export async function reviseSettings(revise: (current: Settings) => Settings): Promise<void> {
  const before = useSettings.getState();
  const after = revise(before);
  if (after === before) return;
  const write = writeSettings(after);
  lastWrite = Promise.allSettled([write]);
  useSettings.setState(after, true);
  try {
    await write;
  } catch (error) {
    if (useSettings.getState() === after) useSettings.setState(before, true);
    throw error;
  }
}

export async function settingsWritten(): Promise<void> {
  await lastWrite;
}

export function changeSettings(change: Partial<Settings>): void {
  const stamped = (current: Settings): Settings => {
    const account = useAccount.getState();
    // Defaults keep the epoch through onboarding and a restore, so they never overwrite the backup.
    const isSettingUp = useOnboarding.getState().place !== "done" || awaitsFirstSync(account);
    const keepsEpoch = isSettingUp && current.updatedAt === EPOCH;
    const serverNow = Date.now() + account.clockOffsetMs;
    return {
      ...current,
      ...change,
      updatedAt: keepsEpoch ? EPOCH : nextStamp(serverNow, current.updatedAt),
    };
  };
  toastOnFailure(reviseSettings(stamped));
}
