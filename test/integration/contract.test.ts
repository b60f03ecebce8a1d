import { randomUUID } from "node:crypto";
import { EPOCH, pushReplySchema, SETTINGS_RECORD_ID } from "@wortvisite/shared";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { startSandboxApi } from "../../apps/api/dev/sandbox";
import {
  bearer,
  clientFor,
  linkedClient,
  openChallenge,
  refusal,
  withWrongCode,
} from "../../apps/api/test/support/client";
import {
  aCard,
  aLog,
  aReport,
  idsOf,
  minutesAhead,
  newAddress,
  someCards,
  someLogs,
  someSettings,
  stamp,
} from "../../apps/api/test/support/records";
import { startFakeApi } from "../../apps/mobile/test/support/fakeApi";
import { runScript } from "../../packages/db/test/support/runScript";

async function startRealApi() {
  const api = await startSandboxApi();
  return { ...api, renewGeneration: () => runScript("db:renew-generation", api.databaseUrl) };
}

const INVALID_REQUEST = refusal(400, "invalid_request");
const INVALID_CODE = refusal(400, "invalid_code");
const UNAUTHORIZED = refusal(401, "unauthorized");
const NOTHING = { cardStates: [], reviewLogs: [], settings: null, hasMore: false, remaining: 0 };

describe.each([
  ["the real server", startRealApi],
  ["the fake", startFakeApi],
])("%s", (_, start) => {
  let api;
  let anyone: ReturnType<typeof clientFor>;

  beforeAll(async () => {
    api = await start();
    anyone = clientFor(api.url);
  });
  afterAll(() => api.stop());

  describe("linking", () => {
    it("answers a known and an unknown address alike", async () => {
      const { email } = await linkedClient(api);
      await api.resetRateLimits();
      for (const address of [email, newAddress()]) {
        const { status, body } = await anyone.askForCode(address);
        expect([status, body]).toEqual([202, { challengeId: expect.any(String) }]);
      }
    });

    it("gives each device its own token for one account, however the address is typed", async () => {
      const phone = await linkedClient(api);
      const tablet = await linkedClient(api, `  ${phone.email.toUpperCase()} `);
      expect(tablet.userId).toBe(phone.userId);
      expect(tablet.token).not.toBe(phone.token);
    });

    it("accepts a code typed in Arabic digits with spaces", async () => {
      const { challengeId, code } = await openChallenge(api);
      const typed = [...code].map((digit) => "٠١٢٣٤٥٦٧٨٩"[Number(digit)]).join(" ");
      expect((await anyone.answer({ challengeId, code: typed })).status).toBe(200);
    });

    it("refuses a wrong, an unknown and a spent code with 400", async () => {
      const answer = await openChallenge(api);
      expect(await anyone.answer(withWrongCode(answer))).toMatchObject(INVALID_CODE);
      expect(await anyone.answer({ ...answer, challengeId: randomUUID() })).toMatchObject(
        INVALID_CODE,
      );
      expect((await anyone.answer(answer)).status).toBe(200);
      expect(await anyone.answer(answer)).toMatchObject(INVALID_CODE);
    });

    it.each([
      [4, 200],
      [5, 400],
    ])("answers the right code after %i wrong ones with %i", async (misses, status) => {
      const answer = await openChallenge(api);
      for (let miss = 0; miss < misses; miss++) await anyone.answer(withWrongCode(answer));
      expect((await anyone.answer(answer)).status).toBe(status);
    });

    it("says how long to wait before a resend", async () => {
      const email = newAddress();
      await anyone.askForCode(email);
      const reply = await anyone.askForCode(email);
      expect(reply).toMatchObject(refusal(429, "rate_limited"));
      expect(Number(reply.headers["retry-after"])).toSatisfy((wait) => wait >= 1 && wait <= 30);
    });

    it.each([
      "",
      "nobody",
      "a@example.test, b@example.test",
      "a@example.test\r\nBcc: b@example.test",
    ])("refuses the address %j", async (email) =>
      expect(await anyone.askForCode(email)).toMatchObject(INVALID_REQUEST),
    );

    it("revokes only the token of the device that unlinks", async () => {
      const phone = await linkedClient(api);
      const tablet = await linkedClient(api, phone.email);
      await phone.push({ cardStates: [aCard()] });
      expect((await phone.send("DELETE", "/auth/link")).status).toBe(204);
      expect(await phone.send("GET", "/sync")).toMatchObject(UNAUTHORIZED);
      expect((await tablet.pull()).cardStates).toEqual([aCard()]);
    });

    it.each([
      ["GET", "/sync"],
      ["POST", "/sync"],
      ["DELETE", "/sync?confirm=true"],
      ["DELETE", "/auth/link"],
    ])("refuses %s %s without a live token", async (method, path) => {
      expect(await anyone.send(method, path)).toMatchObject(UNAUTHORIZED);
      expect(await clientFor(api.url, bearer("made-up")).send(method, path)).toMatchObject(
        UNAUTHORIZED,
      );
    });
  });

  describe("with a linked device", () => {
    let phone: Awaited<ReturnType<typeof linkedClient>>;

    beforeEach(async () => {
      phone = await linkedClient(api);
    });

    it("returns records exactly as they were pushed, and each only once", async () => {
      const records = {
        cardStates: [
          aCard({ intervalDays: 10 / 1440, easeFactor: 2.3600000000000003, updatedAt: stamp(7) }),
          aCard({ termId: "not-in-any-release", status: "new", lastReviewedAt: null }),
        ],
        reviewLogs: [
          aLog({ at: stamp(120) }),
          aLog({ mode: "test", rating: null, correct: false }),
        ],
        settings: someSettings({ filterSpecialtyIds: ["ent"], examDate: "2030-05-04" }),
      };
      const empty = await phone.pull();
      expect(empty).toMatchObject(NOTHING);
      expect(pushReplySchema.parse((await phone.push(records)).body).refused).toEqual([]);

      const page = await phone.pull(empty.cursor);
      expect(page).toMatchObject(records);
      expect(await phone.pull(page.cursor)).toMatchObject({ ...NOTHING, cursor: page.cursor });
    });

    it.each([
      ["takes a later", 1, 60],
      ["keeps its own against a tied", 0, 30],
      ["keeps its own against an earlier", -1, 30],
    ])("%s card or settings record", async (_, lead, winner) => {
      const version = (value: number, updatedAt: string) => ({
        cardStates: [aCard({ intervalDays: value, updatedAt })],
        settings: someSettings({ dailyGoal: value, updatedAt }),
      });
      await phone.push(version(30, stamp(0)));
      await phone.push(version(60, stamp(lead)));
      expect(await phone.pull()).toMatchObject({
        cardStates: [{ intervalDays: winner }],
        settings: { dailyGoal: winner },
      });
    });

    it("settles repeats within one push by the same rules", async () => {
      const log = aLog();
      const cardStates = [1, 3, 3, 2].map((ms, lapses) => aCard({ lapses, updatedAt: stamp(ms) }));
      await phone.push({ cardStates, reviewLogs: [log, { ...log, correct: false }] });
      expect(await phone.pull()).toMatchObject({ cardStates: [cardStates[1]], reviewLogs: [log] });
    });

    it("changes nothing when a push is repeated", async () => {
      const records = {
        cardStates: someCards(3),
        reviewLogs: someLogs(3),
        settings: someSettings(),
      };
      await phone.push(records);
      const { cursor } = await phone.pull();
      expect((await phone.push(records)).status).toBe(200);
      expect(await phone.pull(cursor)).toMatchObject({ ...NOTHING, cursor });
    });

    it("delivers reviews made offline long before the last pull", async () => {
      await phone.push({ reviewLogs: [aLog({ at: minutesAhead(0) })] });
      const { cursor } = await phone.pull();
      const offline = { cardStates: [aCard()], reviewLogs: [aLog()] };
      await (await linkedClient(api, phone.email)).push(offline);
      expect(await phone.pull(cursor)).toMatchObject(offline);
    });

    it("refuses stamps over five minutes ahead, and stores the rest", async () => {
      const near = aCard({ termId: "near", updatedAt: minutesAhead(4) });
      const reviewLogs = [aLog({ at: minutesAhead(600) })];
      const { body } = await phone.push({
        cardStates: [aCard({ termId: "far", updatedAt: minutesAhead(6) }), near],
        reviewLogs,
        settings: someSettings({ updatedAt: minutesAhead(6) }),
      });
      expect(pushReplySchema.parse(body).refused).toEqual([
        { id: SETTINGS_RECORD_ID, error: "stamp_in_future" },
        { id: "far", error: "stamp_in_future" },
      ]);
      expect(await phone.pull()).toMatchObject({ cardStates: [near], reviewLogs, settings: null });
    });

    it("stores nothing of a push with one malformed record, or with too many", async () => {
      const malformed = { cardStates: [aCard({ lapses: -1 })], reviewLogs: [aLog()] };
      const tooMany = { cardStates: [aCard()], reviewLogs: someLogs(2000) };
      expect(await phone.push(malformed)).toMatchObject(INVALID_REQUEST);
      expect(await phone.push(tooMany)).toMatchObject(INVALID_REQUEST);
      expect(await phone.sendRaw("POST", "/sync", '{"cardStates":[')).toMatchObject(
        INVALID_REQUEST,
      );
      expect(await phone.pull()).toMatchObject(NOTHING);
    });

    it("fills pages of 2,000 records and counts down what remains", async () => {
      const logs = someLogs(3000);
      const cardStates = someCards(1500, { updatedAt: stamp(1) });
      await phone.push({ cardStates: someCards(1500), reviewLogs: logs.slice(0, 500) });
      await phone.push({ cardStates, reviewLogs: logs.slice(500, 1000), settings: someSettings() });
      await phone.push({ reviewLogs: logs.slice(1000) });

      const { pages, ...restored } = await phone.pullAll();
      expect(pages.map((page) => page.cardStates.length + page.reviewLogs.length)).toEqual([
        2000, 2000, 500,
      ]);
      expect(pages.map(({ remaining }) => remaining)).toEqual([2500, 500, 0]);
      expect(pages.flatMap(({ settings }) => settings ?? [])).toEqual([someSettings()]);
      expect(restored).toMatchObject({ cardStates, reviewLogs: logs });
    });

    it("delivers a card that changes between two pages", async () => {
      await phone.push({ cardStates: someCards(2000) });
      await phone.push({ reviewLogs: someLogs(1) });
      const { cursor } = await phone.pull();
      const rated = aCard({ termId: "term-0", updatedAt: stamp(1) });
      await phone.push({ cardStates: [rated] });
      expect((await phone.pull(cursor)).cardStates).toEqual([rated]);
    });

    it("restores 500 mastered cards and goal 60 to a reinstall that chose goal 20", async () => {
      const backup = {
        cardStates: someCards(500, { status: "mastered", intervalDays: 30 }),
        settings: someSettings({ dailyGoal: 60 }),
      };
      await phone.push(backup);
      const reinstall = await linkedClient(api, phone.email);
      await reinstall.push({ settings: someSettings({ dailyGoal: 20, updatedAt: EPOCH }) });
      expect(await reinstall.pull()).toMatchObject(backup);
    });

    it("keeps accounts apart, also where they hold the same terms and log ids", async () => {
      const first = { cardStates: [aCard()], reviewLogs: someLogs(500), settings: someSettings() };
      await phone.push(first);
      const other = await linkedClient(api);
      expect(await other.pull()).toMatchObject(NOTHING);

      await other.push({ ...first, cardStates: [aCard({ lapses: 9, updatedAt: stamp(1) })] });
      expect(idsOf((await other.pull()).reviewLogs)).toEqual(idsOf(first.reviewLogs));
      await other.send("DELETE", "/sync?confirm=true");
      expect(await phone.pull()).toMatchObject(first);
    });

    it("refuses a cursor of an earlier generation, and serves a fresh start", async () => {
      await phone.push({ cardStates: [aCard()] });
      const { cursor } = await phone.pull();
      await api.renewGeneration();
      expect(await phone.send("GET", `/sync?since=${cursor}`)).toMatchObject(
        refusal(409, "stale_cursor"),
      );
      expect((await phone.pull()).cardStates).toEqual([aCard()]);
    });

    it("refuses a cursor that is ahead of the account, and text that is no cursor", async () => {
      await phone.push({ cardStates: [aCard()] });
      const { cursor } = await phone.pull();
      const other = await linkedClient(api);
      expect((await other.send("GET", `/sync?since=${cursor}`)).status).toBe(409);
      expect(await other.send("GET", "/sync?since=yesterday")).toMatchObject(INVALID_REQUEST);
    });

    it.each(["", "?confirm", "?confirm=false"])(
      "deletes nothing on DELETE /sync%s",
      async (search) => {
        await phone.push({ cardStates: [aCard()] });
        expect(await phone.send("DELETE", `/sync${search}`)).toMatchObject(
          refusal(400, "confirmation_required"),
        );
        expect((await phone.pull()).cardStates).toHaveLength(1);
      },
    );

    it("deletes the account with its records, every token and its pending codes", async () => {
      const tablet = await linkedClient(api, phone.email);
      const pending = await openChallenge(api, phone.email);
      await phone.push({ cardStates: [aCard()], reviewLogs: [aLog()], settings: someSettings() });

      expect((await phone.send("DELETE", "/sync?confirm=true")).status).toBe(204);
      expect(await phone.send("GET", "/sync")).toMatchObject(UNAUTHORIZED);
      expect(await tablet.push({ cardStates: [aCard()] })).toMatchObject(UNAUTHORIZED);
      expect(await anyone.answer(pending)).toMatchObject(INVALID_CODE);

      const afresh = await linkedClient(api, phone.email);
      expect(afresh.userId).not.toBe(phone.userId);
      expect(await afresh.pull()).toMatchObject(NOTHING);
    });
  });

  describe("reports", () => {
    it("echoes the id, with or without a token, however often it is sent", async () => {
      const report = aReport();
      for (const sender of [anyone, anyone, await linkedClient(api)]) {
        const { status, body } = await sender.send("POST", "/reports", report);
        expect([status, body]).toEqual([201, { id: report.id }]);
      }
    });

    it("refuses a dead token", async () => {
      const unlinked = clientFor(api.url, bearer("made-up"));
      expect(await unlinked.send("POST", "/reports", aReport())).toMatchObject(UNAUTHORIZED);
    });

    it.each([
      ["three emoji", 400, "🫀🫁🧠"],
      ["four letters between spaces", 400, "   typo   "],
      ["five letters", 201, "wrong"],
      ["500 Arabic letters", 201, "ع".repeat(500)],
      ["500 emoji", 201, "🫀".repeat(500)],
      ["501 letters", 400, "a".repeat(501)],
    ])("answers a comment of %s with %i", async (_, status, comment) => {
      expect((await anyone.send("POST", "/reports", aReport({ comment }))).status).toBe(status);
    });
  });

  it("answers an unknown path with a stable code", async () => {
    expect(await anyone.send("GET", "/terms")).toMatchObject(refusal(404, "not_found"));
  });
});

describe("the fake's controls", () => {
  let clock: number;
  let api: Awaited<ReturnType<typeof startFakeApi>>;
  let phone: Awaited<ReturnType<typeof linkedClient>>;

  const pushLog = () => phone.push({ reviewLogs: [aLog()] });
  const storedLogs = () => api.recordsOf(phone.email).reviewLogs;

  beforeEach(async () => {
    clock = Date.parse(stamp(0));
    api = await startFakeApi({ now: () => clock, pageSize: 2 });
    phone = await linkedClient(api);
  });
  afterEach(() => api.stop());

  it("uses the clock and the page size that it is handed", async () => {
    const answer = await openChallenge(api);
    await phone.push({ reviewLogs: someLogs(5) });
    clock += 600_000;
    const { pages } = await phone.pullAll();
    expect(pages.map(({ reviewLogs }) => reviewLogs.length)).toEqual([2, 2, 1]);
    expect(pages[0].serverTime).toBe(stamp(600_000));
    expect(await phone.answer(answer)).toMatchObject(INVALID_CODE);
  });

  it.each([
    ["lose-request", 0],
    ["html", 0],
    ["lose-reply", 1],
    ["half-body", 1],
  ] as const)("spoils one exchange with %s, having stored %i logs", async (fault, stored) => {
    api.failNext(fault);
    await expect(pushLog()).rejects.toThrow();
    expect(storedLogs()).toHaveLength(stored);
    expect((await pushLog()).status).toBe(200);
  });

  it("fails only the request that it is aimed at", async () => {
    api.failNext({ status: 502 }, { route: "POST /sync", skip: 1 });
    const replies = [
      await pushLog(),
      await phone.send("GET", "/sync"),
      await pushLog(),
      await pushLog(),
    ];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 502, 200]);
    expect(storedLogs()).toHaveLength(2);
  });

  it("fails lastingly until it recovers, with single faults going first", async () => {
    api.failAlways({ error: "unauthorized" });
    api.failNext({ error: "rate_limited", retryAfterSeconds: 9 });
    expect(await pushLog()).toMatchObject({ status: 429, headers: { "retry-after": "9" } });
    expect([await pushLog(), await pushLog()]).toMatchObject([UNAUTHORIZED, UNAUTHORIZED]);
    api.recover();
    expect((await pushLog()).status).toBe(200);
  });

  it("delays a reply beyond a caller's patience", async () => {
    api.failNext({ delayMs: 60_000 });
    const impatient = fetch(`${api.url}/sync`, { signal: AbortSignal.timeout(100) });
    await expect(impatient).rejects.toMatchObject({ name: "TimeoutError" });
  });

  it.each([
    ["request", false, 0],
    ["reply", true, 1],
  ])("holds a %s until it is released", async (_, applied, stored) => {
    const held = api.holdNext({ route: "POST /sync", applied });
    const pushing = pushLog();
    await held.arrived;
    expect((await phone.pull()).reviewLogs).toHaveLength(stored);
    expect(await Promise.race([pushing, "still held"])).toBe("still held");
    held.release();
    expect((await pushing).status).toBe(200);
    expect(storedLogs()).toHaveLength(1);
  });
});
