import type { Term, TermOutline, TestAnswer } from "@wortvisite/shared";
import { shuffled, type Random } from "./chance";
import { OPTION_COUNT } from "./options";

export const ROUND_LENGTH = 10;
export const MIN_POOL_SIZE = OPTION_COUNT;
export const WRITTEN_ROUND_MINUTES = 5;

export interface Question<T extends Term = Term> {
  term: T;
  /** What the learner is to pick or type. The other side is shown. */
  asked: "meaning" | "german";
}

export function wordingOf({ term, asked }: Question): string {
  return asked === "german" ? term.german : term.meaningDe;
}

/** Ten terms. A small pool is dealt again, never with the same term twice in a row. */
export function drawRoundTerms<T>(pool: readonly T[], random: Random): T[] {
  if (pool.length < MIN_POOL_SIZE) throw new RangeError(`A round needs ${MIN_POOL_SIZE} terms`);
  const drawn: T[] = [];
  while (drawn.length < ROUND_LENGTH) {
    const deal = shuffled(pool, random);
    if (deal[0] === drawn.at(-1)) deal.reverse();
    drawn.push(...deal.slice(0, ROUND_LENGTH - drawn.length));
  }
  return drawn;
}

export function drawDirection<T extends Term>(term: T, random: Random): Question<T> {
  return { term, asked: random() < 0.5 ? "meaning" : "german" };
}

/** The exam has abbreviations written out, never shortened. */
export function drawWrittenDirection<T extends Term>(term: T, random: Random): Question<T> {
  return term.type === "abbreviation" ? { term, asked: "meaning" } : drawDirection(term, random);
}

export function scoreOf(answers: readonly { correct: boolean }[]): number {
  return answers.filter(({ correct }) => correct).length;
}

export function missedTermIds(answers: readonly TestAnswer[]): string[] {
  return [...new Set(answers.filter(({ correct }) => !correct).map(({ termId }) => termId))];
}

export interface SpecialtyScore {
  specialtyId: string;
  score: number;
  total: number;
}

/** The weakest specialty comes first. */
export function scoreBySpecialty(
  answers: readonly TestAnswer[],
  terms: readonly TermOutline[],
): SpecialtyScore[] {
  const specialtyIds = new Map(terms.map(({ id, specialtyId }) => [id, specialtyId]));
  return [...new Set(specialtyIds.values())]
    .map((specialtyId) => {
      const own = answers.filter(({ termId }) => specialtyIds.get(termId) === specialtyId);
      return { specialtyId, score: scoreOf(own), total: own.length };
    })
    .filter(({ total }) => total > 0)
    .sort((a, b) => a.score / a.total - b.score / b.total);
}
