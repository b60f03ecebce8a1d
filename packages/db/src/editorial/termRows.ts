import { isDeepStrictEqual } from "node:util";
import type { Term } from "@wortvisite/shared";
import type { terms } from "../schema/editorial";

export type TermRow = typeof terms.$inferSelect;

export const byId = <T extends { id: string }>(records: readonly T[]) =>
  new Map(records.map((record) => [record.id, record]));

export function differingFields(one: TermRow, other: TermRow): (keyof TermRow)[] {
  const fields = Object.keys(one) as (keyof TermRow)[];
  return fields.filter((field) => !isDeepStrictEqual(one[field], other[field]));
}

/** Numbers each specialty's terms from 1, in the order given. */
export function toRows(collection: Term[]): TermRow[] {
  const lastPositions = new Map<string, number>();
  return collection.map(({ examples, contentVersion, ...term }) => {
    const position = (lastPositions.get(term.specialtyId) ?? 0) + 1;
    lastPositions.set(term.specialtyId, position);
    return {
      ...term,
      article: term.article ?? null,
      plural: term.plural ?? null,
      pluralOnly: term.pluralOnly ?? false,
      otherMeanings: term.otherMeanings ?? null,
      synonyms: term.synonyms ?? null,
      examplePatient: examples?.patient ?? null,
      exampleReport: examples?.report ?? null,
      position,
      retired: false,
    };
  });
}

/** A row holds whatever a reviewer typed, so the result has yet to pass the checks. */
export function toTerm(row: TermRow, contentVersion: number): Term {
  const { examplePatient: patient, exampleReport: report, position, retired, ...term } = row;
  return {
    ...term,
    article: term.article ?? undefined,
    plural: term.plural ?? undefined,
    pluralOnly: term.pluralOnly || undefined,
    otherMeanings: term.otherMeanings ?? undefined,
    synonyms: term.synonyms ?? undefined,
    examples: patient || report ? { patient: patient ?? "", report: report ?? "" } : undefined,
    contentVersion,
  };
}

/** The column in which a reviewer finds a field: "examples.patient" is in example_patient. */
export function columnOf(field: string): string {
  return field.replace("examples.", "example_").replace(/[A-Z]/g, "_$&").toLowerCase();
}
