import { describe, expect, it } from "vitest";
import idHistory from "../ids.json";
import { CONTENT_VERSION, SPECIALTIES } from "../src";
import { checkCollection, describeFault } from "../src/checks";
import { TERMS } from "../src/terms";

const countOf = (isCounted) => TERMS.filter(isCounted).length;

/** In teaching order. */
const GUIDE_SIZES = {
  general: 520,
  anatomy: 450,
  cardiology: 220,
  gastroenterology: 210,
  pulmonology: 140,
  surgery: 190,
  orthopedics: 200,
  neurology: 220,
  endocrinology: 120,
  urology: 160,
  oncology: 160,
  infectiology: 160,
  emergency: 130,
  pharmacology: 170,
  psychiatry: 120,
  diagnostics: 130,
  gynecology: 150,
  pediatrics: 80,
  dermatology: 120,
  ent: 100,
  ophthalmology: 90,
};

describe("the collection", () => {
  it("has no fault", () => {
    expect(checkCollection(TERMS, idHistory).map(describeFault)).toEqual([]);
  });

  it("holds at least 3,600 terms, with 350 abbreviations and 400 adjectives and verbs", () => {
    expect(TERMS.length).toBeGreaterThanOrEqual(3600);
    expect(countOf(({ type }) => type === "abbreviation")).toBeGreaterThanOrEqual(350);
    expect(
      countOf(
        ({ type, wordClass }) => type === "term" && ["adjective", "verb"].includes(wordClass),
      ),
    ).toBeGreaterThanOrEqual(400);
  });

  it("has 21 specialties in teaching order, none far below its guide size", () => {
    expect(SPECIALTIES.map(({ id, order }) => [order, id])).toEqual(
      Object.keys(GUIDE_SIZES).map((id, index) => [index + 1, id]),
    );
    for (const [id, size] of Object.entries(GUIDE_SIZES)) {
      expect(
        countOf(({ specialtyId }) => specialtyId === id),
        id,
      ).toBeGreaterThan(0.9 * size);
    }
  });

  it("flags 600 to 750 terms as high-yield", () => {
    const flagged = countOf(({ highYield }) => highYield);
    expect(flagged).toBeGreaterThanOrEqual(600);
    expect(flagged).toBeLessThanOrEqual(750);
  });

  it("has high-yield terms in every specialty, and lets learners soon reach the clinical ones", () => {
    const flaggedIn = (id) => countOf((term) => term.highYield && term.specialtyId === id);
    expect(SPECIALTIES.filter(({ id }) => flaggedIn(id) === 0)).toEqual([]);
    expect(flaggedIn("general")).toBeLessThanOrEqual(120);
    expect(flaggedIn("anatomy")).toBeLessThanOrEqual(60);
  });

  it("uses no example sentence twice", () => {
    const sentences = TERMS.flatMap(({ examples = {} }) => Object.values(examples));
    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) < index)).toEqual([]);
  });

  it("has no term from a later release than its own", () => {
    expect(TERMS.filter(({ contentVersion }) => contentVersion > CONTENT_VERSION)).toEqual([]);
  });
});

describe("checkCollection", () => {
  const GASTRITIS = {
    id: "gastritis",
    specialtyId: "gastroenterology",
    german: "Gastritis",
    type: "term",
    wordClass: "noun",
    article: "die",
    meaningDe: "Magenschleimhautentzündung",
    en: "gastritis",
    la: "Gastritis",
    ar: "التهاب المعدة",
    highYield: false,
    reviewedAt: null,
    contentVersion: 1,
  };

  /** The file, id and field of each fault in records that differ from a good one by `changes`. */
  function placesOfFaults(changes, history = {}) {
    const drafts = changes.map((change) => ({ ...GASTRITIS, ...change }));
    return checkCollection(drafts, { releasedIds: [], retiredIds: [], ...history }).map(
      ({ file, id, field }) => `${file} ${id} ${field}`,
    );
  }

  it.each([
    ["en", { en: undefined }],
    ["en", { en: "gastritis " }],
    ["la", { la: "" }],
    ["type", { type: "word" }],
    ["reviewedAt", { reviewedAt: "last spring" }],
    ["german", { german: "die Gastritis" }],
    ["article", { article: undefined }],
    ["article", { wordClass: "adjective" }],
    ["article", { article: "der" }],
    ["article", { german: "Gastroskopie", article: "das" }],
    ["article", { german: "Blutung", article: "der" }],
    ["article", { german: "Karzinom" }],
    ["article", { german: "Meteorismus" }],
    ["article", { german: "Varizen", article: "der", pluralOnly: true }],
    ["plural", { plural: "Gastritiden", pluralOnly: true }],
    ["meaningDe", { meaningDe: "leichte Gastritis" }],
    ["otherMeanings", { otherMeanings: ["Magenschleimhautentzündung"] }],
    ["synonyms", { synonyms: ["Gastritis"] }],
    ["synonyms", { synonyms: [] }],
    ["ar", { ar: "gastritis" }],
    ["ar", { ar: "اِلتهاب المعدة" }],
    ["examples", { highYield: true }],
    ["examples.report", { examples: { patient: "Ihr Magen ist entzündet." } }],
  ])("names the file, the id and %s for a record with %j", (field, change) => {
    expect(placesOfFaults([change])).toEqual([`terms/gastroenterology.json gastritis ${field}`]);
  });

  it("catches an id that is no slug, and an unknown specialty", () => {
    expect(placesOfFaults([{ id: "Ödem" }, { specialtyId: "astrology" }])).toEqual([
      "terms/gastroenterology.json Ödem id",
      "terms/astrology.json gastritis specialtyId",
    ]);
  });

  it("names a misspelled field", () => {
    const [fault] = checkCollection([{ ...GASTRITIS, synonym: ["Magenkatarrh"] }], idHistory);
    expect(describeFault(fault)).toMatch(/^terms\/gastroenterology.json: gastritis: .*"synonym"/);
  });

  it("accepts a noun that ends like a suffix only by chance", () => {
    expect(placesOfFaults([{ german: "Knie", article: "das" }])).toEqual([]);
  });

  it("catches an id or a headword that a second file repeats", () => {
    expect(placesOfFaults([{}, { specialtyId: "ent", german: "Otitis" }])).toEqual([
      "terms/ent.json gastritis id",
    ]);
    expect(placesOfFaults([{}, { specialtyId: "ent", id: "twin" }])).toEqual([
      "terms/ent.json twin german",
    ]);
  });

  it("accepts two senses of an abbreviation only in different specialties", () => {
    const infection = { type: "abbreviation", german: "HWI", meaningDe: "Harnwegsinfekt" };
    const infarction = { ...infection, id: "hwi", meaningDe: "Hinterwandinfarkt" };
    expect(placesOfFaults([infection, { ...infarction, specialtyId: "cardiology" }])).toEqual([]);
    expect(placesOfFaults([infection, infarction])).toEqual([
      "terms/gastroenterology.json hwi specialtyId",
    ]);
  });

  it("catches a released id that is gone without being retired", () => {
    expect(placesOfFaults([{}], { releasedIds: ["ileus"] })).toEqual(["ids.json ileus id"]);
    expect(placesOfFaults([{}], { releasedIds: ["ileus"], retiredIds: ["ileus"] })).toEqual([]);
  });

  it("catches a retired id that is used again", () => {
    expect(placesOfFaults([{}], { retiredIds: ["gastritis"] })).toEqual([
      "terms/gastroenterology.json gastritis id",
    ]);
  });
});
