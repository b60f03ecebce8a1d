import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { linkedClient, openChallenge } from "./support/client";
import { aCard, aLog, aReport, someLogs, someSettings, stamp } from "./support/records";
import { sandboxForSuite } from "./support/sandboxForSuite";
import { CARD_ROWS_LOCK, query, tablesHolding, untilBlocked, whileLocked } from "./support/sql";

const api = sandboxForSuite();

const REQUESTS = {
  deletion: (device) => device.send("DELETE", "/sync?confirm=true"),
  push: (device) =>
    device.push({ cardStates: [aCard({ updatedAt: stamp(1) })], reviewLogs: someLogs(100) }),
  report: (device) => device.send("POST", "/reports", aReport({ termId: "overtaken" })),
};

it("leaves the user's id and address in no table", async () => {
  const phone = await linkedClient(api);
  await openChallenge(api, phone.email);
  await phone.push({ cardStates: [aCard()], reviewLogs: [aLog()], settings: someSettings() });
  const report = aReport();
  await phone.send("POST", "/reports", report);
  expect(await tablesHolding(api, phone.email)).toEqual(["sign_in_codes", "users"]);
  expect(await tablesHolding(api, phone.userId)).toHaveLength(6);

  await REQUESTS.deletion(phone);
  for (const trace of [phone.email, phone.userId, report.id]) {
    expect(await tablesHolding(api, trace)).toEqual([]);
  }
});

/** Stops one device's request halfway, lets another's run into it, and returns both statuses. */
async function collide(first: keyof typeof REQUESTS, second: keyof typeof REQUESTS) {
  const phone = await linkedClient(api);
  const tablet = await linkedClient(api, phone.email);
  await phone.push({ cardStates: [aCard()] });

  const pending = await whileLocked(api, CARD_ROWS_LOCK, async () => {
    const earlier = REQUESTS[first](phone);
    await untilBlocked(api, 1);
    const later = REQUESTS[second](tablet);
    await untilBlocked(api, 2);
    return [earlier, later];
  });
  const statuses = (await Promise.all(pending)).map(({ status }) => status);
  return { statuses, leftIn: await tablesHolding(api, phone.userId) };
}

it("also removes the records of a push that it has to wait for", async () => {
  expect(await collide("push", "deletion")).toEqual({ statuses: [200, 204], leftIn: [] });
});

it("turns away a push that arrives in its midst", async () => {
  expect(await collide("deletion", "push")).toEqual({ statuses: [204, 401], leftIn: [] });
});

it("leaves a report that arrives in its midst anonymous", async () => {
  expect(await collide("deletion", "report")).toEqual({ statuses: [204, 201], leftIn: [] });
  expect(
    await query(api, sql`select user_id from error_reports where term_id = 'overtaken'`),
  ).toEqual([{ user_id: null }]);
});
