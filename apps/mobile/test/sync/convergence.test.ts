import { RATINGS } from "@wortvisite/shared";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { idsOf, newAddress } from "../../../api/test/support/records";
import { ApiError } from "../../src/lib/api/ApiError";
import { settleRating } from "../../src/lib/db/ratings";
import { NO_RECORDS, syncInTurn } from "./device";
import { fakeCloudForEachTest, MINUTE, PULL, PUSH, YEAR } from "./fakeCloud";

const cloud = fakeCloudForEachTest({ pageSize: 6 });

/** Three devices of one learner, and the ratings that the learner has given and not undone. */
async function startLearner() {
  const email = newAddress();
  const devices = [];
  while (devices.length < 3) devices.push(await cloud.linkedDevice(email));
  const ratings = new Map();
  const undoableIds = new Map();

  const actions = {
    async rate(device, { termId, rating }) {
      const logId = crypto.randomUUID();
      ratings.set(logId, await device.rate(termId, rating, { logId }));
      undoableIds.set(device, logId);
    },
    async undo(device) {
      if (ratings.delete(undoableIds.get(device))) await device.undo();
    },
    async leaveLoop(device) {
      undoableIds.delete(device);
      await device.write(settleRating);
    },
    changeGoal: (device, { dailyGoal }) => device.changeSettings({ dailyGoal }),
    sync: (device) => device.sync(),
    async syncBadly(device, { fault, aim }) {
      cloud.failNext(fault, aim);
      await device.sync().catch((error) => expect(error).toBeInstanceOf(ApiError));
      cloud.recover();
    },
    /** During one request, this device and another rate the same term, and the other one syncs. */
    async syncSlowly(device, step) {
      const other = devices.find((candidate) => candidate !== device);
      const { arrived, release } = cloud.holdNext(step.aim);
      const syncing = device.sync();
      await Promise.race([arrived, syncing]);
      cloud.recover();
      for (const rater of [other, device]) {
        cloud.time += step.pause;
        await actions.rate(rater, step);
        await actions.leaveLoop(rater);
      }
      await other.sync();
      release();
      await syncing;
    },
    relink: (device) => device.link(email),
    loseBackup: () => cloud.renewGeneration({ loseRecords: true }),
    setClock: (device, { clockErrorMs }) => Object.assign(device, { clockErrorMs }),
  };
  return { email, devices, ratings, actions };
}

/** Plays the steps, lets every device sync in peace, and checks that all agree with the server. */
async function playAndConverge(steps) {
  const { email, devices, ratings, actions } = await startLearner();
  for (const step of steps) {
    cloud.time += step.pause;
    await actions[step.action](devices[step.device], step);
  }
  for (const device of devices) await actions.leaveLoop(device);
  await syncInTurn(...devices, ...devices);

  const { cardStates, reviewLogs, settings } = cloud.recordsOf(email);
  expect(idsOf(reviewLogs)).toEqual([...ratings.keys()].sort());
  for (const device of devices) {
    expect(await device.cards()).toEqual(byTermId(cardStates));
    expect(idsOf(device.logs())).toEqual(idsOf(reviewLogs));
    expect(device.settings).toEqual(settings);
    expect(await device.unsent()).toEqual(NO_RECORDS);
  }
  return { agreed: byTermId(cardStates), lastRated: byTermId([...ratings.values()]) };
}

const byTermId = (cards) => new Map(cards.map((card) => [card.termId, card]));

const ACTION_WEIGHTS = {
  rate: 8,
  undo: 2,
  leaveLoop: 3,
  changeGoal: 2,
  sync: 3,
  syncBadly: 4,
  syncSlowly: 2,
  relink: 1,
  loseBackup: 1,
  setClock: 3,
};

function stories({ pauses, clockErrors }) {
  const step = fc.record({
    action: fc.constantFrom(
      ...Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action)),
    ),
    device: fc.nat(2),
    pause: fc.constantFrom(...pauses),
    termId: fc.constantFrom("ileus", "ulkus", "zyste"),
    rating: fc.constantFrom(...RATINGS),
    dailyGoal: fc.integer({ min: 5, max: 100 }),
    clockErrorMs: fc.constantFrom(...clockErrors),
    fault: fc.constantFrom("lose-request", "lose-reply"),
    aim: fc.constantFrom(
      PUSH,
      { ...PUSH, applied: true },
      { ...PULL, applied: true },
      { ...PULL, skip: 1 },
    ),
  });
  return fc.array(step, { maxLength: 60, size: "max" });
}

it("three devices converge and lose no log, despite lost messages, ties, undo and wrong clocks", async () => {
  const wild = stories({
    pauses: [0, 0, 0, 1, 10 * MINUTE],
    clockErrors: [0, 4 * MINUTE, 6 * MINUTE, YEAR, -YEAR],
  });
  const converges = fc.asyncProperty(wild, async (steps) => {
    const { agreed, lastRated } = await playAndConverge(steps);
    expect(new Set(agreed.keys())).toEqual(new Set(lastRated.keys()));
  });
  await fc.assert(converges, { seed: 2027, numRuns: 30, unbiased: true });
});

it("with right clocks, each term ends with the rating that was given last", async () => {
  const lastWins = fc.asyncProperty(
    stories({ pauses: [MINUTE], clockErrors: [0] }),
    async (steps) => {
      const { agreed, lastRated } = await playAndConverge(steps);
      expect(agreed).toEqual(lastRated);
    },
  );
  await fc.assert(lastWins, { seed: 2027, numRuns: 10, unbiased: true });
});
