import { useCallback } from "react";
import type { Queries } from "../lib/db/database";
import { readHistory, readStreak } from "../lib/db/history";
import { useStored } from "./useStored";

export function useHistory(dayCount: number) {
  return useStored(
    useCallback(
      async (db: Queries, now: Date) => ({
        days: await readHistory(db, dayCount, now),
        streak: await readStreak(db, now),
      }),
      [dayCount],
    ),
  );
}
