import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { aLog, times } from "../../../api/test/support/records";
import { readHistory, readStreak, readTrainedAt } from "../../src/lib/db/history";
import { mergePulled } from "../../src/lib/db/inbox";
import { NOW, openStore } from "./store";

let store;
beforeEach(async () => {
  store = await openStore();
});
afterEach(() => vi.unstubAllEnvs());

const logAt = (time, changes = {}) => aLog({ at: new Date(time).toISOString(), ...changes });
const storeLogs = (reviewLogs) =>
  store.write((db) => mergePulled(db, { cardStates: [], reviewLogs }));
const history = (dayCount, time) => store.read((db) => readHistory(db, dayCount, new Date(time)));

/** The week's bars that are not empty, by local date. */
async function barsAt(time) {
  const days = (await history(7, time)).filter(({ reviews }) => reviews > 0);
  return Object.fromEntries(days.map(({ from, reviews }) => [format(from, "MM-dd"), reviews]));
}

describe("history", () => {
  it("counts all three modes, and shows 0 for a day without reviews", async () => {
    await storeLogs([
      logAt("2027-05-07T23:59:59.999"),
      logAt("2027-05-08T00:00"),
      logAt("2027-05-10T00:00", { mode: "retrain" }),
      logAt("2027-05-10T08:00", { mode: "test", rating: null, correct: false }),
    ]);
    expect(await history(3, NOW)).toMatchObject([
      { reviews: 1, correct: 1 },
      { reviews: 0, correct: 0 },
      { reviews: 2, correct: 1 },
    ]);
  });

  it.each([7, 30, 90])("has %i days, oldest first", async (dayCount) => {
    const dates = (await history(dayCount, NOW)).map(({ from }) => format(from, "MM-dd"));
    expect(dates).toEqual(
      times(dayCount, (back) => format(addDays(NOW, -back), "MM-dd")).reverse(),
    );
  });

  it("keeps logs on their days when summer time ends", async () => {
    const moments = ["10-29T00:30", "10-31T00:30", "10-31T23:30", "11-01T00:30"];
    await storeLogs(moments.map((moment) => logAt(`2027-${moment}`)));
    expect(await barsAt("2027-11-02T09:00")).toEqual({ "10-29": 1, "10-31": 2, "11-01": 1 });
  });

  it("keeps logs on their days when summer time begins", async () => {
    await storeLogs([logAt("2027-03-27T23:30"), logAt("2027-03-29T00:30")]);
    expect(await barsAt("2027-03-30T09:00")).toEqual({ "03-27": 1, "03-29": 1 });
  });

  it("follows the device into another time zone", async () => {
    await storeLogs([logAt("2027-05-08T01:00"), logAt("2027-05-08T23:00")]);
    expect(await barsAt(NOW)).toEqual({ "05-08": 2 });
    vi.stubEnv("TZ", "Asia/Tehran");
    expect(await barsAt(NOW)).toEqual({ "05-08": 1, "05-09": 1 });
    vi.stubEnv("TZ", "America/New_York");
    expect(await barsAt(NOW)).toEqual({ "05-07": 1, "05-08": 1 });
  });
});

it.each([0, 1, 30, 31, 32, 33, 255, 256, 800])(
  "a streak of %i days lasts through the next day, and no longer",
  async (days) => {
    const daysBack = [...times(days, (back) => back), days + 2];
    await storeLogs(daysBack.map((back) => logAt(addDays(NOW, -back))));
    const streaks = times(3, (later) => store.read((db) => readStreak(db, addDays(NOW, later))));
    expect(await Promise.all(streaks)).toEqual([days, days, 0]);
  },
);

it("counts only training toward the goal, through the whole of a 25-hour day", async () => {
  const early = logAt("2027-10-31T00:05", { termId: "ileus" });
  const repeated = logAt("2027-10-31T12:00", { termId: "ulkus" });
  await storeLogs([
    early,
    repeated,
    logAt("2027-10-30T23:58", { termId: "ulkus" }),
    logAt("2027-10-31T12:00", { termId: "zyste", mode: "test" }),
    logAt("2027-10-31T12:00", { termId: "polyp", mode: "retrain" }),
  ]);
  const trainedAt = await store.read((db) => readTrainedAt(db, new Date("2027-10-31T23:55")));
  expect(Object.fromEntries(trainedAt)).toEqual({ ileus: early.at, ulkus: repeated.at });
});
