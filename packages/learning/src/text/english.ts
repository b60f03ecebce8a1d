import { distance } from "fastest-levenshtein";
import { foldSpelling } from "./fold";
import { senseWordsOf } from "./reading";

/**
 * The share of letters that may differ. "edema" is still Ödem with two of five changed;
 * in a phrase, as much would let a translation pass: "Kernig sign" for Kernig-Zeichen.
 */
const MOST_CHANGED = { word: 0.4, phrase: 0.35 };

const englishWords = (text: string) => senseWordsOf(text.replace(/^to /i, ""));
const asAmerican = (words: string[]) => foldSpelling(words.join("").replace(/[ao]e/g, "e"));
const firstSound = (letters: string) => letters.charAt(0).replace(/[aiou]/, "e");

/** Whether `typed` is the English term, British or American, and that is the wording's cognate. */
export function isEnglishSpelling(wording: string, typed: string, english: string): boolean {
  const words = englishWords(english);
  const cognate = asAmerican(words);
  if (asAmerican(englishWords(typed)) !== cognate) return false;

  const german = foldSpelling(senseWordsOf(wording).join(""));
  const changed = distance(german, cognate) / Math.max(german.length, cognate.length);
  return (
    firstSound(german) === firstSound(cognate) &&
    changed <= MOST_CHANGED[words.length === 1 ? "word" : "phrase"]
  );
}
