/** Arabic-Indic and Persian digits; both blocks keep a digit's value in their last four bits. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Soft hyphens, zero-width characters and direction marks, which travel with pasted text. */
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Typed or pasted text as its author meant it: ASCII digits, no invisible marks, trimmed. */
export function cleanTypedText(typed: string): string {
  return typed
    .replace(INVISIBLE_MARKS, "")
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
