import { termSchema, type Term } from "@wortvisite/shared";
import { TERM_RULES } from "./termRules";

/** A record that has not met the schema yet. */
export type TermDraft = Pick<Term, "id" | "specialtyId">;

export interface Fault {
  file: string;
  id: string;
  field: string;
  message: string;
}

export interface IdHistory {
  /** Every id that any release has held. */
  releasedIds: readonly string[];
  retiredIds: readonly string[];
}

export function describeFault({ file, id, field, message }: Fault): string {
  return `${file}: ${id}: ${field}: ${message}`;
}

function faultIn(term: TermDraft, field: string, message: string): Fault {
  return { file: `terms/${term.specialtyId}.json`, id: term.id, field, message };
}

function findRepeats(terms: Term[], field: keyof Term, keyOf: (term: Term) => string): Fault[] {
  const firstByKey = new Map<string, Term>();
  return terms.flatMap((term) => {
    const first = firstByKey.get(keyOf(term));
    if (first) return faultIn(term, field, `repeats ${first.id} in ${first.specialtyId}`);
    firstByKey.set(keyOf(term), term);
    return [];
  });
}

/** An abbreviation may stand once for each of its senses. */
function headwordKey(term: Term): string {
  const sense = term.type === "abbreviation" ? term.meaningDe : "";
  return `${term.german}|${sense}`.toLowerCase();
}

function findBrokenIds(drafts: readonly TermDraft[], history: IdHistory): Fault[] {
  const present = new Set(drafts.map(({ id }) => id));
  const retired = new Set(history.retiredIds);
  const lost = history.releasedIds
    .filter((id) => !present.has(id) && !retired.has(id))
    .map((id) => ({ file: "ids.json", id, field: "id", message: "is gone but not retired" }));
  const reused = drafts
    .filter(({ id }) => retired.has(id))
    .map((draft) => faultIn(draft, "id", "belongs to a retired term"));
  return [...lost, ...reused];
}

/** Everything that keeps a collection from being released. */
export function checkCollection(drafts: readonly TermDraft[], history: IdHistory): Fault[] {
  const faults: Fault[] = [];
  const terms: Term[] = [];
  for (const draft of drafts) {
    const { data: term, error } = termSchema.safeParse(draft);
    if (error) {
      faults.push(
        ...error.issues.map(({ path, message }) => faultIn(draft, path.join("."), message)),
      );
      continue;
    }
    terms.push(term);
    const broken = TERM_RULES.filter((rule) => !rule.holds(term));
    faults.push(...broken.map(({ field, message }) => faultIn(term, field, message)));
  }
  return [
    ...faults,
    ...findRepeats(terms, "id", (term) => term.id),
    ...findRepeats(terms, "german", headwordKey),
    // A card tells two senses apart by their specialty.
    ...findRepeats(terms, "specialtyId", (term) => `${term.german}|${term.specialtyId}`),
    ...findBrokenIds(drafts, history),
  ];
}
