import NetInfo from "@react-native-community/netinfo";
import { millisecondsInMinute } from "date-fns/constants";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { tickClock, useClock } from "../stores/clock";
import { useLaunch } from "../stores/launch";
import { reconcileReminder } from "../stores/reminder";
import { useSettings } from "../stores/settings";
import { syncInBackground } from "../stores/sync";

/** Runs the work now and on each return to the foreground, until it is stopped. */
function nowAndOnForeground(work: () => void): () => void {
  work();
  const listener = AppState.addEventListener("change", (state) => {
    if (state === "active") work();
  });
  return () => listener.remove();
}

/** Connectivity only ever starts a retry. It is wrong too often to hold one back. */
function onReconnect(work: () => void): () => void {
  // Otherwise NetInfo polls a third party to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) work();
    wasConnected = isConnected === true;
  });
}

/** Keeps the clock, the reminder and the backup current for as long as the app runs. */
export function useBackgroundWork(): void {
  const now = useClock((clock) => clock.now);
  useEffect(() => nowAndOnForeground(tickClock), []);
  useEffect(() => {
    const timer = setTimeout(tickClock, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    return () => clearTimeout(timer);
  }, [now]);

  const { language } = useTranslation().i18n;
  const reminderTime = useSettings((settings) => settings.reminderEnabled && settings.reminderTime);
  useEffect(() => nowAndOnForeground(reconcileReminder), [reminderTime, language]);

  const canSync = useLaunch((launch) => launch.canSync);
  useEffect(() => (canSync ? nowAndOnForeground(syncInBackground) : undefined), [canSync]);
  useEffect(() => (canSync ? onReconnect(syncInBackground) : undefined), [canSync]);
}
