import { TERMS } from "@wortvisite/content/terms";
import { describe, expect, it } from "vitest";
import { createAnswerGrader, drawOptions } from "../src";
import { range, seededRandom } from "./support/fixtures";
import { term } from "./text/fixtures";

const word = (german, more = {}) =>
  term(german, `Sinn von ${german}`, { en: `${german} (en)`, ar: `${german} (ar)`, ...more });
const words = (prefix, count, more) => range(count).map((index) => word(`${prefix}${index}`, more));

/** Every headword that is offered beside the answer in 30 draws. */
function everOffered(answer, others) {
  const collection = [answer, ...others];
  const random = seededRandom(1);
  const options = range(30).flatMap(() => drawOptions(answer, collection, random));
  return [
    ...new Set(options.filter((option) => option !== answer).map(({ german }) => german)),
  ].sort();
}

describe("distractors", () => {
  const short = { type: "abbreviation" };
  const elsewhere = { specialtyId: "ent" };
  const verb = { wordClass: "verb" };

  it("come from the same specialty, type and word class", () => {
    const others = [
      words("Fern", 5, elsewhere),
      words("KZ", 5, short),
      words("tun", 5, verb),
      words("Nah", 4),
    ];
    expect(everOffered(word("Ileus"), others.flat())).toEqual(["Nah0", "Nah1", "Nah2", "Nah3"]);
  });

  it("come from another word class before another specialty", () => {
    const others = [words("Fern", 5, elsewhere), words("tun", 2, verb), words("Nah", 1)];
    expect(everOffered(word("Ileus"), others.flat())).toEqual(["Nah0", "tun0", "tun1"]);
  });

  it("come from any specialty if there are too few", () => {
    const others = [words("Fern", 2, elsewhere), words("KZ", 5, short), words("Nah", 1)];
    expect(everOffered(word("Ileus"), others.flat())).toEqual(["Fern0", "Fern1", "Nah0"]);
  });

  it("share an abbreviation's initial where they can", () => {
    const others = [...words("A", 9, short), ...words("H", 3, short)];
    expect(everOffered(word("HWI", short), others)).toEqual(["H0", "H1", "H2"]);
  });

  it.each([
    { german: "Apoplex" },
    { synonyms: ["Apoplex"] },
    { german: "Apoplexie" },
    { meaningDe: "Schlaganfall" },
    { otherMeanings: ["Schlaganfall"] },
    { en: "Stroke" },
    { la: "Apoplexia cerebri" },
  ])("of Apoplex never hold %j", (shared) => {
    const apoplex = word("Apoplex", {
      meaningDe: "Schlaganfall",
      synonyms: ["Apoplexie"],
      en: "stroke",
      la: "Apoplexia cerebri",
    });
    const others = [word("Insult", shared), ...words("Fern", 3, elsewhere)];
    expect(everOffered(apoplex, others)).toEqual(["Fern0", "Fern1", "Fern2"]);
  });

  it("never include a synonym that only a third term names as such", () => {
    const prolapse = word("Diskusprolaps", { synonyms: ["BSV", "NPP"] });
    const others = [prolapse, word("NPP", short), ...words("A", 3, short)];
    expect(everOffered(word("BSV", short), others)).toEqual(["A0", "A1", "A2"]);
  });

  it("never include an abbreviation whose other sense is right", () => {
    const infarction = { ...short, meaningDe: "Myokardinfarkt" };
    const valve = term("MI", "Mitralinsuffizienz", short);
    const others = [valve, word("MI", { ...infarction, ...elsewhere }), ...words("B", 3, short)];
    expect(everOffered(word("AMI", infarction), others)).toEqual(["B0", "B1", "B2"]);
  });
});

describe("the options for every term of the collection", () => {
  const random = seededRandom(2027);
  const questions = TERMS.map((answer) => ({
    answer,
    options: drawOptions(answer, TERMS, random),
  }));

  const pairsWhere = (isFaulty) =>
    questions.flatMap(({ answer, options }) =>
      options
        .filter((other) => other !== answer && isFaulty(answer, other))
        .map((other) => `${answer.id} meets ${other.id}`),
    );

  it.each(["german", "meaningDe"])(
    "read as four different texts in %s, the answer among them",
    (field) => {
      const faulty = questions.filter(
        ({ answer, options }) =>
          !options.includes(answer) || new Set(options.map((option) => option[field])).size !== 4,
      );
      expect(faulty).toEqual([]);
    },
  );

  it("hold no distractor that shares a headword, synonym, meaning, English or Latin form", () => {
    const { compare } = new Intl.Collator("de", { sensitivity: "accent", ignorePunctuation: true });
    const formsOf = ({ german, synonyms, meaningDe, otherMeanings, en, la }) =>
      [german, synonyms, meaningDe, otherMeanings, en, la].flat().filter(Boolean);
    const shareForm = (a, b) =>
      formsOf(a).some((own) => formsOf(b).some((form) => compare(own, form) === 0));
    expect(pairsWhere(shareForm)).toEqual([]);
  });

  // Grading a wrong answer is slow, so this second opinion covers the high-yield terms.
  it("hold no distractor that a written round would take as right, in either direction", () => {
    const grade = createAnswerGrader(TERMS);
    const isAlsoRight = (answer, { german, meaningDe }) =>
      grade(answer, "german", german).verdict === "right" ||
      grade(answer, "meaning", meaningDe).verdict === "right";
    expect(pairsWhere((answer, other) => answer.highYield && isAlsoRight(answer, other))).toEqual(
      [],
    );
  });

  it("are of the answer's specialty and type", () => {
    expect(pairsWhere((a, b) => a.specialtyId !== b.specialtyId || a.type !== b.type)).toEqual([]);
  });

  it("have the answer in each position equally often", () => {
    for (const position of range(4)) {
      const { length } = questions.filter(({ answer, options }) => options[position] === answer);
      // About four standard deviations, so that new terms do not tip it by chance.
      expect(Math.abs(length / questions.length - 0.25)).toBeLessThan(0.025);
    }
  });
});
