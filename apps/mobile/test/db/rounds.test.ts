import { addMinutes } from "date-fns/addMinutes";
import { beforeEach, describe, expect, it } from "vitest";
import { readAllCards } from "../../src/lib/db/cards";
import { readLastQuizResults, storeQuizResult } from "../../src/lib/db/quizResults";
import { readRecentRounds, readRetrainList, settleAnswer } from "../../src/lib/db/rounds";
import { aRound, aTerm, NOW, openStore } from "./store";

let store;
beforeEach(async () => {
  let minutes = 0;
  store = await openStore(() => addMinutes(NOW, ++minutes));
  await store.install(1, [aTerm("ileus"), aTerm("ulkus"), aTerm("zyste")]);
});

const retrainIds = async () => (await store.read(readRetrainList)).map(({ id }) => id);
const recentRounds = (count = 5) => store.read((db) => readRecentRounds(db, count));

describe("a test answer", () => {
  it("writes a log and changes no card", async () => {
    const card = await store.rate("ileus");
    await store.answer(await store.answer(aRound(), "ileus", false), "ulkus", true);
    expect([...(await store.read(readAllCards)).values()]).toEqual([card]);
    expect(store.logs().slice(1)).toMatchObject([
      { term_id: "ileus", mode: "test", rating: null, correct: 0 },
      { term_id: "ulkus", mode: "test", rating: null, correct: 1 },
    ]);
  });

  it("is kept as typed, even if the round is left there", async () => {
    const chosen = `Öl's "حمى" \\ 🫀\0`;
    const round = await store.answer(aRound(), "ileus", true, { chosen });
    expect(round).toMatchObject({
      score: 1,
      answers: [{ termId: "ileus", chosen, correct: true }],
    });
    expect(await recentRounds()).toEqual([round]);
  });
});

it("lists the latest rounds first", async () => {
  const starts = [2, 3, 1].map((minutes) => addMinutes(NOW, minutes).toISOString());
  for (const startedAt of starts) await store.answer(aRound({ startedAt }), "ileus", true);
  expect((await recentRounds(2)).map(({ startedAt }) => startedAt)).toEqual([starts[1], starts[0]]);
});

describe("the retrain list", () => {
  it("holds each missed term once", async () => {
    for (const id of ["ileus", "ileus", "ulkus"]) await store.answer(aRound(), id, false);
    await store.answer(aRound(), "zyste", true);
    expect(await retrainIds()).toEqual(["ulkus", "ileus"]);
  });

  it.each(["training", "retrain"])(
    "keeps a term until it is passed on a card in %s",
    async (mode) => {
      await store.answer(aRound(), "ileus", false);
      await store.answer(aRound(), "ileus", true);
      await store.rate("ileus", "again", { mode });
      expect(await retrainIds()).toEqual(["ileus"]);
      await store.rate("ileus", "hard", { mode });
      expect(await retrainIds()).toEqual([]);
    },
  );

  it("hides a removed term", async () => {
    await store.answer(aRound(), "ileus", false);
    await store.install(2, [aTerm("ulkus")]);
    expect(await retrainIds()).toEqual([]);
  });
});

describe("overruling a written answer", () => {
  const missInWriting = (termId) => store.answer(aRound({ kind: "written" }), termId, false);

  it("mends the log, the score and the retrain list", async () => {
    const round = await store.overrule(
      await store.answer(await missInWriting("ulkus"), "ileus", false),
    );
    expect(round).toMatchObject({ score: 1, answers: [{ correct: false }, { correct: true }] });
    expect(await recentRounds()).toEqual([round]);
    expect(store.logs()).toMatchObject([{ correct: 0 }, { correct: 1 }]);
    expect(await retrainIds()).toEqual(["ulkus"]);
  });

  it("lets an earlier miss of the term stand", async () => {
    await missInWriting("ileus");
    await store.overrule(await missInWriting("ileus"));
    expect(await retrainIds()).toEqual(["ileus"]);
  });

  it("is refused once the next question is shown", async () => {
    const round = await missInWriting("ileus");
    await store.write(settleAnswer);
    await expect(store.overrule(round)).rejects.toThrow("No answer can be overruled");
  });

  it("never reaches back past a later answer", async () => {
    const round = await store.answer(await missInWriting("ileus"), "ulkus", true);
    await expect(store.overrule(round)).rejects.toThrow("No answer can be overruled");
    expect(store.logs()).toMatchObject([{ correct: 0 }, { correct: 1 }]);
  });
});

it("keeps the last anatomy quiz result of each system", async () => {
  const results = [
    ["heart", 1],
    ["heart", 3],
    ["heart", 2],
    ["knee", 0],
  ].map(([systemId, score]) => ({
    id: `${systemId}-${score}`,
    systemId,
    language: "la",
    score,
    total: 10,
    at: addMinutes(NOW, score).toISOString(),
  }));
  for (const result of results) await store.write((db) => storeQuizResult(db, result));
  expect(Object.fromEntries(await store.read(readLastQuizResults))).toEqual({
    heart: results[1],
    knee: results[3],
  });
});
