import { cleanTypedText, type Term } from "@wortvisite/shared";
import {
  dropArticles,
  foldLetters,
  foldPunctuation,
  foldSpelling,
  foldTyped,
  foldUmlautDigraphs,
  joinWords,
  MAX_TYPED_LENGTH,
} from "./fold";
import { createLineIndex, rankHits, type LineIndex } from "./lineIndex";

/** Among equally good matches, the earlier field wins, and then the earlier term. */
const FIELDS = [
  "german",
  "meaningDe",
  "synonyms",
  "otherMeanings",
  "plural",
  "en",
  "la",
  "ar",
] as const;
const NAME_FIELDS = new Set<keyof Term>(["german", "synonyms", "plural"]);

/** So few letters may be an abbreviation, and are taken as they are spelled. */
const FEW_LETTERS = /^[a-z]{1,3}$/;
const SHORTEST_WITH_ONE_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 12;

interface Entry<T> {
  term: T;
  wording: string;
}

function listEntries<T extends Term>(terms: readonly T[]) {
  const abbreviated: Entry<T>[] = [];
  const spelledOut: Entry<T>[] = [];
  for (const field of FIELDS) {
    const isName = NAME_FIELDS.has(field);
    terms.forEach((term) => {
      const entries = isName && term.type === "abbreviation" ? abbreviated : spelledOut;
      const value = term[field];
      if (typeof value === "string") entries.push({ term, wording: value });
      else value?.forEach((wording) => entries.push({ term, wording }));
    });
  }
  return { abbreviated, spelledOut };
}

function foldEntries(entries: Entry<Term>[]): string {
  return foldLetters(foldPunctuation(entries.map(({ wording }) => wording).join("\n")));
}

function findTypos<Item>(index: LineIndex<Item>, needle: string): Item[] {
  if (needle.length < SHORTEST_WITH_ONE_TYPO) return [];
  const found = rankHits(index.findWithSlips(needle, 1));
  if (found.length > 0 || needle.length < SHORTEST_WITH_TWO_TYPOS) return found;
  return rankHits(index.findWithSlips(needle, 2));
}

/**
 * Finds terms by any wording, best first: exact matches, beginnings, later words, parts of
 * compounds, the words in another order and, when no wording starts with the query, typos.
 */
export function createTermSearch<T extends Term>(terms: readonly T[]): (query: string) => T[] {
  const { abbreviated, spelledOut } = listEntries(terms);
  const lines = foldEntries(spelledOut);
  const abbreviations = createLineIndex(abbreviated, foldEntries(abbreviated));
  const asWritten = createLineIndex(spelledOut, lines);
  const inAnySpelling = createLineIndex(spelledOut, foldSpelling(lines));

  return (query) => {
    if (query.length > MAX_TYPED_LENGTH) return [];
    const written = foldLetters(foldTyped(query));
    if (written === "") return [];
    const bare = joinWords(dropArticles(written));
    const needles = [...new Set([joinWords(written), bare])];
    const withUmlauts = foldUmlautDigraphs(bare);
    const respelled = foldSpelling(written);

    const hits = [...needles.map(abbreviations.find), ...needles.map(asWritten.find)];
    if (!FEW_LETTERS.test(bare)) {
      hits.push(abbreviations.find(withUmlauts), inAnySpelling.find(joinWords(respelled)));
    }
    // Half-typed, "oesop" is no beginning of the respelled "osofagus".
    if (withUmlauts !== bare) hits.push(asWritten.find(withUmlauts));

    const verbatim = cleanTypedText(query);
    const startsWording = hits.some(({ whole, lineStart }) => whole.length + lineStart.length > 0);
    const found = hits
      .flatMap(({ whole }) => whole.filter(({ wording }) => wording === verbatim))
      .concat(
        rankHits(...hits),
        rankHits(inAnySpelling.findInAnyOrder(respelled.split(" "))),
        startsWording ? [] : findTypos(inAnySpelling, joinWords(respelled)),
      );
    return [...new Set(found.map(({ term }) => term))];
  };
}
