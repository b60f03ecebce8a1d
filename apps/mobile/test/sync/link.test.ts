import { beforeEach, describe, expect, it } from "vitest";
import { aCard, idsOf } from "../../../api/test/support/records";
import { deleteCloudData, dropBrokenLink } from "../../src/lib/sync/link";
import { NO_RECORDS, OTHER_EMAIL } from "./device";
import { fakeCloudForEachTest, PULL, PUSH, whileHeld } from "./fakeCloud";

const DELETION = { route: "DELETE /sync" };
const cloud = fakeCloudForEachTest();

let phone;
let card;
beforeEach(async () => {
  phone = await cloud.linkedDevice();
  card = await phone.study("ileus");
});

const deleteData = () => deleteCloudData(phone.context);
const linkOther = () => phone.link(OTHER_EMAIL);

async function expectUnlinkedWithProgress() {
  expect(phone.token).toBeNull();
  expect(await phone.account()).toMatchObject({
    userId: null,
    email: null,
    cursor: null,
    lastSyncAt: null,
  });
  expect([...(await phone.cards()).values()]).toEqual([card]);
  expect(phone.logs()).toHaveLength(1);
}

async function expectOtherAccountToGetEverything() {
  expect(await phone.sync()).toBe(true);
  const { cardStates, reviewLogs, settings } = cloud.recordsOf(OTHER_EMAIL);
  expect({ cardStates, settings }).toEqual({ cardStates: [card], settings: phone.settings });
  expect(idsOf(reviewLogs)).toEqual(idsOf(phone.logs()));
}

describe("unlinking", () => {
  it("works offline, keeps the progress, and remembers whose it was", async () => {
    await phone.sync();
    const { userId } = await phone.account();
    cloud.failAlways("lose-request");
    await phone.unlink();
    await expectUnlinkedWithProgress();
    expect(await phone.account()).toMatchObject({ lastUserId: userId });
  });

  it("and linking a second account sends it every record", async () => {
    await phone.sync();
    await phone.unlink();
    await linkOther();
    await expectOtherAccountToGetEverything();
  });

  it.each([PULL, PUSH])("follows a 401 from $route", async (aim) => {
    cloud.failNext({ error: "unauthorized" }, aim);
    await expect(phone.sync()).rejects.toThrow("unauthorized");
    await expectUnlinkedWithProgress();
  });
});

describe("a reply that belongs to an earlier link", () => {
  it("is dropped if it is a page", async () => {
    await cloud.backUp({ cardStates: [aCard()] });
    expect(await whileHeld(cloud.holdNext(PULL), phone.sync, linkOther)).toBe(false);
    await expectOtherAccountToGetEverything();
  });

  it("is dropped if it confirms a push", async () => {
    expect(await whileHeld(cloud.holdNext(PUSH), phone.sync, linkOther)).toBe(false);
    await expectOtherAccountToGetEverything();
  });

  it("is dropped if it is a 401", async () => {
    await phone.context.api.revokeToken(phone.token);
    expect(await whileHeld(cloud.holdNext(PULL), phone.sync, linkOther)).toBe(false);
    await expectOtherAccountToGetEverything();
  });

  it("does not end the new link if it confirms a deletion", async () => {
    await whileHeld(cloud.holdNext(DELETION), deleteData, linkOther);
    await expectOtherAccountToGetEverything();
  });
});

describe("a launch", () => {
  it("keeps a whole link", async () => {
    await dropBrokenLink(phone.context);
    expect(await phone.sync()).toBe(true);
  });

  it("deletes a token that the keychain kept beside an empty database", async () => {
    const reinstalled = await cloud.newDevice();
    reinstalled.token = phone.token;
    await dropBrokenLink(reinstalled.context);
    expect([reinstalled.token, await reinstalled.sync()]).toEqual([null, false]);
  });

  it("starts unlinked, with its progress whole, if the token is unreadable", async () => {
    phone.token = null;
    await dropBrokenLink(phone.context);
    await expectUnlinkedWithProgress();
  });
});

describe("deleting cloud data", () => {
  it("empties the server, unlinks, and keeps local progress", async () => {
    await phone.sync();
    await deleteData();
    expect(cloud.backup()).toEqual({ ...NO_RECORDS, settings: null });
    await expectUnlinkedWithProgress();
  });

  it("on one device while another pushes leaves no record, and unlinks that one too", async () => {
    const tablet = await cloud.linkedDevice();
    const pushing = whileHeld(cloud.holdNext(PUSH), phone.sync, () =>
      deleteCloudData(tablet.context),
    );
    await expect(pushing).rejects.toThrow("unauthorized");
    expect(cloud.backup()).toEqual({ ...NO_RECORDS, settings: null });
    await expectUnlinkedWithProgress();
  });

  it("succeeds although the device's own sync met the deleted account first", async () => {
    await whileHeld(cloud.holdNext({ ...DELETION, applied: true }), deleteData, () =>
      expect(phone.sync()).rejects.toThrow("unauthorized"),
    );
    await expectUnlinkedWithProgress();
  });

  it("says that the device is unlinked if a sync has just found its token expired", async () => {
    await phone.context.api.revokeToken(phone.token);
    const deleting = whileHeld(cloud.holdNext(DELETION), deleteData, () =>
      expect(phone.sync()).rejects.toThrow("unauthorized"),
    );
    await expect(deleting).rejects.toThrow("unauthorized");
  });

  it("never takes a 401 for a deletion", async () => {
    cloud.failNext({ error: "unauthorized" }, DELETION);
    await expect(deleteData()).rejects.toThrow("unauthorized");
    await expectUnlinkedWithProgress();
  });

  it.each(["html", "lose-request"])("is neither confirmed nor queued after %s", async (fault) => {
    cloud.failNext(fault, DELETION);
    await expect(deleteData()).rejects.toThrow("The API call failed");
    await phone.sync();
    expect(cloud.backup().cardStates).toEqual([card]);
    expect(cloud.requestsTo(DELETION)).toHaveLength(1);
  });
});
