import { buildDailyQueue } from "@wortvisite/learning";
import { useMemo } from "react";
import { useClock } from "../stores/clock";
import { useProgress } from "../stores/progress";
import { useSettings } from "../stores/settings";
import { useWhileFocused } from "./useWhileFocused";

/** Today's queue, with what it was built from. */
export function useDailyQueue() {
  const progress = useWhileFocused(useProgress);
  const settings = useWhileFocused(useSettings);
  const { now } = useWhileFocused(useClock);
  return useMemo(
    () => ({ queue: buildDailyQueue(progress, settings, now), progress, settings, now }),
    [progress, settings, now],
  );
}

export type StudyDay = ReturnType<typeof useDailyQueue>;
