import type { TermOutline } from "@wortvisite/shared";
import { and, isNotNull, sql, type SQL } from "drizzle-orm";
import { isAmong, selectMany } from "./bulk";
import type { Queries } from "./database";
import { terms, type StoredTerm } from "./schema";

export const isCurrentTerm = isNotNull(terms.position);

/** In teaching order. */
export async function readOutlines(db: Queries): Promise<TermOutline[]> {
  const { position, id, specialtyId, type, highYield } = terms;
  const columns = { position, id, specialtyId, type, highYield };
  const outlines = await selectMany(db, columns, sql`${terms} where ${isCurrentTerm}`);
  return outlines.sort((a, b) => Number(a.position) - Number(b.position));
}

async function readRecords(db: Queries, condition?: SQL): Promise<StoredTerm[]> {
  const rows = await db
    .select({ record: terms.record })
    .from(terms)
    .where(and(isCurrentTerm, condition))
    .orderBy(terms.position);
  return rows.map(({ record }) => record);
}

export function readCollection(db: Queries): Promise<StoredTerm[]> {
  return readRecords(db);
}

/** Removed terms are left out. */
export function readTerms(db: Queries, ids: readonly string[]): Promise<StoredTerm[]> {
  return readRecords(db, isAmong(terms.id, ids));
}
