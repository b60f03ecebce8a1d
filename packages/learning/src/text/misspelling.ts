import { contrasts } from "./contrasts";
import { foldSound, foldSpelling, foldUmlautDigraphs } from "./fold";
import { areEasilyMixedUp } from "./keyboard";
import { soundOf } from "./reading";
import { isWithinSlips } from "./slips";

export type IsWord = (letters: string) => boolean;

const ENDING = /^(?:e|e?[ns])$/;
/** Mag is a fragment of Magen, while Schmerz is a form of Schmerzen. */
const SHORTEST_STEM = 6;
const SHORTEST_COMPOUND_PART = 4;
const LONGEST_SYLLABLE = 4;

function addsEnding(stem: string, word: string): boolean {
  return word.startsWith(stem) && ENDING.test(word.slice(stem.length));
}

/** How many letters the two have in common at their start, and then at their end. */
function sharedEnds(a: string, b: string): { head: number; tail: number } {
  const shorter = Math.min(a.length, b.length);
  let head = 0;
  let tail = 0;
  while (head < shorter && a[head] === b[head]) head++;
  while (head + tail < shorter && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  return { head, tail };
}

function differsBySlip(word: string, typed: string): boolean {
  return isWithinSlips(word, typed, 1);
}

function differsBySwap(word: string, typed: string): boolean {
  const sorted = (letters: string) => letters.split("").sort().join("");
  return differsBySlip(word, typed) && sorted(word) === sorted(typed);
}

/** A letter left out, added or swapped, or replaced by one that is easily mixed up with it. */
function differsByLikelySlip(word: string, typed: string): boolean {
  const { head, tail } = sharedEnds(word, typed);
  const isReplaced = word.length === typed.length && head + tail === word.length - 1;
  if (isReplaced) return areEasilyMixedUp(word.charAt(head), typed.charAt(head));
  return differsBySlip(word, typed);
}

/** Two changes side by side are no slips but another syllable: arbeitsfähig, arbeitsunfähig. */
function differsByScatteredSlips(word: string, typed: string): boolean {
  const { head, tail } = sharedEnds(word, typed);
  const stretch = Math.max(word.length, typed.length) - head - tail;
  return (
    stretch > LONGEST_SYLLABLE &&
    (isWithinSlips(word, typed, 2) || differsBySlip(foldSound(word), foldSound(typed)))
  );
}

/** The shorter a word, the likelier that a change makes another one: Injektion, Infektion. */
const FORGIVEN = [
  { minLength: 4, differs: differsBySwap, fold: (letters: string) => letters },
  { minLength: 5, differs: differsByLikelySlip, fold: (letters: string) => letters },
  { minLength: 5, differs: differsByLikelySlip, fold: foldUmlautDigraphs },
  { minLength: 8, differs: differsByLikelySlip, fold: foldSpelling },
  { minLength: 11, differs: differsBySlip, fold: foldSpelling },
  { minLength: 13, differs: differsByScatteredSlips, fold: foldSpelling },
];

function isClose(word: string, typed: string): boolean {
  return (
    soundOf(word) === soundOf(typed) ||
    FORGIVEN.some(
      ({ minLength, differs, fold }) =>
        word.length >= minLength && differs(fold(word), fold(typed)),
    )
  );
}

/** A word's start carries its sense: febril and afebril, Lunge and Zunge. */
function startsAlike(word: string, typed: string): boolean {
  return (
    word[0] === typed[0] || soundOf(word)[0] === soundOf(typed)[0] || differsBySwap(word, typed)
  );
}

/** Whether the word, or the first or last part of the compound, has become another real word. */
function spellsAnotherWord(word: string, typed: string, isWord: IsWord): boolean {
  const areTwoWords = (a: string, b: string) =>
    [a, b].every((part) => part.length >= SHORTEST_COMPOUND_PART && isWord(part)) &&
    !addsEnding(a, b) &&
    !addsEnding(b, a);
  const { head, tail } = sharedEnds(word, typed);
  for (let cut = SHORTEST_COMPOUND_PART; cut <= Math.max(head, tail); cut++) {
    if (cut <= head && areTwoWords(word.slice(cut), typed.slice(cut))) return true;
    if (cut <= tail && areTwoWords(word.slice(0, -cut), typed.slice(0, -cut))) return true;
  }
  return isWord(typed);
}

/**
 * Whether `typed` is still `word`: in another spelling, with another ending, written by ear or
 * with a slip. Both come with their letters folded.
 */
export function isSameWord(word: string, typed: string, isWord: IsWord): boolean {
  if (foldSpelling(word) === foldSpelling(typed)) return true;
  if (!startsAlike(word, typed)) return false;
  if (addsEnding(word, typed)) return true;
  if (addsEnding(typed, word) && typed.length >= SHORTEST_STEM) return true;
  return (
    isClose(word, typed) &&
    !contrasts(word, typed) &&
    !spellsAnotherWord(foldUmlautDigraphs(word), foldUmlautDigraphs(typed), isWord)
  );
}
