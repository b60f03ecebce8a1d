import { EPOCH } from "@wortvisite/shared";
import { describe, expect, it } from "vitest";
import { idsOf, someCards, someSettings } from "../../../api/test/support/records";
import { settleRating, StaleCardError } from "../../src/lib/db/ratings";
import { aRound } from "../db/store";
import { NO_RECORDS, syncInTurn } from "./device";
import { fakeCloudForEachTest, MINUTE, PUSH, whileHeld } from "./fakeCloud";

const cloud = fakeCloudForEachTest();

const twoDevices = async () => [await cloud.linkedDevice(), await cloud.linkedDevice()];

describe("a sync", () => {
  it("makes no request without a link", async () => {
    expect(await (await cloud.newDevice()).sync()).toBe(false);
    expect(cloud.requests).toEqual([]);
  });

  it("pulls, then pushes, with the token, and pushes nothing twice", async () => {
    const phone = await cloud.linkedDevice();
    const card = await phone.study("ileus");
    cloud.requests.length = 0;
    expect([await phone.sync(), await phone.sync()]).toEqual([true, true]);

    const authorization = `Bearer ${phone.token}`;
    expect(cloud.requests).toMatchObject(
      ["GET /sync", "POST /sync", "GET /sync"].map((route) => ({ route, authorization })),
    );
    expect(cloud.backup()).toMatchObject({
      cardStates: [card],
      reviewLogs: [{ termId: "ileus", correct: true }],
    });
    expect(Date.parse((await phone.account()).lastSyncAt)).toBe(cloud.time);
  });

  it("carries a card that was rated Easy 15 times", async () => {
    const [phone, tablet] = await twoDevices();
    for (let taps = 0; taps < 15; taps += 1) await phone.study("ileus", "easy");
    await syncInTurn(phone, tablet);
    expect(await tablet.cardOf("ileus")).toMatchObject({ intervalDays: 36_500 });
  });
});

describe("linking", () => {
  it.each([someSettings().updatedAt, EPOCH])(
    "after a reinstall restores 500 mastered cards and the goal of 60 from %s",
    async (updatedAt) => {
      const cardStates = someCards(500, { status: "mastered" });
      await cloud.backUp({ cardStates, settings: someSettings({ dailyGoal: 60, updatedAt }) });
      const phone = await cloud.linkedDevice();
      await phone.sync();
      expect(await phone.cards()).toEqual(new Map(cardStates.map((card) => [card.termId, card])));
      expect([phone.settings.dailyGoal, cloud.backup().settings.dailyGoal]).toEqual([60, 60]);
      expect(await phone.unsent()).toEqual(NO_RECORDS);
    },
  );

  it("merges local progress with the backup: the later card wins, and every log stays", async () => {
    const [phone, tablet] = [await cloud.linkedDevice(), await cloud.newDevice()];
    await phone.study("ileus");
    await tablet.study("ulkus");
    cloud.time += MINUTE;
    const later = {
      ileus: await tablet.study("ileus", "hard"),
      ulkus: await phone.study("ulkus", "easy"),
    };
    await syncInTurn(phone, await tablet.link(), phone);

    for (const device of [phone, tablet]) {
      expect(Object.fromEntries(await device.cards())).toEqual(later);
      expect(idsOf(device.logs())).toEqual(idsOf(cloud.backup().reviewLogs));
      expect(device.logs()).toHaveLength(4);
    }
  });
});

describe("on a tie, the server's copy stays and the device adopts it", () => {
  it("when it was there before the pull", async () => {
    const [phone, tablet] = await twoDevices();
    const first = await phone.study("ileus", "good");
    await tablet.study("ileus", "again");
    await syncInTurn(phone, tablet);
    expect([await tablet.cardOf("ileus"), ...cloud.backup().cardStates]).toEqual([first, first]);
  });

  it("when it arrived between the pull and the push", async () => {
    const [phone, tablet] = await twoDevices();
    const first = await phone.study("ileus", "good");
    await tablet.study("ileus", "again");
    await whileHeld(cloud.holdNext(PUSH), tablet.sync, phone.sync);
    await tablet.sync();
    expect(await tablet.cardOf("ileus")).toEqual(first);
    expect(tablet.logs()).toHaveLength(2);
  });
});

describe("settings", () => {
  it("follow the most recent change, whichever device syncs last", async () => {
    const [phone, tablet] = await twoDevices();
    await tablet.changeSettings({ dailyGoal: 30 });
    cloud.time += MINUTE;
    await phone.changeSettings({ dailyGoal: 40 });
    await syncInTurn(phone, tablet, phone);
    expect([phone.settings.dailyGoal, tablet.settings.dailyGoal]).toEqual([40, 40]);
  });

  it("changed during a push go out with the next one", async () => {
    const phone = await cloud.linkedDevice();
    await whileHeld(cloud.holdNext(PUSH), phone.sync, () =>
      phone.changeSettings({ theme: "dark" }),
    );
    await phone.sync();
    expect([phone.settings.theme, cloud.backup().settings.theme]).toEqual(["dark", "dark"]);
  });
});

describe("what can still be taken back", () => {
  it("is not sent: a rating, until it is settled", async () => {
    const phone = await cloud.linkedDevice();
    await phone.rate("ileus");
    await phone.sync();
    expect(cloud.backup()).toMatchObject(NO_RECORDS);
    await phone.write(settleRating);
    await phone.sync();
    expect(cloud.backup()).toMatchObject({
      cardStates: [{ termId: "ileus" }],
      reviewLogs: [{ rating: "good" }],
    });
  });

  it("is not sent: a written answer, until it is overruled", async () => {
    const phone = await cloud.linkedDevice();
    const round = await phone.answer(aRound({ kind: "written" }), "ileus", false);
    await phone.sync();
    await phone.overrule(round);
    await phone.sync();
    expect(cloud.backup().reviewLogs).toMatchObject([{ correct: true }]);
  });

  it.each([-MINUTE, MINUTE])(
    "is undone to another device's review from %i ms later",
    async (later) => {
      const [phone, tablet] = await twoDevices();
      await phone.rate("ileus", "again");
      cloud.time += later;
      const theirs = await tablet.study("ileus", "easy");
      await syncInTurn(tablet, phone);
      expect(await phone.undo()).toEqual(theirs);
      expect(await phone.unsent()).toEqual(NO_RECORDS);
    },
  );
});

it("refuses to rate a card on show that a sync has just replaced", async () => {
  const [phone, tablet] = await twoDevices();
  await tablet.study("ileus");
  await syncInTurn(tablet, phone);
  await expect(phone.rate("ileus", "good", { shownWith: undefined })).rejects.toThrow(
    StaleCardError,
  );
});
