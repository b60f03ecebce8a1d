import { afterEach, describe, expect, it, vi } from "vitest";
import { accuracyOf, lastLocalDays, masteryOf, streakOf, totalOf } from "../src";
import { byTermId, instant, local, outlines, rated } from "./support/fixtures";

afterEach(() => vi.unstubAllEnvs());

describe("local days", () => {
  const hoursOf = ({ from, until }) => (Date.parse(until) - Date.parse(from)) / 3_600_000;

  it.each([
    ["Europe/Berlin", "2027-03-29 02:30", [24, 23, 24]],
    ["Europe/Berlin", "2027-11-01 23:30", [24, 25, 24]],
    ["Africa/Cairo", "2025-04-26 00:30", [24, 23, 24]],
  ])("in %s up to %s last %j hours", (zone, time, hours) => {
    vi.stubEnv("TZ", zone);
    expect(lastLocalDays(3, local(time)).map(hoursOf)).toEqual(hours);
  });

  it.each([7, 30, 90])("follow each other for %i days without a gap, up to today", (count) => {
    const days = lastLocalDays(count, local("2027-11-02 00:00"));
    expect(days).toHaveLength(count);
    expect(days.at(-1).from).toBe(instant("2027-11-02 00:00"));
    expect(days.slice(1).map(({ from }) => from)).toEqual(
      days.slice(0, -1).map(({ until }) => until),
    );
  });
});

describe("accuracy", () => {
  it("over a range is all correct out of all reviews, not a mean of days", () => {
    const days = [
      { reviews: 1, correct: 0 },
      { reviews: 99, correct: 99 },
    ];
    expect(accuracyOf(totalOf(days))).toBe(0.99);
  });

  it("is 0 without reviews", () => {
    expect(accuracyOf(totalOf([]))).toBe(0);
  });
});

it.each([
  ["", 0],
  ["---", 0],
  ["x-xx", 2],
  ["xxx-", 3],
  ["xx--", 0],
  ["xx-x", 1],
])("the days '%s', ending today, are a streak of %i", (days, streak) => {
  expect(streakOf([...days].map((day) => day === "x"))).toBe(streak);
});

describe("mastery", () => {
  const time = "2027-05-10 09:00";
  const mastered = (id) => rated(id, time, "easy", "easy", "easy", "easy");
  const standing = {
    terms: [...outlines(5), ...outlines(4, { highYield: true }, "star")],
    cards: byTermId([
      ...["term-0", "star-0", "removed"].map(mastered),
      rated("star-1", time, "again"),
    ]),
  };

  it("counts the mastered and the seen among the chosen terms", () => {
    expect(masteryOf(standing, (term) => term.highYield)).toEqual({
      total: 4,
      seen: 2,
      mastered: 1,
    });
  });

  it("leaves a removed term out of both sides", () => {
    expect(masteryOf(standing, () => true)).toEqual({ total: 9, seen: 3, mastered: 2 });
  });
});
