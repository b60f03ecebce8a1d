import type { Rating } from "@wortvisite/shared";
import { isDueAt, type Schedule } from "./scheduler";

export interface CardLoop {
  /** The first one is on show. The loop is over when none is left. */
  pendingIds: readonly string[];
  /** Cards rated Again, which rejoin when their minutes are over; soonest first. */
  waiting: readonly Schedule[];
  ratings: readonly Rating[];
}

export function openLoop(termIds: readonly string[], waiting: readonly Schedule[]): CardLoop {
  return { pendingIds: [...new Set(termIds)], waiting, ratings: [] };
}

/** The loop after the card on show was rated with this outcome. */
export function advanceLoop(
  loop: CardLoop,
  rating: Rating,
  outcome: Schedule | null,
  now: Date,
): CardLoop {
  const isDue = isDueAt(now);
  const waiting = outcome?.status === "learning" ? [...loop.waiting, outcome] : loop.waiting;
  return {
    pendingIds: [...waiting.filter(isDue).map(({ termId }) => termId), ...loop.pendingIds.slice(1)],
    waiting: waiting.filter((card) => !isDue(card)),
    ratings: [...loop.ratings, rating],
  };
}

/** Leaves out the cards that another device has rated since they were dealt. */
export function keepDueAndNew(
  loop: CardLoop,
  cards: ReadonlyMap<string, Schedule>,
  now: Date,
): CardLoop {
  const isDue = isDueAt(now);
  const pendingIds = loop.pendingIds.filter((termId) => {
    const card = cards.get(termId);
    return !card || isDue(card);
  });
  return { ...loop, pendingIds };
}
