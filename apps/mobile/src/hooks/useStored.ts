import { useFocusEffect } from "@react-navigation/native";
import { isSameDay } from "date-fns/isSameDay";
import { useCallback, useState } from "react";
import type { Queries } from "../lib/db/database";
import { useClock } from "../stores/clock";
import { useProgress } from "../stores/progress";
import { database } from "../stores/services";

export type Stored<Value> =
  { status: "loading" | "failed"; value?: undefined } | { status: "ready"; value: Value };

/**
 * Reads from the database whenever the screen comes to the front, and while it is there, after
 * each stored change and at midnight. `read` must keep its identity between renders.
 */
export function useStored<Value>(read: (db: Queries, now: Date) => Promise<Value>): Stored<Value> {
  const [stored, setStored] = useState<Stored<Value>>({ status: "loading" });
  useFocusEffect(
    useCallback(() => {
      // Reads finish in the order they were asked for, so the last one always stands.
      const refresh = () => {
        database
          .read((db) => read(db, new Date()))
          .then(
            (value) => setStored({ status: "ready", value }),
            (error: unknown) => {
              console.error(error);
              setStored({ status: "failed" });
            },
          );
      };
      refresh();
      const stops = [
        useProgress.subscribe(refresh),
        useClock.subscribe((clock, before) => {
          if (!isSameDay(clock.now, before.now)) refresh();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    }, [read]),
  );
  return stored;
}
