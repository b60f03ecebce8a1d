import { afterEach, beforeEach } from "vitest";
import { NOW } from "../db/store";
import { startFakeApi } from "../support/fakeApi";
import { EMAIL, installDevice, NO_RECORDS } from "./device";

export const MINUTE = 60_000;
export const YEAR = 365 * 24 * 60 * MINUTE;

export const PULL = { route: "GET /sync" };
export const PUSH = { route: "POST /sync" };

/** A new fake API for each test. The true time stands still unless the test moves it. */
export function fakeCloudForEachTest(options = {}) {
  const cloud = {
    time: 0,
    newDevice: () => installDevice(cloud, () => cloud.time),
    linkedDevice: async (email = EMAIL) => (await cloud.newDevice()).link(email),
    backup: () => cloud.recordsOf(EMAIL),
    /** Stores records as another device of the learner would. */
    async backUp(records) {
      const { context, token } = await cloud.linkedDevice();
      await context.api.push(token, { ...NO_RECORDS, ...records });
    },
    requestsTo: ({ route }) => cloud.requests.filter((request) => request.route === route),
  };
  beforeEach(async () => {
    cloud.time = NOW.getTime();
    Object.assign(cloud, await startFakeApi({ now: () => cloud.time, ...options }));
  });
  afterEach(() => cloud.stop());
  return cloud;
}

/** Starts `call`, does `meanwhile` while the fake holds its request, and gives the call's result. */
export async function whileHeld({ arrived, release }, call, meanwhile) {
  const result = call();
  await arrived;
  await meanwhile();
  release();
  return result;
}
