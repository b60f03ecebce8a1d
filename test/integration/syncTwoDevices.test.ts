import { expect, it } from "vitest";
import { aReport, idsOf, someLogs } from "../../apps/api/test/support/records";
import { sandboxForSuite } from "../../apps/api/test/support/sandboxForSuite";
import { mergePulled } from "../../apps/mobile/src/lib/db/inbox";
import { queueReport, readUnsentReports } from "../../apps/mobile/src/lib/db/reports";
import { deleteCloudData } from "../../apps/mobile/src/lib/sync/link";
import { sendQueuedReports } from "../../apps/mobile/src/lib/sync/reports";
import { aRound } from "../../apps/mobile/test/db/store";
import { installDevice, NO_RECORDS, syncInTurn } from "../../apps/mobile/test/sync/device";

const server = sandboxForSuite();

it("two devices link, merge, report and delete through the real server", async () => {
  const [phone, tablet] = [await installDevice(server), await installDevice(server)];
  await phone.write((db) => mergePulled(db, { cardStates: [], reviewLogs: someLogs(2500) }));
  phone.clockErrorMs = -60_000;
  for (let taps = 0; taps < 15; taps += 1) await phone.study("ulkus", "easy");
  await phone.study("ileus", "good");
  await phone.answer(aRound(), "zyste", false);
  await phone.changeSettings({ dailyGoal: 60, examDate: "2030-03-01" });
  tablet.clockErrorMs = 24 * 3_600_000;
  await tablet.study("ileus", "again");

  await syncInTurn(await phone.link(), await tablet.link(), phone, tablet);
  const cards = await tablet.cards();
  expect(Object.fromEntries(cards)).toMatchObject({
    ulkus: { status: "mastered", intervalDays: 36_500 },
    ileus: { status: "learning", intervalDays: 10 / 1440 },
  });
  expect(await phone.cards()).toEqual(cards);
  expect(tablet.settings).toEqual({ ...phone.settings, dailyGoal: 60 });
  expect(idsOf(tablet.logs())).toEqual(idsOf(phone.logs()));
  expect([await phone.unsent(), await tablet.unsent()]).toEqual([NO_RECORDS, NO_RECORDS]);

  await phone.write((db) => queueReport(db, aReport({ comment: "ع".repeat(500) })));
  await sendQueuedReports(phone.context);
  expect(await phone.read(readUnsentReports)).toEqual([]);

  await deleteCloudData(phone.context);
  await expect(tablet.sync()).rejects.toThrow("unauthorized");
  for (const device of [phone, tablet]) {
    expect([device.token, device.logs().length, await device.cards()]).toEqual([null, 2518, cards]);
  }

  const reinstalled = await (await installDevice(server)).link();
  await reinstalled.sync();
  expect([reinstalled.logs(), await reinstalled.cards()]).toEqual([[], new Map()]);
});
