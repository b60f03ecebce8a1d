import { sql } from "drizzle-orm";
import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import { bearer, clientFor, linkedClient, refusal } from "./support/client";
import { aCard, aLog, aReport, someSettings, times } from "./support/records";
import { sandboxForSuite } from "./support/sandboxForSuite";
import { query, tablesHolding } from "./support/sql";

const SEEDED = { seed: 20, numRuns: 120 };
const INVALID_REQUEST = refusal(400, "invalid_request");

const api = sandboxForSuite();
let phone: Awaited<ReturnType<typeof linkedClient>>;

beforeEach(async () => {
  phone = await linkedClient(api);
});

const VALID_BODIES: [string, object][] = [
  ["/auth/link", { email: "someone@example.test", language: "de" }],
  ["/auth/link", { challengeId: aLog().id, code: "123456" }],
  [
    "/sync",
    {
      cardStates: [aCard()],
      reviewLogs: [aLog()],
      settings: someSettings({ filterSpecialtyIds: ["ent"] }),
    },
  ],
  ["/reports", aReport()],
];

/** Values on which JavaScript, the schemas and PostgreSQL might disagree. */
const EDGE_VALUES = [
  ...[null, true, [], {}, -1, 0.5, 2 ** 31 - 1, 2 ** 31, Number.MIN_VALUE, Number.MAX_VALUE],
  ...["", "nul\0inside", "half \ud83d pair", "'; drop table users; --", "a-".repeat(2000)],
  ...[
    "0000-01-01",
    "0000-01-01T00:00:00.000Z",
    "9999-12-31T23:59:59.9999Z",
    "2025-02-30T00:00:00Z",
  ],
  ...["2016-12-31T23:59:60.000Z", "2025-01-01T00:00Z", "FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF"],
];

/** Every copy of a body that has the value in place of one of its parts. */
function withOnePartReplaced(body: unknown, value: unknown): unknown[] {
  if (typeof body !== "object" || body === null) return [value];
  const copies = Object.entries(body).flatMap(([key, part]) =>
    withOnePartReplaced(part, value).map((changed) =>
      Object.assign(structuredClone(body), { [key]: changed }),
    ),
  );
  return [value, ...copies];
}

describe.each(VALID_BODIES)("POST %s", (path, valid) => {
  it("refuses random bytes, random JSON and cut-off bodies, and stores nothing", async () => {
    const whole = JSON.stringify(valid);
    const bodies = fc.oneof(
      fc.uint8Array(),
      fc.json({ stringUnit: "binary" }),
      fc.nat(whole.length - 1).map((length) => whole.slice(0, length)),
      fc.constant("[".repeat(8000) + "]".repeat(8000)),
    );
    await fc.assert(
      fc.asyncProperty(bodies, async (body) => {
        expect(await phone.sendRaw("POST", path, body)).toMatchObject(INVALID_REQUEST);
      }),
      SEEDED,
    );
    expect(await tablesHolding(api, phone.userId)).toEqual(["device_tokens", "users"]);
  });

  it("accepts or refuses an edge value in any field, and never fails on it", async () => {
    for (const body of EDGE_VALUES.flatMap((value) => withOnePartReplaced(valid, value))) {
      expect((await phone.send("POST", path, body)).status, JSON.stringify(body)).toBeLessThan(500);
    }
  });

  it("refuses an oversized body, with or without a declared length, and serves on", async () => {
    const oversized = JSON.stringify({ ...valid, padding: "x".repeat(1024 * 1024) });
    for (const body of [oversized, new Blob([oversized]).stream()]) {
      expect(await phone.sendRaw("POST", path, body)).toMatchObject(refusal(413, "too_large"));
      expect((await phone.send("GET", "/sync")).status).toBe(200);
    }
  });

  it.each(["text/plain", "multipart/form-data", "application/json, text/html"])(
    "refuses a body sent as %s",
    async (type) => {
      const client = clientFor(api.url, { ...bearer(phone.token), "Content-Type": type });
      expect(await client.send("POST", path, valid)).toMatchObject(INVALID_REQUEST);
    },
  );
});

it.each(["/auth/link", "/sync?confirm=true"])(
  "refuses an oversized body on DELETE %s",
  async (path) => {
    expect(await phone.sendRaw("DELETE", path, "x".repeat(100_000))).toMatchObject(
      refusal(413, "too_large"),
    );
    expect((await phone.send("GET", "/sync")).status).toBe(200);
  },
);

it("never fails on a random method, path, query, token or body", async () => {
  const urlText = fc.oneof(
    fc.webQueryParameters(),
    fc.constantFrom("%", "%00", "%ff%fe", "9".repeat(40)),
  );
  const requests = fc.record({
    method: fc.constantFrom("GET", "POST", "DELETE", "PUT"),
    path: fc.oneof(
      fc.constantFrom("/sync", "/auth/link", "/reports", "/health"),
      urlText.map((text) => `/sync/${text}`),
    ),
    value: urlText,
    token: fc.oneof(fc.constant(phone.token), fc.string()),
    body: fc.json(),
  });
  await fc.assert(
    fc.asyncProperty(requests, async ({ method, path, value, token, body }) => {
      const wouldUnlink = method === "DELETE" && path === "/auth/link" && token === phone.token;
      fc.pre(!wouldUnlink);
      const { status } = await clientFor(api.url, bearer(token)).sendRaw(
        method,
        `${path}?since=${value}&confirm=${value}`,
        method === "GET" ? undefined : body,
      );
      expect(status).toBeLessThan(500);
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

it("has room for the longest push that the contract allows", async () => {
  const slug = (index: number) => String(index).padStart(100, "a");
  const longest = {
    status: "mastered",
    easeFactor: Number.MAX_VALUE,
    intervalDays: 1e-6 / 0.3,
    repetitions: 2 ** 31 - 1,
    lapses: 2 ** 31 - 1,
  } as const;
  const records = {
    cardStates: times(2000, (index) => aCard({ ...longest, termId: slug(index) })),
    settings: someSettings({ filterSpecialtyIds: times(100, slug) }),
  };
  expect((await phone.push(records)).status).toBe(200);
  expect(await phone.pull()).toMatchObject(records);
});

it.each([
  ["  Nul\0 and half \ud83d a pair ", "Nul and half  a pair"],
  ["'); delete from users; -- <b>$1</b> \\ 🫀", "'); delete from users; -- <b>$1</b> \\ 🫀"],
])("stores the comment %j as text", async (comment, stored) => {
  const report = aReport({ comment });
  await phone.send("POST", "/reports", report);
  expect(await query(api, sql`select comment from error_reports where id = ${report.id}`)).toEqual([
    { comment: stored },
  ]);
});

it("lets nobody replace a report, or write to another account, by naming its id", async () => {
  const report = aReport();
  await phone.send("POST", "/reports", report);
  const other = await linkedClient(api);
  const { userId } = phone;
  await other.send("POST", "/reports", { ...report, comment: "Something else" });
  await other.send("POST", "/reports", { ...aReport(), userId });
  await other.send("POST", "/sync", {
    userId,
    cardStates: [{ ...aCard(), userId }],
    reviewLogs: [],
  });

  expect(
    await query(api, sql`select comment from error_reports where user_id = ${userId}`),
  ).toEqual([{ comment: report.comment }]);
  expect((await phone.pull()).cardStates).toEqual([]);
});
