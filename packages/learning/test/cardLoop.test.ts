import { describe, expect, it } from "vitest";
import { advanceLoop, openLoop } from "../src";
import { instant, local, rated } from "./support/fixtures";

function rateShown(loop, rating, clock) {
  const time = `2027-05-10 ${clock}`;
  return advanceLoop(loop, rating, rated(loop.pendingIds[0], time, rating), local(time));
}

describe("the card loop", () => {
  it("shows each term once, in order, and keeps the ratings for the summary", () => {
    const loop = openLoop(["ileus", "ulkus", "ileus"], []);
    const halfway = rateShown(loop, "good", "09:00");
    expect(halfway.pendingIds).toEqual(["ulkus"]);
    expect(rateShown(halfway, "hard", "09:01")).toEqual({
      pendingIds: [],
      waiting: [],
      ratings: ["good", "hard"],
    });
  });

  it("takes a card rated Again back in when its 10 minutes are over", () => {
    let loop = rateShown(openLoop(["ileus", "ulkus", "zyste", "polyp"], []), "again", "09:00");
    loop = rateShown(loop, "good", "09:09");
    expect(loop.pendingIds).toEqual(["zyste", "polyp"]);
    expect(rateShown(loop, "good", "09:10")).toMatchObject({
      pendingIds: ["ileus", "polyp"],
      waiting: [],
    });
  });

  it("also takes in a card that was waiting when it opened", () => {
    const loop = openLoop(["ulkus"], [rated("ileus", "2027-05-10 08:55", "again")]);
    expect(rateShown(loop, "good", "09:05").pendingIds).toEqual(["ileus"]);
  });

  it("ends when only waiting cards are left, and knows when they return", () => {
    const loop = rateShown(openLoop(["ileus", "ulkus"], []), "again", "09:00");
    expect(rateShown(loop, "again", "09:01")).toMatchObject({
      pendingIds: [],
      waiting: [{ dueAt: instant("2027-05-10 09:10") }, { dueAt: instant("2027-05-10 09:11") }],
    });
  });

  it("moves on after a rating that was only logged", () => {
    const loop = advanceLoop(openLoop(["ileus"], []), "easy", null, local("2027-05-10 09:00"));
    expect(loop).toEqual({ pendingIds: [], waiting: [], ratings: ["easy"] });
  });

  it("leaves the earlier loop as it was, for an undo", () => {
    const loop = openLoop(["ileus"], []);
    rateShown(loop, "again", "09:00");
    expect(loop).toEqual({ pendingIds: ["ileus"], waiting: [], ratings: [] });
  });
});
