import type { Instant, Specialty, TermFilter, TermOutline } from "@wortvisite/shared";
import { matchesFilter } from "./filter";
import { localDayOf } from "./history";
import { isDueAt, type Schedule } from "./scheduler";

export const STUDY_AHEAD_CARDS = 10;

/** Where a learner stands. */
export interface Standing {
  /** In teaching order, without removed terms. */
  terms: readonly TermOutline[];
  cards: ReadonlyMap<string, Schedule>;
  /** When each term was last rated in training. Only today's entries matter. */
  trainedAt: ReadonlyMap<string, Instant>;
}

export type StudyPlan = TermFilter & { dailyGoal: number };

export interface DailyQueue {
  dueIds: string[];
  newIds: string[];
  /** The next new cards, whatever the goal. */
  aheadIds: string[];
  /** Cards rated Again whose minutes are not over, soonest first. */
  waiting: Schedule[];
  trainedToday: number;
  dueHiddenByFilter: number;
  matchingTerms: number;
}

/** High-yield first, then by specialty, then in the order given. */
export function inTeachingOrder<T extends TermOutline>(
  terms: readonly T[],
  specialties: readonly Specialty[],
): T[] {
  const orders = new Map(specialties.map(({ id, order }) => [id, order]));
  const orderOf = (term: T) => orders.get(term.specialtyId) ?? specialties.length + 1;
  return [...terms].sort(
    (a, b) => Number(b.highYield) - Number(a.highYield) || orderOf(a) - orderOf(b),
  );
}

const isLearning = (card: Schedule) => card.status === "learning";

function byUrgency(a: Schedule, b: Schedule): number {
  const learningFirst = Number(isLearning(b)) - Number(isLearning(a));
  return learningFirst || Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt);
}

export function buildDailyQueue(standing: Standing, plan: StudyPlan, now: Date): DailyQueue {
  const isDue = isDueAt(now);
  const due: Schedule[] = [];
  const waiting: Schedule[] = [];
  const unseenIds: string[] = [];
  let dueHiddenByFilter = 0;
  let matchingTerms = 0;

  for (const term of standing.terms) {
    const card = standing.cards.get(term.id);
    if (!matchesFilter(term, plan)) {
      if (card && isDue(card)) dueHiddenByFilter += 1;
      continue;
    }
    matchingTerms += 1;
    if (!card) unseenIds.push(term.id);
    else if (isDue(card)) due.push(card);
    else if (isLearning(card)) waiting.push(card);
  }

  const { from, until } = localDayOf(now);
  const trainedIds = [...standing.trainedAt]
    .filter(([, at]) => at >= from && at < until)
    .map(([termId]) => termId);
  const dueIds = due.sort(byUrgency).map(({ termId }) => termId);
  const roomForNew = Math.max(0, plan.dailyGoal - new Set([...trainedIds, ...dueIds]).size);

  return {
    dueIds,
    newIds: unseenIds.slice(0, roomForNew),
    aheadIds: unseenIds.slice(0, STUDY_AHEAD_CARDS),
    waiting: waiting.sort(byUrgency),
    trainedToday: trainedIds.length,
    dueHiddenByFilter,
    matchingTerms,
  };
}
