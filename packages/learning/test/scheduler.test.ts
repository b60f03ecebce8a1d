import { cardStateSchema, EPOCH, RATINGS } from "@wortvisite/shared";
import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import { isDueAt, ratingOutcomes, schedule } from "../src";
import { instant, local, rated } from "./support/fixtures";

const NOW = "2027-05-10 09:00";
const after = (...ratings) => rated("ileus", NOW, ...ratings);
const repeated = (rating, count) => after(...Array(count).fill(rating));
const isDue = (card, time) => isDueAt(local(time))(card);

afterEach(() => vi.unstubAllEnvs());

describe("schedule", () => {
  it("makes a new card rated Good a review card that is due tomorrow", () => {
    expect(after("good")).toEqual({
      termId: "ileus",
      status: "review",
      easeFactor: 2.5,
      intervalDays: 1,
      repetitions: 1,
      lapses: 0,
      dueAt: instant("2027-05-11 00:00"),
      lastReviewedAt: instant(NOW),
    });
  });

  it.each(["review", "mastered"])("sends a %s card rated Again back to learning", (status) => {
    const card = { ...repeated("good", 4), status, intervalDays: 30, lapses: 2 };
    const lapsed = schedule("ileus", card, "again", local(NOW));
    expect(lapsed).toMatchObject({
      status: "learning",
      easeFactor: 1.96,
      intervalDays: 10 / 1440,
      repetitions: 0,
      lapses: 3,
      dueAt: instant("2027-05-10 09:10"),
    });
    expect(schedule("ileus", lapsed, "good", local(NOW))).toMatchObject({
      status: "review",
      intervalDays: 1,
      lapses: 3,
    });
  });

  it.each([
    ["hard", [1, 3, 6.24, 12.1056], [2.36, 2.22, 2.08, 1.94]],
    ["good", [1, 3, 7.5, 18.75], [2.5, 2.5, 2.5, 2.5]],
    ["easy", [1.3, 3.9, 14.196], [2.6, 2.7, 2.8]],
  ])("grows %s by the new ease, to %j days", (rating, intervals, eases) => {
    const cards = intervals.map((_, index) => repeated(rating, index + 1));
    expect(cards.map((card) => card.intervalDays)).toEqual(
      intervals.map((days) => expect.closeTo(days, 9)),
    );
    expect(cards.map((card) => card.easeFactor)).toEqual(eases);
  });

  it("rounds only the due date, to the nearest day", () => {
    expect(after("easy").dueAt).toBe(instant("2027-05-11 00:00"));
    expect(repeated("easy", 2).dueAt).toBe(instant("2027-05-14 00:00"));
    expect(repeated("good", 4).dueAt).toBe(instant("2027-05-29 00:00"));
  });

  it("never lets the ease fall below 1.3", () => {
    expect(repeated("again", 2).easeFactor).toBe(1.42);
    expect(repeated("again", 3).easeFactor).toBe(1.3);
    expect(repeated("hard", 20).easeFactor).toBe(1.3);
  });

  it.each([
    [8.39, "review"],
    [8.4, "mastered"],
  ])("masters from 21 days on: Good after %d days gives %s", (intervalDays, status) => {
    const card = { ...repeated("good", 3), intervalDays };
    expect(schedule("ileus", card, "good", local(NOW)).status).toBe(status);
  });

  it.each([
    ["2027-10-31 00:30", "2027-11-01 00:00"],
    ["2027-03-27 23:30", "2027-03-28 00:00"],
  ])("counts calendar days when the clocks change: Good at %s is due at %s", (time, due) => {
    expect(rated("ileus", time, "good").dueAt).toBe(instant(due));
  });

  it("stops at 100 years after Easy 15 times", () => {
    const card = repeated("easy", 15);
    expect(card.intervalDays).toBe(36_500);
    expect(card.dueAt).toMatch(/^2127-04-/);
  });

  it("gives a card that the server accepts after any ratings", () => {
    const ratings = fc.array(fc.constantFrom(...RATINGS), {
      minLength: 1,
      maxLength: 60,
      size: "max",
    });
    const syncs = fc.property(ratings, (given) => {
      const card = { ...after(...given), updatedAt: EPOCH };
      expect(cardStateSchema.parse(card)).toEqual(card);
      expect(card.easeFactor).toBe(Number(card.easeFactor.toFixed(2)));
      expect(isDue(card, NOW)).toBe(false);
    });
    fc.assert(syncs, { seed: 1, examples: [[Array(15).fill("easy")]] });
  });
});

describe("isDueAt", () => {
  it("lets a review card fall due at local midnight", () => {
    expect(isDue(after("good"), "2027-05-10 23:59")).toBe(false);
    expect(isDue(after("good"), "2027-05-11 00:00")).toBe(true);
  });

  it("lets a learning card fall due by the minute", () => {
    expect(isDue(after("again"), "2027-05-10 09:09")).toBe(false);
    expect(isDue(after("again"), "2027-05-10 09:10")).toBe(true);
  });

  it("does not bring a card back on the day of its review after a flight west", () => {
    const card = after("good");
    vi.stubEnv("TZ", "America/New_York");
    expect(card.dueAt).toBe(instant("2027-05-10 18:00"));
    expect(isDue(card, "2027-05-10 20:00")).toBe(false);
    expect(isDue(card, "2027-05-11 00:00")).toBe(true);
  });

  it("counts a card last reviewed over a day in the future as due", () => {
    expect(isDue(after("good"), "2027-05-09 09:01")).toBe(false);
    expect(isDue(after("good"), "2027-05-09 08:59")).toBe(true);
  });
});

describe("ratingOutcomes", () => {
  it.each([
    ["a card that is not due, in training", after("good"), "training"],
    ["a new term, in retraining", undefined, "retrain"],
    ["a waiting learning card, in retraining", after("again"), "retrain"],
    ["a due card, in retraining", rated("ileus", "2027-05-01 09:00", "good"), "retrain"],
  ])("schedules every rating of %s", (_, card, mode) => {
    const outcomes = ratingOutcomes("ileus", card, mode, local(NOW));
    for (const rating of RATINGS) {
      expect(outcomes[rating]).toEqual(schedule("ileus", card, rating, local(NOW)));
    }
  });

  it.each([after("good"), repeated("good", 5)])(
    "only logs a pass when a $status card is retrained before it is due",
    (card) => {
      expect(ratingOutcomes("ileus", card, "retrain", local(NOW))).toEqual({
        again: expect.objectContaining({ status: "learning" }),
        hard: null,
        good: null,
        easy: null,
      });
    },
  );
});
