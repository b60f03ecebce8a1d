import { layOutPins } from "@wortvisite/learning";
import { ANSWER_LANGUAGES } from "@wortvisite/shared";
import type { AnatomyLabel, Term } from "@wortvisite/shared";
import { distance } from "../../plates/kit/points";
import type { Survey } from "./survey";

/** A plate's width on a 360 px phone. */
export const PHONE_PLATE_WIDTH = 328;
const LABEL_COUNT = { least: 12, most: 22 };
const QUIZ_OPTIONS = 4;
const LEAST_DOT_GAP = 14;

type Findings = Pick<Survey, "system" | "labels" | "unseen">;

const pairsOf = <T>(items: readonly T[]) =>
  items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second] as const));

function wrongCounts({ labels }: Findings): string[] {
  const { least, most } = LABEL_COUNT;
  const faults = [];
  if (labels.length < least || labels.length > most) {
    faults.push(`${labels.length} labels, but a plate has ${least} to ${most}`);
  }
  if (labels.filter(({ la }) => la !== null).length < QUIZ_OPTIONS) {
    faults.push(`a Latin quiz needs ${QUIZ_OPTIONS} labels with Latin`);
  }
  return faults;
}

const sameName = (a: string | null | undefined, b: string | null) =>
  b !== null && a?.toLowerCase() === b.toLowerCase();

const repeatedNames = ({ labels }: Findings) =>
  pairsOf(labels).flatMap(([a, b]) =>
    ANSWER_LANGUAGES.filter((language) => sameName(a[language], b[language])).map(
      (language) => `${a.id} and ${b.id} share their name in "${language}"`,
    ),
  );

const crowdedDots = ({ labels, system }: Findings) =>
  pairsOf(layOutPins(labels, system.aspectRatio, PHONE_PLATE_WIDTH).pins)
    .filter(([a, b]) => distance(a.dot, b.dot) < LEAST_DOT_GAP)
    .map(
      ([a, b]) => `${a.label.id} and ${b.label.id} are under ${LEAST_DOT_GAP} px apart on a phone`,
    );

const unknownWholes = ({ labels }: Findings) =>
  labels.flatMap(({ id, partOf }) =>
    partOf
      .filter((whole) => whole === id || !labels.some((other) => other.id === whole))
      .map((whole) => `${id} is part of ${whole}, which is no other label of the plate`),
  );

const wordingsOf = ({ german, meaningDe, plural, synonyms = [], otherMeanings = [] }: Term) =>
  [german, meaningDe, plural ?? [], synonyms, otherMeanings].flat();

/** An abbreviation may stand for the Latin name (VCI), and then says nothing of the German one. */
const abbreviatesLatin = ({ type, meaningDe, la }: Term) =>
  type === "abbreviation" && sameName(meaningDe, la);

const agrees = (label: AnatomyLabel, term: Term) =>
  term.en === label.en &&
  term.ar === label.ar &&
  (abbreviatesLatin(term) || wordingsOf(term).some((wording) => sameName(wording, label.de)));

const disagreements = ({ labels }: Findings, terms: readonly Term[]) =>
  labels.flatMap((label) => {
    const namesakes = terms.filter((term) => sameName(term.la, label.la));
    if (namesakes.some((term) => agrees(label, term))) return [];
    return namesakes.map((term) => {
      const expected = `de "${wordingsOf(term).join('" or "')}", en "${term.en}", ar "${term.ar}"`;
      return `${label.id} disagrees with the term ${term.id}: ${expected}`;
    });
  });

/** Everything that keeps a plate from shipping, as sentences. */
export const faultsOf = (findings: Findings, terms: readonly Term[]): string[] => [
  ...findings.unseen.map((name) => `${name} is not visible, or not at its "near" point`),
  ...wrongCounts(findings),
  ...repeatedNames(findings),
  ...crowdedDots(findings),
  ...unknownWholes(findings),
  ...disagreements(findings, terms),
];
