import { useCallback } from "react";
import type { Queries } from "../lib/db/database";
import { readHistory, readStreak } from "../lib/db/history";
import { useStored } from "./useStored";

/** The streak may reach back years, so it is read second and the days do not wait for it. */
export function useHistory(dayCount: number) {
  const days = useStored(
    useCallback((db: Queries, now: Date) => readHistory(db, dayCount, now), [dayCount]),
  );
  return { days, streak: useStored(readStreak) };
}
