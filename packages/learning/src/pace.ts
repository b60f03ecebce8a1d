import { DAILY_GOAL } from "@wortvisite/shared";
import { addDays } from "date-fns/addDays";
import { buildDailyQueue, type Standing, type StudyPlan } from "./dailyQueue";
import { applyFilter } from "./filter";
import { accuracyOf, shareOf, totalOf, type Tally } from "./history";
import { schedule } from "./scheduler";

const SECONDS_A_RATING = 15;

/** Added to the learner's own reviews, so that the first few do not decide the estimate. */
const ASSUMED_REVIEWS: Tally = { reviews: 20, correct: 17 };

/** A goal that only just suffices fails every second learner, so advice leaves days to spare. */
const ADVISED_SHARE_OF_DAYS = 0.8;

export interface PaceQuestion {
  standing: Standing;
  plan: StudyPlan;
  recent: Tally;
  /** Study days before the exam, today included. */
  daysLeft: number;
  now: Date;
}

export interface Forecast {
  dailyGoal: number;
  highYieldSeen: number;
  /** Those that the filter lets through. */
  highYieldTotal: number;
  minutesADay: number;
}

export interface Pace {
  current: Forecast;
  /** The lowest goal that safely sees them all, else the highest. Absent if the current one does. */
  raised?: Forecast;
}

/** Yields after each simulated day, so that the caller can let taps through. */
type Simulation<Result> = Generator<undefined, Result>;

export function seesAll({ highYieldSeen, highYieldTotal }: Forecast): boolean {
  return highYieldSeen === highYieldTotal;
}

function* forecast(question: PaceQuestion, dailyGoal: number): Simulation<Forecast> {
  const { standing, plan, recent, daysLeft, now } = question;
  const missRate = 1 - accuracyOf(totalOf([recent, ASSUMED_REVIEWS]));
  const cards = new Map(standing.cards);
  const highYield = applyFilter(standing.terms, { ...plan, filterHighYieldOnly: true });
  const unseen = new Set(highYield.map(({ id }) => id).filter((id) => !cards.has(id)));
  let days = 0;
  let shown = 0;
  let missed = 0;

  for (; days < daysLeft && unseen.size > 0; days += 1) {
    const today = addDays(now, days);
    const queue = buildDailyQueue({ ...standing, cards }, { ...plan, dailyGoal }, today);
    for (const termId of [...queue.dueIds, ...queue.newIds]) {
      let card = cards.get(termId);
      shown += 1;
      // Misses are spread evenly, not drawn, so the same progress gives the same estimate.
      if (missed + 1 <= shown * missRate) {
        missed += 1;
        card = schedule(termId, card, "again", today);
      }
      cards.set(termId, schedule(termId, card, "good", today));
      unseen.delete(termId);
    }
    yield;
  }

  return {
    dailyGoal,
    highYieldSeen: highYield.length - unseen.size,
    highYieldTotal: highYield.length,
    minutesADay: Math.ceil((shareOf(shown + missed, days) * SECONDS_A_RATING) / 60),
  };
}

/** Plays the days until the exam through the real queue and scheduler. */
export function* estimatePace(question: PaceQuestion): Simulation<Pace> {
  const current = yield* forecast(question, question.plan.dailyGoal);
  if (seesAll(current)) return { current };

  const early = { ...question, daysLeft: Math.round(question.daysLeft * ADVISED_SHARE_OF_DAYS) };
  let raised = yield* forecast(question, DAILY_GOAL.max);
  let tooLow = current.dailyGoal;
  while (seesAll(raised) && raised.dailyGoal - tooLow > 1) {
    const between = yield* forecast(early, Math.floor((tooLow + raised.dailyGoal) / 2));
    if (seesAll(between)) raised = between;
    else tooLow = between.dailyGoal;
  }
  return { current, raised };
}
