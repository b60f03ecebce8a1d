import { describe, expect, it } from "vitest";
import { beatsServerCopy, EPOCH, initialSettings, latestAcceptedStamp, nextStamp } from "../src";

const NOON = "2027-05-10T12:00:00.000Z";
const JUST_AFTER = "2027-05-10T12:00:00.001Z";

describe("a device's copy", () => {
  it("beats the server's only with a strictly later stamp", () => {
    expect(beatsServerCopy({ updatedAt: JUST_AFTER }, { updatedAt: NOON })).toBe(true);
    expect(beatsServerCopy({ updatedAt: NOON }, { updatedAt: NOON })).toBe(false);
    expect(beatsServerCopy({ updatedAt: NOON }, { updatedAt: JUST_AFTER })).toBe(false);
  });

  it("of a fresh install's settings beats no backup", () => {
    expect(beatsServerCopy(initialSettings("de"), { updatedAt: EPOCH })).toBe(false);
  });
});

describe("a stamp", () => {
  it("is the server's time", () => {
    expect(nextStamp(Date.parse(NOON), undefined)).toBe(NOON);
    expect(nextStamp(Date.parse(NOON), EPOCH)).toBe(NOON);
  });

  it("follows the previous one even on a clock that stands still or runs behind", () => {
    expect(nextStamp(Date.parse(NOON), NOON)).toBe(JUST_AFTER);
    expect(nextStamp(0, NOON)).toBe(JUST_AFTER);
  });

  it("is never before the epoch", () => {
    expect(nextStamp(-1000, undefined)).toBe(EPOCH);
  });

  it("is accepted up to 5 minutes ahead", () => {
    expect(latestAcceptedStamp(Date.parse(NOON))).toBe("2027-05-10T12:05:00.000Z");
  });
});
