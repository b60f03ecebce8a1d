import { dropArticles, foldLetters, foldSound, foldSpelling, foldTyped, joinWords } from "./fold";

const NUMBER_WORDS = "null eins zwei drei vier funf sechs sieben acht neun zehn elf zwolf".split(
  " ",
);
const ROMAN_NUMERALS = ["", "i", "ii", "iii", "iv"];

/** Small words that learners add or leave out without changing the sense. */
const PARTICLES = /^zu |\b(?:sich|vo[nm]) /gm;

/** So that Typ 2, Typ II and Typ zwei are one. */
function spellOutNumbers(text: string): string {
  return text
    .replace(/[a-z](?=\d)|\d(?=[a-z])/g, "$& ")
    .replace(/\d+/g, (digits) => NUMBER_WORDS[Number(digits)] ?? digits)
    .replace(/\b(?:i{1,3}|iv)\b/g, (roman) => NUMBER_WORDS[ROMAN_NUMERALS.indexOf(roman)] ?? roman);
}

/** The words that carry the sense. Takes one line or many, with their punctuation folded. */
export function keepSenseWords(text: string): string {
  return spellOutNumbers(dropArticles(foldLetters(text)).replace(PARTICLES, ""));
}

export function senseWordsOf(text: string): string[] {
  return keepSenseWords(foldTyped(text)).split(" ");
}

export function lettersOf(text: string): string {
  return joinWords(foldLetters(foldTyped(text)));
}

export function soundOf(words: string): string {
  return foldSound(foldSpelling(joinWords(words)));
}
