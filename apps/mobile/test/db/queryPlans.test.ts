import { beforeEach, expect, it } from "vitest";
import { someCards, someLogs } from "../../../api/test/support/records";
import { readAllCards } from "../../src/lib/db/cards";
import { readHistory, readStreak, readTrainedAt } from "../../src/lib/db/history";
import { migrate } from "../../src/lib/db/migrate";
import { markSent } from "../../src/lib/db/outbox";
import { settleRating } from "../../src/lib/db/ratings";
import { readRecentRounds, readRetrainList, settleAnswer } from "../../src/lib/db/rounds";
import { readOutlines, readTerms } from "../../src/lib/db/terms";
import { dropBrokenLink } from "../../src/lib/sync/link";
import { fakeCloudForEachTest } from "../sync/fakeCloud";
import { aRound, aTerm, NOW } from "./store";

const cloud = fakeCloudForEachTest();

let device;
let steps;
beforeEach(async () => {
  await cloud.backUp({ cardStates: someCards(5), reviewLogs: someLogs(50) });
  device = await cloud.linkedDevice();
  await device.install(1, [aTerm("ileus")]);
  await device.study("ileus");
  steps = [];
  device.sqlite.beforeStatement = (statement) =>
    steps.push(
      ...device.sqlite.rows(`explain query plan ${statement}`).map(({ detail }) => detail),
    );
});

/** Lists passed as JSON, and the tables of one row. */
const NEVER_GROWS = /VIRTUAL TABLE|^SCAN (content|account|undoable_rating|disputable_answer)$/;

/** The steps that read a whole table or index. */
const scans = () => [
  ...new Set(steps.filter((step) => /^SCAN|AUTOMATIC|ANY\(/.test(step) && !NEVER_GROWS.test(step))),
];

it("a launch reads the cards and the terms' outlines, and scans nothing else", async () => {
  await migrate(device);
  await device.install(1, []);
  await device.read(readOutlines);
  await device.read(readAllCards);
  await device.read((db) => readTrainedAt(db, NOW));
  await dropBrokenLink(device.context);
  await device.write(settleRating);
  await device.write(settleAnswer);
  expect(scans()).toEqual(["SCAN card_states"]);
  expect(steps).toContainEqual(expect.stringContaining("COVERING INDEX terms_outline"));
});

it("a rating and its undo scan no table that grows", async () => {
  await device.read((db) => readTerms(db, ["ileus"]));
  await device.rate("ileus");
  await device.undo();
  expect(scans()).toEqual([]);
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH terms .*\(id=\?\)/));
});

it("a test round scans neither the logs nor the terms", async () => {
  await device.overrule(await device.answer(aRound({ kind: "written" }), "ileus", false));
  await device.read((db) => readRecentRounds(db, 5));
  await device.read(readRetrainList);
  expect(scans()).toEqual(["SCAN test_rounds USING INDEX test_rounds_recent", "SCAN retrain_list"]);
});

it("Progress counts each day within an index, and reads no log", async () => {
  await device.read((db) => readHistory(db, 90, NOW));
  await device.read((db) => readStreak(db, NOW));
  expect(new Set(steps.filter((step) => step.includes("review_logs")))).toEqual(
    new Set(["SEARCH review_logs USING COVERING INDEX review_logs_history (at>? AND at<?)"]),
  );
});

it("a small sync reads only the unsent logs", async () => {
  await device.sync();
  expect(scans().filter((step) => step.includes("review_logs"))).toEqual([
    "SCAN review_logs USING INDEX review_logs_unsent",
  ]);
});

it("marking records as sent finds each by its key", async () => {
  const records = { cardStates: someCards(5), reviewLogs: someLogs(5) };
  await device.write((db) => markSent(db, records));
  expect(scans()).toEqual([]);
});
