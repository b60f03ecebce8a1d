import { MAX_INTERVAL_DAYS, MIN_EASE, type CardState, type Rating } from "@wortvisite/shared";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { minutesInDay } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";

/** A card without its sync stamp, which is not the scheduler's to give. */
export type Schedule = Omit<CardState, "updatedAt">;

export type LoopMode = "training" | "retrain";

export const RELEARN_MINUTES = 10;
export const MASTERY_DAYS = 21;

const QUALITY: Record<Rating, number> = { again: 1, hard: 3, good: 4, easy: 5 };
const FIRST_INTERVALS = [1, 3];
const EASY_BONUS = 1.3;
const UNSEEN = { easeFactor: 2.5, intervalDays: 0, repetitions: 0, lapses: 0 };

function nextEase(ease: number, rating: Rating): number {
  const shortfall = 5 - QUALITY[rating];
  const exact = ease + 0.1 - shortfall * (0.08 + shortfall * 0.02);
  return Math.max(MIN_EASE, Math.round(exact * 100) / 100);
}

/** The SM-2 variant. `card` is undefined for a term that has never been rated. */
export function schedule(
  termId: string,
  card: Schedule | undefined,
  rating: Rating,
  now: Date,
): Schedule {
  const before = card ?? UNSEEN;
  const easeFactor = nextEase(before.easeFactor, rating);
  const reviewed = { termId, easeFactor, lastReviewedAt: now.toISOString() };

  if (rating === "again") {
    return {
      ...reviewed,
      status: "learning",
      intervalDays: RELEARN_MINUTES / minutesInDay,
      repetitions: 0,
      lapses: before.lapses + 1,
      dueAt: addMinutes(now, RELEARN_MINUTES).toISOString(),
    };
  }

  const grown = FIRST_INTERVALS[before.repetitions] ?? before.intervalDays * easeFactor;
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, rating === "easy" ? grown * EASY_BONUS : grown);
  return {
    ...reviewed,
    status: intervalDays >= MASTERY_DAYS ? "mastered" : "review",
    intervalDays,
    repetitions: before.repetitions + 1,
    lapses: before.lapses,
    dueAt: startOfDay(addDays(now, Math.round(intervalDays))).toISOString(),
  };
}

/** Tells whether a card is due. The clock is read once, since a queue asks about every card. */
export function isDueAt(now: Date): (card: Schedule) => boolean {
  const instant = now.toISOString();
  const dayStart = startOfDay(now).toISOString();
  const dayAhead = addDays(now, 1).toISOString();

  return ({ status, dueAt, lastReviewedAt }) => {
    // Only a wrong clock reviews in the future, and its due date is as wrong.
    if (lastReviewedAt !== null && lastReviewedAt > dayAhead) return true;
    // After a flight west, the old zone's midnight can fall on the day of the review.
    const restsToday =
      status !== "learning" && lastReviewedAt !== null && lastReviewedAt >= dayStart;
    return dueAt <= instant && !restsToday;
  };
}

/** What each rating would make of a card; null where the rating is only logged. */
export function ratingOutcomes(
  termId: string,
  card: Schedule | undefined,
  mode: LoopMode,
  now: Date,
): Record<Rating, Schedule | null> {
  // An early pass must not push a term that was just missed in a test further away.
  const isEarlyRetraining =
    mode === "retrain" && card !== undefined && card.status !== "learning" && !isDueAt(now)(card);
  const pass = (rating: Rating) => (isEarlyRetraining ? null : schedule(termId, card, rating, now));

  return {
    again: schedule(termId, card, "again", now),
    hard: pass("hard"),
    good: pass("good"),
    easy: pass("easy"),
  };
}
