const END = "\n";

/**
 * Whether `text` reads as `typed` from `start` on, but for so many slips: a letter added, left out,
 * replaced, or swapped with its neighbour. No slip touches a line break.
 */
export function readsAs(text: string, start: number, typed: string, slips: number): boolean {
  return readsOn(text, start, typed, 0, slips);
}

export function isWithinSlips(word: string, typed: string, slips: number): boolean {
  return readsAs(word + END, 0, typed + END, slips);
}

function readsOn(text: string, at: number, typed: string, key: number, slips: number): boolean {
  while (key < typed.length && typed.charCodeAt(key) === text.charCodeAt(at)) {
    key++;
    at++;
  }
  if (key === typed.length) return true;
  if (slips === 0) return false;

  const textGoesOn = text[at] !== END;
  const typingGoesOn = typed[key] !== END;
  if (textGoesOn && readsOn(text, at + 1, typed, key, slips - 1)) return true;
  if (typingGoesOn && readsOn(text, at, typed, key + 1, slips - 1)) return true;
  if (!textGoesOn || !typingGoesOn) return false;
  const step = typed[key] === text[at + 1] && typed[key + 1] === text[at] ? 2 : 1;
  return readsOn(text, at + step, typed, key + step, slips - 1);
}
