import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import type { SandboxApi } from "../dev/sandbox";
import { RATE_LIMITS } from "../src/lib/rateLimiter";
import {
  clientFor,
  countStatus,
  linkedClient,
  openChallenge,
  refusal,
  withWrongCode,
} from "./support/client";
import { aLog, aReport, newAddress, times } from "./support/records";
import { sandboxForSuite } from "./support/sandboxForSuite";
import { query, tablesHolding } from "./support/sql";

const LIMITED = {
  ...refusal(429, "rate_limited"),
  headers: { "retry-after": expect.stringMatching(/^[1-9]\d*$/) },
};

/** Brings the counters that exist of one limit to its end, but for `left` uses. */
const useUp = (api: SandboxApi, limit: keyof typeof RATE_LIMITS, left = 0) =>
  query(
    api,
    sql`update rate_limits set points = ${RATE_LIMITS[limit].points - left} where starts_with(key, ${limit})`,
  );

const reportFrom = (api: SandboxApi, forwardedFor: string) =>
  clientFor(api.url, { "X-Forwarded-For": forwardedFor }).send("POST", "/reports", aReport());

describe("with no proxy", () => {
  const api = sandboxForSuite();
  let anyone: ReturnType<typeof clientFor>;

  const pass = (seconds: number) =>
    query(api, sql`update rate_limits set expire = expire - ${seconds * 1000}`);

  beforeEach(async () => {
    await api.resetRateLimits();
    anyone = clientFor(api.url);
  });

  it("mails one code for 20 parallel requests", async () => {
    const email = newAddress();
    const replies = await Promise.all(times(20, () => anyone.askForCode(email)));
    expect([countStatus(replies, 202), countStatus(replies, 429)]).toEqual([1, 19]);
  });

  it("mails an address five codes an hour and ten a day, not counting impatient taps", async () => {
    const email = newAddress();
    async function waitAfterFiveCodes() {
      for (let sent = 0; sent < 5; sent++) {
        expect((await anyone.askForCode(email)).status).toBe(202);
        expect(await anyone.askForCode(email)).toMatchObject(LIMITED);
        await pass(30);
      }
      expect(await anyone.askForCode(email)).toMatchObject(LIMITED);
      return Number((await anyone.askForCode(email)).headers["retry-after"]);
    }

    expect(await waitAfterFiveCodes()).toSatisfy((seconds) => seconds > 3000 && seconds <= 3450);
    await pass(3600);
    await waitAfterFiveCodes();
    await pass(3600);
    expect(await anyone.askForCode(email)).toMatchObject(LIMITED);
    await pass(22 * 3600);
    expect((await anyone.askForCode(email)).status).toBe(202);
  });

  it("limits the codes that one client orders for different addresses", async () => {
    await anyone.askForCode(newAddress());
    await useUp(api, "clientSends", 1);
    expect((await anyone.askForCode(newAddress())).status).toBe(202);
    expect(await anyone.askForCode(newAddress())).toMatchObject(LIMITED);
  });

  it("limits one client's answers", async () => {
    const answer = await openChallenge(api);
    await anyone.answer(withWrongCode(answer));
    await useUp(api, "clientAnswers");
    expect(await anyone.answer(answer)).toMatchObject(LIMITED);
  });

  it("limits an account's syncs, but neither its deletion nor another account", async () => {
    const [phone, other] = [await linkedClient(api), await linkedClient(api)];
    await phone.pull();
    await useUp(api, "accountSyncs");

    const log = aLog();
    expect(await phone.send("GET", "/sync")).toMatchObject(LIMITED);
    expect(await phone.push({ reviewLogs: [log] })).toMatchObject(LIMITED);
    expect(await tablesHolding(api, log.id)).toEqual([]);
    expect((await other.send("GET", "/sync")).status).toBe(200);
    expect((await phone.send("DELETE", "/sync?confirm=true")).status).toBe(204);
  });

  it("allows the 500 pushes and 500 pulls that a million logs take", async () => {
    const phone = await linkedClient(api);
    for (let page = 0; page < 500; page++) {
      const replies = await Promise.all([phone.push({}), phone.send("GET", "/sync")]);
      expect(countStatus(replies, 200)).toBe(2);
    }
  });

  it("limits reports by account or else by client, whatever address the client claims", async () => {
    const phone = await linkedClient(api);
    await reportFrom(api, "192.0.2.1");
    await useUp(api, "reports");
    expect(await reportFrom(api, "192.0.2.2")).toMatchObject(LIMITED);
    expect((await phone.send("POST", "/reports", aReport())).status).toBe(201);
  });

  it("keeps no address and no user id in its counters", async () => {
    const phone = await linkedClient(api);
    await phone.pull();
    for (const identifier of [phone.email, phone.userId, "127.0.0.1"]) {
      expect(await tablesHolding(api, identifier)).not.toContain("rate_limits");
    }
  });
});

describe("behind one proxy", () => {
  const api = sandboxForSuite({ environment: { PROXY_HOPS: "1" } });

  it.each([
    ["192.0.2.1", "192.0.2.2", 201],
    ["192.0.2.1", "198.51.100.7, 192.0.2.1", 429],
    ["2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429],
    ["2001:db8:0:1::1", "2001:db8:0:2::1", 201],
    ["::ffff:192.0.2.1", "::ffff:192.0.2.2", 201],
    ["fe80::1%eth0", "fe80::2", 429],
    ["unknown", "", 429],
  ])("with %j at its limit, answers %j with %i", async (first, second, status) => {
    await api.resetRateLimits();
    await reportFrom(api, first);
    await useUp(api, "reports");
    expect((await reportFrom(api, second)).status).toBe(status);
  });
});
