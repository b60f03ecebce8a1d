import type { Wording } from "./acceptedWordings";
import { splitArticle } from "./articles";
import { foldLetters, foldTyped, joinWords } from "./fold";
import { isSameWord, type IsWord } from "./misspelling";
import { senseWordsOf } from "./reading";

const ABBREVIATIONS = /[a-z]*(?:[A-ZÄÖÜ][a-z]?){2,}/g;
/** What tells Hepatitis A from Hepatitis B, and Trisomie 18 from Trisomie 21. */
const LABEL = /^(?:.|\d+)$/;
const ADJECTIVE_ENDING = /e[mnrs]?$/;
const NOUN_OF_NOUN = /^(\w{4,}) (?:de[rs]|(?:von|in|an) de[rmn]|vo[nm]|im|am) (\w{3,})$/;

const numbersIn = (text: string) => text.match(/\d+/g)?.join();
const labelsIn = (words: string[]) => words.filter((word) => LABEL.test(word)).join();

/** Whether it is the wording itself, but for case, punctuation, a first article and umlaut keys. */
export function isSpelledRight(wording: string, typed: string): boolean {
  const [wanted, given] = [foldTyped(wording), foldTyped(typed)];
  const spells = (words: string, answer: string) => {
    const pattern = joinWords(words).replaceAll("\u0308", "[\u0308e]?").replaceAll("ß", "(?:ß|ss)");
    return new RegExp(`^${pattern}$`).test(joinWords(answer));
  };
  return (
    numbersIn(wanted) === numbersIn(given) &&
    (spells(wanted, given) ||
      spells(wanted, splitArticle(given).rest) ||
      spells(splitArticle(wanted).rest, given))
  );
}

/** Stricter: umlauts count, and so do the spaces of anything but an abbreviation. */
export function isSpelledExactly({ text, isAbbreviation }: Wording, typed: string): boolean {
  const [wanted, given] = [text, typed]
    .map((words) => splitArticle(foldTyped(words)).rest)
    .map((words) => (isAbbreviation ? joinWords(words) : words));
  return wanted === given;
}

/** "Entzündung der Leber" as Leberentzündung; any other wording as its words. */
function asCompound(text: string): string[] {
  return senseWordsOf(
    splitArticle(foldLetters(foldTyped(text))).rest.replace(NOUN_OF_NOUN, "$2$1"),
  );
}

function areSameWords(wanted: string[], given: string[], isWord: IsWord): boolean {
  if (labelsIn(wanted) !== labelsIn(given)) return false;
  if (wanted.length !== given.length) return isSameWord(wanted.join(""), given.join(""), isWord);
  return wanted.every((word, nth) => {
    const typed = given[nth] ?? "";
    const isDeclinedOtherwise =
      nth < wanted.length - 1 &&
      word.replace(ADJECTIVE_ENDING, "") === typed.replace(ADJECTIVE_ENDING, "");
    return isDeclinedOtherwise || isSameWord(word, typed, isWord);
  });
}

/** Whether it is the wording with slips of spelling or grammar that leave its sense alone. */
export function isNearMiss(wording: string, typed: string, isWord: IsWord): boolean {
  const abbreviations = wording.match(ABBREVIATIONS)?.flatMap(senseWordsOf) ?? [];
  return (
    abbreviations.every((letters) => senseWordsOf(typed).includes(letters)) &&
    [senseWordsOf, asCompound].some((read) => areSameWords(read(wording), read(typed), isWord))
  );
}
