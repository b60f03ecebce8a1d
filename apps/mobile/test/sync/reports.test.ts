import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { aReport, stamp } from "../../../api/test/support/records";
import { createApi } from "../../src/lib/api/client";
import { queueReport, readUnsentReports } from "../../src/lib/db/reports";
import { sendQueuedReports } from "../../src/lib/sync/reports";
import { fakeCloudForEachTest } from "./fakeCloud";

const REPORTS = [
  aReport(),
  aReport({ field: "ar", comment: "ع".repeat(500), createdAt: stamp(1) }),
];
const cloud = fakeCloudForEachTest();

let phone;
beforeEach(async () => {
  phone = await cloud.newDevice();
  for (const report of REPORTS) await phone.write((db) => queueReport(db, report));
});

const send = () => sendQueuedReports(phone.context);
const queued = () => phone.read(readUnsentReports);

async function expectDeliveredBy(userId) {
  expect(cloud.reports()).toEqual(REPORTS.map((report) => ({ ...report, userId })));
  expect(await queued()).toEqual([]);
}

describe("queued reports", () => {
  it("need no account, and go out once", async () => {
    await send();
    await send();
    await expectDeliveredBy(null);
    expect(cloud.requests).toHaveLength(2);
  });

  it("carry the account of a linked device", async () => {
    await phone.link();
    await send();
    await expectDeliveredBy((await phone.account()).userId);
  });

  it("go out anonymously after a 401, which unlinks", async () => {
    await phone.link();
    await phone.context.api.revokeToken(phone.token);
    await send();
    await expectDeliveredBy(null);
    expect(phone.token).toBeNull();
  });

  it.each([
    "lose-request",
    "lose-reply",
    "html",
    "half-body",
    { error: "rate_limited" },
    { error: "internal" },
  ])("stay queued after %j, and arrive once when the network is back", async (fault) => {
    cloud.failAlways(fault);
    await expect(send()).rejects.toThrow("The API call failed");
    expect(await queued()).toEqual(REPORTS);
    cloud.recover();
    await send();
    await expectDeliveredBy(null);
  });

  it.each(["lose-request", { error: "rate_limited" }])(
    "are not tried one by one after %j",
    async (fault) => {
      cloud.failAlways(fault);
      await expect(send()).rejects.toThrow("The API call failed");
      expect(cloud.requests).toHaveLength(1);
    },
  );

  it.each([{ error: "invalid_request" }, { error: "internal" }, { status: 403 }, { status: 413 }])(
    "are not held up by one that is refused with %j",
    async (fault) => {
      cloud.failNext(fault);
      await expect(send()).rejects.toThrow("The API call failed");
      expect(await queued()).toEqual([REPORTS[0]]);
    },
  );

  it("stay queued if the reply does not echo their id", async () => {
    const server = createServer((_, response) =>
      response.end(JSON.stringify({ id: randomUUID() })),
    );
    onTestFinished(() => void server.close());
    await once(server.listen(0, "127.0.0.1"), "listening");
    phone.context.api = createApi(`http://127.0.0.1:${server.address().port}`);
    await expect(send()).rejects.toThrow("bad_reply");
    expect(await queued()).toEqual(REPORTS);
  });
});
