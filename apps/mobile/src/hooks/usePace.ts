import { useFocusEffect } from "@react-navigation/native";
import { estimatePace, totalOf, type Pace } from "@wortvisite/learning";
import { useCallback, useState } from "react";
import { readHistory } from "../lib/db/history";
import { runInSlices } from "../lib/runInSlices";
import { database } from "../stores/services";
import { toastOnFailure } from "../stores/toast";
import type { StudyDay } from "./useDailyQueue";

const RECENT_DAYS = 30;

/** Undefined until the estimate for these very settings is there. It runs only while in front. */
export function usePace({ progress, settings }: StudyDay, daysLeft: number): Pace | undefined {
  const [estimate, setEstimate] = useState<{ pace: Pace; settings: StudyDay["settings"] }>();
  useFocusEffect(
    useCallback(() => {
      const left = new AbortController();
      const run = async () => {
        const now = new Date();
        const recent = totalOf(await database.read((db) => readHistory(db, RECENT_DAYS, now)));
        const question = { standing: progress, plan: settings, recent, daysLeft, now };
        const pace = await runInSlices(estimatePace(question), left.signal);
        if (pace) setEstimate({ pace, settings });
      };
      toastOnFailure(run(), "errors.load");
      return () => left.abort();
    }, [progress, settings, daysLeft]),
  );
  return estimate?.settings === settings ? estimate.pace : undefined;
}
