import type { Term } from "@wortvisite/shared";
import { articleBySuffix } from "./gender";
import { SPECIALTIES } from "./specialties";

interface TermRule {
  field: keyof Term;
  message: string;
  holds: (term: Term) => boolean;
}

const ARABIC_LETTER = /[\u0621-\u064a]/;
const ARABIC_VOWEL_MARK = /[\u064b-\u0652]/;

const asWords = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, " ")
    .trim()} `;
const meaningsOf = (term: Term) => [term.meaningDe, ...(term.otherMeanings ?? [])];
const namesOf = (term: Term) => [term.german, ...(term.synonyms ?? [])];
const areDistinct = (texts: string[]) => new Set(texts).size === texts.length;

function articleFitsSuffix(term: Term): boolean {
  if (term.pluralOnly) return term.article === "die";
  if (term.type === "abbreviation" || term.article === undefined) return true;
  return term.article === (articleBySuffix(term.german) ?? term.article);
}

/** What must hold for each term beyond its schema. */
export const TERM_RULES: TermRule[] = [
  {
    field: "specialtyId",
    message: "is not one of the specialties",
    holds: (term) => SPECIALTIES.some(({ id }) => id === term.specialtyId),
  },
  {
    field: "german",
    message: "must not start with an article",
    holds: (term) => !/^(der|die|das) /i.test(term.german),
  },
  {
    field: "article",
    message: "belongs on every noun and on nothing else",
    holds: (term) => (term.wordClass === "noun") === (term.article !== undefined),
  },
  { field: "article", message: "does not agree with the noun's ending", holds: articleFitsSuffix },
  {
    field: "plural",
    message: "belongs only on a noun that has a singular",
    holds: (term) => term.plural === undefined || (term.wordClass === "noun" && !term.pluralOnly),
  },
  {
    field: "meaningDe",
    message: "repeats the headword",
    holds: (term) => !asWords(term.meaningDe).includes(asWords(term.german)),
  },
  {
    field: "otherMeanings",
    message: "repeats the headword or a meaning",
    holds: (term) => !term.otherMeanings || areDistinct([term.german, ...meaningsOf(term)]),
  },
  {
    field: "synonyms",
    message: "repeats the headword, the meaning or a synonym",
    holds: (term) => !term.synonyms || areDistinct([term.meaningDe, ...namesOf(term)]),
  },
  {
    field: "ar",
    message: "must be Arabic script without vowel marks",
    holds: (term) => ARABIC_LETTER.test(term.ar) && !ARABIC_VOWEL_MARK.test(term.ar),
  },
  {
    field: "examples",
    message: "are needed for a high-yield term",
    holds: (term) => !term.highYield || term.examples !== undefined,
  },
];
