import { describe, expect, it, vi } from "vitest";
import { idsOf, someCards, someLogs, someSettings } from "../../../api/test/support/records";
import { mergePulled } from "../../src/lib/db/inbox";
import { settleRating } from "../../src/lib/db/ratings";
import { INTERRUPTIONS, interruptEverywhere } from "../db/interruption";
import { NO_RECORDS, syncInTurn } from "./device";
import { fakeCloudForEachTest, PULL, PUSH, whileHeld, YEAR } from "./fakeCloud";

const FAULTS = [
  "html",
  "half-body",
  "lose-request",
  "lose-reply",
  { status: 502 },
  { error: "invalid_request" },
];

describe.each([PULL, PUSH])("when $route fails", (aim) => {
  const cloud = fakeCloudForEachTest();

  it.each(FAULTS)("with %j, the work stays queued and goes out once", async (fault) => {
    const phone = await cloud.linkedDevice();
    await phone.study("ileus");
    const queued = await phone.unsent();
    cloud.failNext(fault, aim);
    await expect(phone.sync()).rejects.toThrow("The API call failed");
    expect(await phone.unsent()).toEqual(queued);
    expect(await phone.account()).toMatchObject({ lastSyncAt: null });

    await phone.sync();
    expect(cloud.backup()).toMatchObject(queued);
    expect(await phone.unsent()).toEqual(NO_RECORDS);
  });
});

describe("a long push", () => {
  const cloud = fakeCloudForEachTest();

  it("converges after batch 2 of 3 fails and a card is rated during batch 1", async () => {
    const phone = await cloud.newDevice();
    await phone.write((db) =>
      mergePulled(db, { cardStates: someCards(2100), reviewLogs: someLogs(2000) }),
    );
    await phone.link();
    const firstBatch = cloud.holdNext(PUSH);
    cloud.failNext("lose-request", PUSH);
    await expect(
      whileHeld(firstBatch, phone.sync, () => phone.study("term-0", "again")),
    ).rejects.toThrow("unreachable");
    expect(cloud.backup().cardStates).toHaveLength(2000);

    await phone.sync();
    const { cardStates, reviewLogs } = cloud.backup();
    expect(cardStates).toHaveLength(2100);
    expect(cardStates.filter(({ status }) => status === "learning")).toEqual([
      await phone.cardOf("term-0"),
    ]);
    expect(idsOf(reviewLogs)).toEqual(idsOf(phone.logs()));
    expect(await phone.unsent()).toEqual(NO_RECORDS);
  });

  it("leaves a refused log unsent", async () => {
    const phone = await cloud.linkedDevice();
    await phone.study("ileus");
    await phone.study("ulkus");
    const [{ id }] = phone.logs();
    vi.spyOn(phone.context.api, "push").mockResolvedValue({
      refused: [{ id, error: "stamp_in_future" }],
    });
    await phone.sync();
    expect(await phone.unsent()).toMatchObject({ cardStates: [], reviewLogs: [{ id }] });
  });
});

describe("a restore of three pages", () => {
  const cloud = fakeCloudForEachTest({ pageSize: 10 });

  async function restoringDevice() {
    await cloud.backUp({
      cardStates: someCards(5),
      reviewLogs: someLogs(20),
      settings: someSettings({ dailyGoal: 60 }),
    });
    return cloud.linkedDevice();
  }

  it("shows its progress", async () => {
    const shown = [];
    await (await restoringDevice()).sync((progress) => shown.push(progress));
    expect(shown).toEqual([
      { stored: 10, remaining: 15, hasNews: true },
      { stored: 20, remaining: 5, hasNews: true },
      { stored: 25, remaining: 0, hasNews: true },
    ]);
  });

  it("tells the echo of its own push from news", async () => {
    const phone = await restoringDevice();
    await phone.rate("ileus");
    await phone.write(settleRating);
    await phone.sync();
    const shown = [];
    await phone.sync((progress) => shown.push(progress));
    expect(shown).toEqual([{ stored: 2, remaining: 0, hasNews: false }]);
  });

  it("shows a stored page while the next one is still on its way", async () => {
    const phone = await restoringDevice();
    const show = vi.fn();
    await whileHeld(
      cloud.holdNext({ ...PULL, skip: 1 }),
      () => phone.sync(show),
      () => vi.waitFor(() => expect(show).toHaveBeenCalledOnce()),
    );
  });

  it("resumes after the last stored page", async () => {
    const phone = await restoringDevice();
    cloud.failNext("half-body", { ...PULL, skip: 2 });
    await expect(phone.sync()).rejects.toThrow("bad_reply");
    const shown = [];
    await phone.sync((progress) => shown.push(progress));
    expect(shown).toEqual([{ stored: 5, remaining: 0, hasNews: true }]);
    expect(idsOf(phone.logs())).toEqual(idsOf(cloud.backup().reviewLogs));
  });

  it.each(INTERRUPTIONS)(
    "stores a page with its cursor or neither, where the app %s",
    async (interruption) => {
      const phone = await restoringDevice();
      phone.clockErrorMs = YEAR;
      await phone.study("term-0");
      await phone.rate("term-0");
      await interruptEverywhere(phone.sqlite, interruption, phone.sync);
      expect([phone.logs().length, (await phone.cards()).size, phone.settings.dailyGoal]).toEqual([
        22, 5, 60,
      ]);
    },
  );

  it("fetches the settings again if they could not be stored", async () => {
    const phone = await restoringDevice();
    const storing = vi
      .spyOn(phone.context.settings, "revise")
      .mockImplementation(async (revise) => {
        if (revise(phone.settings) !== phone.settings) throw new Error("no space left");
      });
    await expect(phone.sync()).rejects.toThrow("no space left");
    storing.mockRestore();
    await phone.sync();
    expect(phone.settings.dailyGoal).toBe(60);
  });

  it("keeps a rating that is given while a page is being stored, when that page fails", async () => {
    const phone = await restoringDevice();
    let rating;
    phone.sqlite.beforeStatement = (statement) => {
      if (statement.includes('into "card_states" (term_id')) rating = phone.rate("ileus");
      if (statement.includes('into "review_logs" (id')) throw new Error("disk I/O error");
    };
    await expect(phone.sync()).rejects.toThrow("review_logs");
    const card = await rating;
    expect([...(await phone.cards()).values()]).toEqual([card]);
    expect(phone.logs()).toMatchObject([{ term_id: "ileus" }]);
  });
});

describe("a 409", () => {
  const cloud = fakeCloudForEachTest();

  it("after the server lost records makes each device offer all that it has", async () => {
    const [phone, tablet] = [await cloud.linkedDevice(), await cloud.linkedDevice()];
    await phone.study("ileus");
    await phone.changeSettings({ dailyGoal: 60 });
    await tablet.study("ulkus");
    await syncInTurn(phone, tablet);
    const backup = cloud.backup();
    cloud.renewGeneration({ loseRecords: true });
    await syncInTurn(phone, tablet);
    expect(cloud.backup()).toEqual(backup);
  });

  it("is answered by starting over once, not forever", async () => {
    const phone = await cloud.linkedDevice();
    cloud.failAlways({ error: "stale_cursor" }, PULL);
    await expect(phone.sync()).rejects.toThrow("stale_cursor");
    expect(cloud.requestsTo(PULL)).toHaveLength(2);
  });
});
