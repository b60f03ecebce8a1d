import type { Rating, TermOutline } from "@wortvisite/shared";
import { schedule, type Random, type Schedule } from "../../src";

/** A linear congruential generator, so that a failing draw can be repeated. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export const range = (length: number) => Array.from({ length }, (_, index) => index);

/** A time on the device's wall clock, such as "2027-05-10 09:00". */
export const local = (time: string) => new Date(time.replace(" ", "T"));

export const instant = (time: string) => local(time).toISOString();

export const outlines = (count: number, changes: Partial<TermOutline> = {}, prefix = "term") =>
  range(count).map((index): TermOutline => ({
    id: `${prefix}-${index}`,
    specialtyId: "general",
    type: "term",
    highYield: false,
    ...changes,
  }));

/** A new term's card after these ratings, all given at one time. */
export function rated(termId: string, time: string, ...ratings: Rating[]): Schedule {
  return ratings.reduce((card, rating) => schedule(termId, card, rating, local(time)), undefined);
}

export const byTermId = (cards: Schedule[]) => new Map(cards.map((card) => [card.termId, card]));
