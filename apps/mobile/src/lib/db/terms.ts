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
  // One JSON text crosses from SQLite several times faster than thousands of rows.
  const [all] = await db
    .select({
      records: sql<string | null>`group_concat(${terms.record} order by ${terms.position})`,
    })
    .from(terms)
    .where(and(isCurrentTerm, condition));
  return JSON.parse(`[${all?.records ?? ""}]`) as StoredTerm[];
}

export function readCollection(db: Queries): Promise<StoredTerm[]> {
  return readRecords(db);
}

/** Removed terms are left out. */
export function readTerms(db: Queries, ids: readonly string[]): Promise<StoredTerm[]> {
  return readRecords(db, isAmong(terms.id, ids));
}
