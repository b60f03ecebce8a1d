import type { Instant } from "@wortvisite/shared";
import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

/** A day in the device's time zone, which may have 23 or 25 hours. `until` is not part of it. */
export interface LocalDay {
  from: Instant;
  until: Instant;
}

export interface Tally {
  reviews: number;
  correct: number;
}

export type DayTally = LocalDay & Tally;

export function localDayOf(time: Date): LocalDay {
  return {
    from: startOfDay(time).toISOString(),
    until: startOfDay(addDays(time, 1)).toISOString(),
  };
}

/** Oldest first, ending with today. */
export function lastLocalDays(count: number, now: Date): LocalDay[] {
  return Array.from({ length: count }, (_, index) => localDayOf(addDays(now, index + 1 - count)));
}

export function totalOf(days: readonly Tally[]): Tally {
  return {
    reviews: days.reduce((sum, day) => sum + day.reviews, 0),
    correct: days.reduce((sum, day) => sum + day.correct, 0),
  };
}

/** A share from 0 to 1. Nothing out of nothing is 0. */
export function shareOf(part: number, whole: number): number {
  return whole === 0 ? 0 : part / whole;
}

export function accuracyOf({ correct, reviews }: Tally): number {
  return shareOf(correct, reviews);
}

/** Days studied in a row. The last entry is today, which cannot break a streak before it ends. */
export function streakOf(studied: readonly boolean[]): number {
  const days = studied.at(-1) ? studied : studied.slice(0, -1);
  return days.length - 1 - days.lastIndexOf(false);
}
