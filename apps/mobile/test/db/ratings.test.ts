import { addDays } from "date-fns/addDays";
import { beforeEach, describe, expect, it } from "vitest";
import { readAllCards } from "../../src/lib/db/cards";
import { settleRating, StaleCardError } from "../../src/lib/db/ratings";
import { aRound, contentsOf, NOW, openStore } from "./store";

let store;
beforeEach(async () => {
  store = await openStore();
});

describe("a rating", () => {
  it("stores the card and its log", async () => {
    const card = await store.rate("ileus", "good");
    expect(card).toMatchObject({
      status: "review",
      repetitions: 1,
      intervalDays: 1,
      dueAt: new Date("2027-05-11T00:00").toISOString(),
      updatedAt: NOW.toISOString(),
    });
    expect(await store.read(readAllCards)).toEqual(new Map([["ileus", card]]));
    expect(store.logs()).toMatchObject([
      { term_id: "ileus", mode: "training", rating: "good", at: NOW.toISOString(), sent: 0 },
    ]);
  });

  it("is logged as correct unless it is Again", async () => {
    for (const rating of ["again", "hard", "good", "easy"]) await store.rate("ileus", rating);
    expect(store.logs().map(({ correct }) => correct)).toEqual([0, 1, 1, 1]);
  });

  it("is stamped after the one before it, even if the clock was put back", async () => {
    await store.rate("ileus");
    const card = await store.rate("ileus", "good", { now: addDays(NOW, -30) });
    expect(Date.parse(card.updatedAt)).toBe(NOW.getTime() + 1);
  });

  it("counts once when it is tapped twice during the write", async () => {
    const tap = () => store.rate("ileus", "good", { shownWith: undefined });
    const [, second] = await Promise.allSettled([tap(), tap()]);
    expect(second.reason).toBeInstanceOf(StaleCardError);
    expect(store.logs()).toHaveLength(1);
    expect(await store.cardOf("ileus")).toMatchObject({ repetitions: 1 });
  });

  it("is refused if the card was reviewed after it was shown", async () => {
    const shownWith = await store.rate("ileus");
    await store.rate("ileus", "good", { now: addDays(NOW, 1) });
    const before = contentsOf(store.sqlite);
    await expect(store.rate("ileus", "again", { shownWith })).rejects.toThrow(StaleCardError);
    expect(contentsOf(store.sqlite)).toEqual(before);
  });

  it("in retraining schedules a new term, and only logs an early pass", async () => {
    const card = await store.rate("ileus", "good", { mode: "retrain" });
    expect(await store.rate("ileus", "easy", { mode: "retrain" })).toBeNull();
    expect(await store.cardOf("ileus")).toEqual({ ...card, repetitions: 1 });
    expect(store.logs()).toMatchObject([{ mode: "retrain" }, { mode: "retrain", rating: "easy" }]);
  });
});

describe("an undo", () => {
  it.each([
    ["a first rating", "zyste", "good", "training"],
    ["a lapse", "ileus", "again", "training"],
    ["a pass that was only logged", "ileus", "good", "retrain"],
    ["a pass that took a term off the retrain list", "ulkus", "good", "retrain"],
  ])("leaves no trace of %s", async (_, termId, rating, mode) => {
    await store.rate("ileus", "easy");
    await store.rate("ileus", "easy");
    await store.write(settleRating);
    await store.answer(aRound(), "ulkus", false);
    const before = contentsOf(store.sqlite);
    const cardBefore = await store.cardOf(termId);

    await store.rate(termId, rating, { mode });
    expect(await store.undo()).toEqual(cardBefore ?? null);
    expect(contentsOf(store.sqlite)).toEqual(before);
  });

  it("takes back only the last rating", async () => {
    await store.rate("ileus");
    await store.rate("ulkus");
    await store.undo();
    await expect(store.undo()).rejects.toThrow("No rating can be undone");
    expect(store.logs()).toMatchObject([{ term_id: "ileus" }]);
  });

  it("is refused once the rating is settled", async () => {
    await store.rate("ileus");
    await store.write(settleRating);
    await expect(store.undo()).rejects.toThrow("No rating can be undone");
  });
});
