import type { Term } from "@wortvisite/shared";
import { shuffled, type Random } from "./chance";
import { pickOptions } from "./options";

function wordingsOf(term: Term): string[] {
  const { german, synonyms = [], meaningDe, otherMeanings = [], en, la, ar } = term;
  return [german, ...synonyms, meaningDe, ...otherMeanings, en, ar, ...(la ? [la] : [])].map(
    (wording) => wording.toLowerCase().replace(/[\s.-]/g, ""),
  );
}

/** Terms that share any wording could both be right. */
function shareWording(a: Term, b: Term): boolean {
  const wordings = new Set(wordingsOf(a));
  return wordingsOf(b).some((wording) => wordings.has(wording));
}

const wordingIndexes = new WeakMap<readonly Term[], Map<string, Term[]>>();

/** The terms that hold each wording. It is built once for a collection. */
function indexByWording(collection: readonly Term[]): Map<string, Term[]> {
  let index = wordingIndexes.get(collection);
  if (!index) {
    index = new Map();
    for (const term of collection) {
      for (const wording of wordingsOf(term))
        index.set(wording, [...(index.get(wording) ?? []), term]);
    }
    wordingIndexes.set(collection, index);
  }
  return index;
}

/** A term's synonyms and other senses, and theirs: BSV and NPP are linked only by Diskusprolaps. */
function kinOf(term: Term, collection: readonly Term[]): Set<Term> {
  const index = indexByWording(collection);
  const sharersOf = (own: Term) => wordingsOf(own).flatMap((wording) => index.get(wording) ?? []);
  return new Set([...new Set(sharersOf(term))].flatMap(sharersOf));
}

const initialOf = (term: Term) => term.german.charAt(0).toLowerCase();

/** Higher for a distractor that neither its initial nor its grammar gives away. */
function likeness(answer: Term, other: Term): number {
  const sameInitial = answer.type === "abbreviation" && initialOf(answer) === initialOf(other);
  return 2 * Number(sameInitial) + Number(answer.wordClass === other.wordClass);
}

/** Lazy, because the first circle nearly always suffices. */
function* distractorsFor<T extends Term>(answer: T, collection: readonly T[], random: Random) {
  const kin = kinOf(answer, collection);
  const circles = [
    (other: T) => other.type === answer.type && other.specialtyId === answer.specialtyId,
    (other: T) => other.type === answer.type && other.specialtyId !== answer.specialtyId,
    (other: T) => other.type !== answer.type,
  ];
  for (const isInCircle of circles) {
    const circle = collection.filter((other) => isInCircle(other) && !kin.has(other));
    yield* shuffled(circle, random).sort((a, b) => likeness(answer, b) - likeness(answer, a));
  }
}

/** Four terms in random order, of which only `answer` is right, in either direction. */
export function drawOptions<T extends Term>(
  answer: T,
  collection: readonly T[],
  random: Random,
): T[] {
  return pickOptions(answer, distractorsFor(answer, collection, random), shareWording, random);
}
