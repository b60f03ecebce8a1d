import { beforeEach, describe, expect, it } from "vitest";
import { NO_RECORDS, syncInTurn } from "./device";
import { fakeCloudForEachTest, MINUTE, PULL, PUSH, whileHeld, YEAR } from "./fakeCloud";

const cloud = fakeCloudForEachTest();

let wrong;
let right;
beforeEach(async () => {
  [wrong, right] = [await cloud.linkedDevice(), await cloud.linkedDevice()];
  wrong.clockErrorMs = YEAR;
});

describe("a clock one year ahead", () => {
  it("has its unsent stamps moved back to when the change happened", async () => {
    const updatedAt = new Date(cloud.time).toISOString();
    const card = await wrong.study("ileus");
    await wrong.changeSettings({ dailyGoal: 30 });
    cloud.time += 60 * MINUTE;
    await wrong.sync();
    expect(cloud.backup()).toMatchObject({
      cardStates: [{ ...card, updatedAt }],
      settings: { dailyGoal: 30, updatedAt },
    });
  });

  it.each(["first", "last"])("does not undo a later review when it syncs %s", async (turn) => {
    await wrong.study("ileus", "again");
    cloud.time += MINUTE;
    const later = await right.study("ileus", "easy");
    cloud.time += MINUTE;
    await (turn === "first" ? syncInTurn(wrong, right, wrong) : syncInTurn(right, wrong, right));
    expect([await wrong.cardOf("ileus"), await right.cardOf("ileus")]).toEqual([later, later]);
  });

  it("does not undo a later review by taking back a rating of its own", async () => {
    await wrong.rate("ileus", "again");
    await wrong.rate("ileus", "good");
    await wrong.sync();
    await wrong.undo();
    cloud.time += MINUTE;
    const later = await right.study("ileus", "easy");
    cloud.time += MINUTE;
    await syncInTurn(right, wrong, right);
    expect([await wrong.cardOf("ileus"), await right.cardOf("ileus")]).toEqual([later, later]);
  });

  it("still delivers its ratings when it is put right before the sync", async () => {
    await wrong.study("ileus");
    wrong.clockErrorMs = 0;
    await wrong.sync();
    expect(cloud.backup().cardStates).toMatchObject([{ termId: "ileus" }]);
  });
});

it.each([YEAR, -YEAR])(
  "a clock %i ms off stamps by the server's time once it knows it",
  async (error) => {
    wrong.clockErrorMs = error;
    await wrong.sync();
    const { updatedAt, lastReviewedAt } = await wrong.study("ileus");
    expect([updatedAt, lastReviewedAt].map(Date.parse)).toEqual([cloud.time, cloud.time + error]);
  },
);

it.each([
  ["request", false],
  ["reply", true],
])("a %s that waits while the app sleeps is not taken for a wrong clock", async (_, applied) => {
  await whileHeld(
    cloud.holdNext({ ...PULL, applied }),
    right.sync,
    () => (cloud.time += 60 * MINUTE),
  );
  const { updatedAt } = await right.study("ileus");
  expect(Date.parse(updatedAt)).toBe(cloud.time);
});

it("a clock that falls behind still outranks the copy that it rated", async () => {
  await right.study("ileus");
  await syncInTurn(right, wrong);
  wrong.clockErrorMs = -YEAR;
  const later = await wrong.study("ileus");
  await syncInTurn(wrong, right);
  expect(await right.cardOf("ileus")).toEqual(later);
});

it("a refused stamp blocks no other record, stays unsent, and is repaired by the next sync", async () => {
  await right.study("ulkus");
  cloud.time += 10 * MINUTE;
  await right.study("ileus");
  await right.changeSettings({ dailyGoal: 30 });
  await whileHeld(cloud.holdNext(PUSH), right.sync, () => (cloud.time -= 10 * MINUTE));
  expect(cloud.backup()).toMatchObject({ cardStates: [{ termId: "ulkus" }], settings: null });
  expect(await right.unsent()).toMatchObject({ cardStates: [{ termId: "ileus" }], reviewLogs: [] });

  await right.sync();
  expect(cloud.backup()).toMatchObject({ cardStates: { length: 2 }, settings: { dailyGoal: 30 } });
  expect(await right.unsent()).toEqual(NO_RECORDS);
});
