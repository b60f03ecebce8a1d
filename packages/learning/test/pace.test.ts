import { NO_FILTER } from "@wortvisite/shared";
import { addDays } from "date-fns/addDays";
import { describe, expect, it } from "vitest";
import { buildDailyQueue, estimatePace, schedule, seesAll } from "../src";
import { byTermId, local, outlines, range, rated, seededRandom } from "./support/fixtures";

const NOW = local("2027-05-10 09:00");
const HIGH_YIELD = 700;
const TERMS = [...outlines(HIGH_YIELD, { highYield: true }, "star"), ...outlines(100)];

function simulation({
  terms = TERMS,
  cards = new Map(),
  recent = { reviews: 0, correct: 0 },
  daysLeft = 56,
  ...plan
}) {
  return estimatePace({
    standing: { terms, cards, trainedAt: new Map() },
    plan: { ...NO_FILTER, dailyGoal: 20, ...plan },
    recent,
    daysLeft,
    now: NOW,
  });
}

function paceOf(question) {
  const steps = simulation(question);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** How many terms a learner meets who studies daily and misses cards by chance. */
function termsMetBy({ dailyGoal, days, accuracy, random }) {
  const standing = { terms: TERMS, cards: new Map(), trainedAt: new Map() };
  for (const today of range(days).map((day) => addDays(NOW, day))) {
    const { dueIds, newIds } = buildDailyQueue(standing, { ...NO_FILTER, dailyGoal }, today);
    for (const id of [...dueIds, ...newIds]) {
      let card = standing.cards.get(id);
      while (random() > accuracy) card = schedule(id, card, "again", today);
      standing.cards.set(id, schedule(id, card, "good", today));
    }
  }
  return standing.cards.size;
}

describe("the pace estimate", () => {
  it.each([
    [20, 200],
    [50, 490],
    [100, 960],
  ])("has goal %i introduce about %i terms in eight weeks", (dailyGoal, about) => {
    const { current } = paceOf({ terms: outlines(1200, { highYield: true }), dailyGoal });
    expect(Math.abs(current.highYieldSeen / about - 1)).toBeLessThan(0.1);
  });

  it.each([
    [56, 0.85],
    [120, 0.75],
    [45, 0.95],
  ])("advises a goal that really reaches them all in %i days at accuracy %d", (days, accuracy) => {
    const { raised } = paceOf({
      daysLeft: days,
      recent: { reviews: 1000, correct: 1000 * accuracy },
    });
    const metWith = (dailyGoal, seed) =>
      termsMetBy({ dailyGoal, days, accuracy, random: seededRandom(seed) });

    expect(seesAll(raised)).toBe(true);
    for (const seed of range(6))
      expect(metWith(raised.dailyGoal, seed)).toBeGreaterThanOrEqual(HIGH_YIELD);
    expect(metWith(Math.round(raised.dailyGoal * 0.75), 0)).toBeLessThan(HIGH_YIELD);
  });

  it("gives more minutes a day for a higher goal", () => {
    const { current, raised } = paceOf({ daysLeft: 10 });
    expect(current.minutesADay).toBeGreaterThanOrEqual(5);
    expect(raised.minutesADay).toBeGreaterThan(2 * current.minutesADay);
  });

  it("says when no goal reaches them all", () => {
    const { raised } = paceOf({ daysLeft: 1 });
    expect(raised).toMatchObject({ dailyGoal: 100, highYieldSeen: 100, highYieldTotal: 700 });
    expect(seesAll(raised)).toBe(false);
  });

  it("expects fewer terms of a learner who misses more", () => {
    const seenAt = (correct) =>
      paceOf({ daysLeft: 20, recent: { reviews: 100, correct } }).current.highYieldSeen;
    expect(seenAt(60)).toBeLessThan(seenAt(95));
  });

  it("starts from the learner's cards, leaves them alone, and advises nothing when on track", () => {
    const own = TERMS.slice(0, 690).map(({ id }) => rated(id, "2027-05-09 09:00", "easy", "easy"));
    const cards = byTermId(own);
    expect(paceOf({ cards, daysLeft: 1 })).toEqual({
      current: expect.objectContaining({ dailyGoal: 20, highYieldSeen: 700 }),
    });
    expect(cards).toEqual(byTermId(own));
  });

  it("counts only the high-yield terms within the filter", () => {
    expect(paceOf({ filterSpecialtyIds: ["ent"] })).toEqual({
      current: { dailyGoal: 20, highYieldSeen: 0, highYieldTotal: 0, minutesADay: 0 },
    });
  });

  it("pauses after each simulated day, so that it holds up no tap", () => {
    expect([...simulation({ daysLeft: 10 })].length).toBeGreaterThanOrEqual(10);
  });
});
