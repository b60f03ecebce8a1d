import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createTermSearch, MAX_TYPED_LENGTH } from "../../src/text";
import { SAMPLE } from "./fixtures";

const search = createTermSearch(SAMPLE);
const headwords = (query: string) => search(query).map(({ german }) => german);

describe("the dictionary search", () => {
  it.each([
    ["Ösophagus", ["osophagus", "oesophagus", "ÖSOFAGUS", "O\u0308sophagus", "esophagus"]],
    ["Ösophagus", ["der Ösophagus", "Speise Röhre", "speise-roehre", "\u200fSpeiseröhre\u200e\n"]],
    ["Cholezystitis", ["cholecystitis", "Kholekystitis", "Cholezystitiden"]],
    ["Cholezystitis", ["Gallen blasen entzündung", "Gallenblase Entzündung", "entz galle"]],
    ["Pes", ["Fuss", "FUẞ"]],
    ["Pyrexie", ["febris", "حمي", "الحُمّى"]],
    ["Hypertonie", ["Hypertonus", "blutdruck"]],
    ["Typ-2-Diabetes", ["typ ٢ diabetes", "Diabetes Typ 2", "النمط ۲"]],
    ["Cholezystitis", ["اِلْتِهَاب المَرَارَة", "إلتهاب المراره", "الالتهاب مرارة", "التهـــاب"]],
    ["Vesica biliaris", ["مرارة", "the gall bladder"]],
    ["Dolor", ["الم", "الألم"]],
    ["Anämie", ["دم"]],
    ["i. v.", ["iv", "i.v.", "I V"]],
    ["EKG", ["e.k.g.", "das EKG"]],
    ["ÖGD", ["ogd", "oegd"]],
  ])("puts %s first for %j", (german, queries) => {
    for (const query of queries) expect(headwords(query)[0], query).toBe(german);
  });

  it.each([
    ["Cholezystitsi", "Cholezystitis"],
    ["holezystitus", "Cholezystitis"],
    ["Galenblasnentzündng", "Cholezystitis"],
    ["Speisrö", "Ösophagus"],
    ["Lebr", "Hepar"],
    ["Vlutarmut", "Anämie"],
    ["التهاب المرلرة", "Cholezystitis"],
  ])("forgives the typo in %s", (query, german) => {
    expect(headwords(query)[0]).toBe(german);
  });

  it("ranks an exact match, then a beginning, then a later word", () => {
    expect(headwords("Gallenblase")).toEqual([
      "Vesica biliaris",
      "Cholezystitis",
      "Cholezystektomie",
    ]);
  });

  it.each(["entzündung", "entzuendung", "entzündng"])("finds %s inside compounds", (query) => {
    expect(headwords(query).sort()).toEqual([
      "Cholezystitis",
      "Hepatitis",
      "Prostatitis",
      "Zystitis",
    ]);
  });

  it.each([
    ["Ösophagus", "Ösophagus"],
    ["oesophagus", "Ösophagus"],
    ["Entzündung der Gallenblase", "Cholezystitis"],
    ["التهاب المرارة", "Cholezystitis"],
  ])("keeps its term in sight at every key of %s", (query, german) => {
    for (let keys = 1; keys <= query.length; keys++) {
      expect(headwords(query.slice(0, keys)), query.slice(0, keys)).toContain(german);
    }
  });

  it("does not respell abbreviations", () => {
    expect(headwords("EZ")).toEqual(["EZ"]);
    expect(headwords("ek")).toEqual(["EK", "EKG"]);
  });

  it("lists every sense of an abbreviation, the one in the typed case first", () => {
    expect(headwords("hwi")).toEqual(["HWI", "HWI"]);
    expect(headwords("z. N.")).toEqual(["z. N.", "Z. n."]);
  });

  it("offers no look-alikes for a word that is spelled right", () => {
    expect(headwords("Ileum")).toEqual(["Ileum"]);
  });

  it.each(["", "  ", "\u200f", ".*", "\u0308", "xqxqxq"])("finds nothing for %j", (query) => {
    expect(search(query)).toEqual([]);
  });

  it("refuses over-long input", () => {
    expect(search("Ileum".padEnd(MAX_TYPED_LENGTH + 1))).toEqual([]);
  });

  it("finds nothing in an empty collection", () => {
    expect(createTermSearch([])("Ileum")).toEqual([]);
  });

  it("answers any text with the given records, each at most once", () => {
    const text = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.stringMatching(/^[aeinrdhpال \u0308]*$/),
    );
    const property = fc.property(text, (query) => {
      const found = search(query);
      expect(SAMPLE.filter((term) => found.includes(term))).toHaveLength(found.length);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
