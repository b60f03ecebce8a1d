import { describe, expect, it } from "vitest";
import {
  drawDirection,
  drawRoundTerms,
  drawWrittenDirection,
  missedTermIds,
  scoreBySpecialty,
  scoreOf,
  wordingOf,
} from "../src";
import { outlines, range, seededRandom } from "./support/fixtures";
import { term } from "./text/fixtures";

const ILEUS = term("Ileus", "Darmverschluss");
const EKG = term("EKG", "Elektrokardiogramm", { type: "abbreviation" });

function drawMany(draw, subject) {
  const random = seededRandom(1);
  return range(400).map(() => draw(subject, random));
}

describe("a round's terms", () => {
  it.each([10, 50])("are 10 different ones, from all over a pool of %i", (size) => {
    const rounds = drawMany(drawRoundTerms, range(size));
    expect(new Set(rounds.map((round) => new Set(round).size))).toEqual(new Set([10]));
    expect(new Set(rounds.flat()).size).toBe(size);
  });

  it.each([4, 5, 6, 7, 8, 9])("are 10 from a pool of %i, never one twice in a row", (size) => {
    for (const round of drawMany(drawRoundTerms, range(size))) {
      expect(round).toHaveLength(10);
      expect(new Set(round).size).toBe(size);
      expect(round.filter((drawn, index) => drawn === round[index - 1])).toEqual([]);
    }
  });

  it.each([0, 3])("cannot be drawn from a pool of %i", (size) => {
    expect(() => drawRoundTerms(range(size), seededRandom(1))).toThrow("needs 4 terms");
  });
});

describe("a question's direction", () => {
  const shareAskingMeaning = (draw, subject) =>
    drawMany(draw, subject).filter(({ asked }) => asked === "meaning").length / 400;

  it("is either one, equally often", () => {
    expect(shareAskingMeaning(drawDirection, EKG)).toBeCloseTo(0.5, 1);
    expect(shareAskingMeaning(drawWrittenDirection, ILEUS)).toBeCloseTo(0.5, 1);
  });

  it("always asks for an abbreviation's expansion in a written round", () => {
    expect(shareAskingMeaning(drawWrittenDirection, EKG)).toBe(1);
  });

  it("decides which wording is the answer", () => {
    expect(wordingOf({ term: ILEUS, asked: "meaning" })).toBe("Darmverschluss");
    expect(wordingOf({ term: ILEUS, asked: "german" })).toBe("Ileus");
  });
});

describe("a round's result", () => {
  const answers = [
    { termId: "general-0", correct: true },
    { termId: "ent-0", correct: false },
    { termId: "general-1", correct: false },
    { termId: "ent-0", correct: false },
    { termId: "general-1", correct: true },
  ];

  it("counts the right answers", () => {
    expect(scoreOf(answers)).toBe(2);
  });

  it("names each missed term once, even one that was right the second time", () => {
    expect(missedTermIds(answers)).toEqual(["ent-0", "general-1"]);
  });

  it("breaks the score down by the specialties asked, the weakest first", () => {
    const terms = ["general", "ent", "surgery"].flatMap((id) =>
      outlines(2, { specialtyId: id }, id),
    );
    expect(scoreBySpecialty(answers, terms)).toEqual([
      { specialtyId: "ent", score: 0, total: 2 },
      { specialtyId: "general", score: 2, total: 3 },
    ]);
  });
});
