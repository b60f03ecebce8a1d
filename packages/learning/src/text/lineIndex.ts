import { joinWords } from "./fold";
import { readsAs } from "./slips";

/** Where in its line a needle lies, best first. */
const PLACES = ["whole", "lineStart", "wordStart", "inside"] as const;

type Hits<Item> = Record<(typeof PLACES)[number], Item[]>;

export interface LineIndex<Item> {
  find: (needle: string) => Hits<Item>;
  findWithSlips: (needle: string, slips: number) => Hits<Item>;
  findInAnyOrder: (words: string[]) => Hits<Item>;
}

/** Anything shorter lies inside too many words by chance. */
const SHORTEST_INSIDE = 3;
const SHORTEST_INSIDE_WITH_SLIP = 7;

const noHits = <Item>(): Hits<Item> => ({ whole: [], lineStart: [], wordStart: [], inside: [] });

/** Best place first; within a place, in the order of the arguments. */
export function rankHits<Item>(...hits: Hits<Item>[]): Item[] {
  return ([] as Item[]).concat(...PLACES.flatMap((place) => hits.map((some) => some[place])));
}

/**
 * Pieces of which at least one survives the slips. A letter lies between them, so that a swap
 * cannot break two. A needle too short for that is trusted to start its line correctly.
 */
function piecesOf(needle: string, slips: number): { piece: string; offset: number }[] {
  const stride = (needle.length + 1) / (slips + 1);
  if (stride < 3) return [{ piece: `\n${needle.charAt(0)}`, offset: -1 }];
  return Array.from({ length: slips + 1 }, (_, nth) => {
    const offset = Math.floor(nth * stride);
    return { piece: needle.slice(offset, Math.floor((nth + 1) * stride) - 1), offset };
  });
}

/**
 * Searches folded lines, one for each item, whatever their spaces. They stay one string for the
 * engine's own `indexOf` to scan: unlike an index of words, that finds parts of compounds and is
 * quick to set up.
 */
export function createLineIndex<Item>(items: Item[], foldedLines: string): LineIndex<Item> {
  const text = `\n${joinWords(foldedLines)}\n`;
  const lineAt = new Uint32Array(text.length);
  const startsWord = new Uint8Array(text.length);

  for (let line = 0, start = 1; start < text.length; line++) {
    const next = text.indexOf("\n", start) + 1;
    lineAt.fill(line, start, next);
    startsWord[start] = 1;
    start = next;
  }
  let spacesBefore = 0;
  forEachOccurrence(foldedLines, " ", (at) => {
    startsWord[at + 1 - spacesBefore++] = 1;
  });

  function record(hits: Hits<Item>, start: number, endsLine: boolean): void {
    const item = items[lineAt[start] ?? 0] as Item;
    if (text[start - 1] === "\n") hits[endsLine ? "whole" : "lineStart"].push(item);
    else hits[startsWord[start] ? "wordStart" : "inside"].push(item);
  }

  function find(needle: string): Hits<Item> {
    const hits = noHits<Item>();
    const anchor = needle.length === 1 ? "\n" : "";
    forEachOccurrence(text, anchor + needle, (at) => {
      const start = at + anchor.length;
      if (needle.length < SHORTEST_INSIDE && !startsWord[start]) return;
      record(hits, start, text[start + needle.length] === "\n");
    });
    return hits;
  }

  function findWithSlips(needle: string, slips: number): Hits<Item> {
    const starts = new Set<number>();
    const mayLieInside = slips === 1 && needle.length >= SHORTEST_INSIDE_WITH_SLIP;
    for (const { piece, offset } of piecesOf(needle, slips)) {
      forEachOccurrence(text, piece, (at) => {
        for (let start = Math.max(1, at - offset - slips); start <= at - offset + slips; start++) {
          const mayStart = mayLieInside || startsWord[start];
          if (mayStart && readsAs(text, start, needle, slips)) starts.add(start);
        }
      });
    }
    const hits = noHits<Item>();
    const wholeLine = `${needle}\n`;
    for (const start of [...starts].sort((a, b) => a - b)) {
      record(hits, start, readsAs(text, start, wholeLine, slips));
    }
    return hits;
  }

  function findInAnyOrder(words: string[]): Hits<Item> {
    const hits = noHits<Item>();
    const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
    if (words.length < 2 || longest.length < SHORTEST_INSIDE) return hits;
    forEachOccurrence(text, longest, (at) => {
      const line = text.slice(text.lastIndexOf("\n", at), text.indexOf("\n", at));
      if (words.every((word) => line.includes(word))) record(hits, at, false);
    });
    return hits;
  }

  return { find, findWithSlips, findInAnyOrder };
}

function forEachOccurrence(text: string, needle: string, visit: (at: number) => void): void {
  for (let at = text.indexOf(needle); at !== -1; at = text.indexOf(needle, at + 1)) visit(at);
}
