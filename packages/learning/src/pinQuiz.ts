import type { AnatomyLabel, AnswerLanguage } from "@wortvisite/shared";
import { shuffled, type Random } from "./chance";
import { pickOptions } from "./options";
import { ROUND_LENGTH } from "./rounds";

export interface NamedLabel {
  label: AnatomyLabel;
  /** In the quiz's language. */
  name: string;
}

export interface PinQuestion {
  answer: NamedLabel;
  options: NamedLabel[];
}

function overlap({ label: a }: NamedLabel, { label: b }: NamedLabel): boolean {
  return a.partOf.includes(b.id) || b.partOf.includes(a.id);
}

const readAlike = (a: NamedLabel, b: NamedLabel) => a.name === b.name;

export function buildPinQuiz(
  labels: readonly AnatomyLabel[],
  language: AnswerLanguage,
  random: Random,
): PinQuestion[] {
  const named = labels.flatMap((label) => {
    const name = label[language];
    return name === null ? [] : { label, name };
  });
  return shuffled(named, random)
    .slice(0, ROUND_LENGTH)
    .map((answer) => {
      const elsewhere = named.filter((other) => !overlap(answer, other));
      return {
        answer,
        options: pickOptions(answer, shuffled(elsewhere, random), readAlike, random),
      };
    });
}
