import type { Article, Term } from "@wortvisite/shared";
import { articleByEnding } from "./articles";
import { groupBy } from "./groupBy";

/** What the learner is to type: the everyday meaning or expansion, or the headword. */
export type AnswerSide = "meaning" | "german";

export interface Wording {
  text: string;
  term: Term;
  /** In an abbreviation every letter counts: EZ is not EK. */
  isAbbreviation?: boolean;
}

export function mainWording(term: Term, side: AnswerSide): string {
  return side === "meaning" ? term.meaningDe : term.german;
}

export function questionFor(term: Term, side: AnswerSide): string {
  return side === "meaning" ? term.german : term.meaningDe;
}

export function wordingsOf(term: Term, side: AnswerSide): Wording[] {
  const others = side === "meaning" ? term.otherMeanings : [...(term.synonyms ?? []), term.plural];
  const isAbbreviation = side === "german" && term.type === "abbreviation";
  return [mainWording(term, side), ...(others ?? [])]
    .filter((text) => text !== undefined)
    .map((text) => ({ text, term, isAbbreviation }));
}

/** Gives a term's own wordings, then those of every record that asks the very same question. */
export function createAnswerKey(
  terms: readonly Term[],
): (term: Term, side: AnswerSide) => Wording[] {
  const byQuestion = {
    meaning: groupBy(terms, (term) => questionFor(term, "meaning")),
    german: groupBy(terms, (term) => questionFor(term, "german")),
  };
  return (term, side) => {
    const asking = byQuestion[side].get(questionFor(term, side)) ?? [];
    const twins = asking.filter(({ id }) => id !== term.id);
    return [term, ...twins].flatMap((record) => wordingsOf(record, side));
  };
}

export function articleOf({ text, term }: Wording): Article | undefined {
  if (text === term.german) return term.article;
  return text === term.plural ? "die" : articleByEnding(text);
}
