import { hash } from "node:crypto";
import { SPECIALTIES } from "@wortvisite/content";
import type { Collection } from "@wortvisite/content/files";
import { sql } from "drizzle-orm";
import type { Database } from "../connection";
import { loadedFiles, releasedTerms, specialties, terms } from "../schema/editorial";
import { byId, toRows, type TermRow } from "./termRows";

/** PostgreSQL takes at most 65,535 values in a statement. */
const ROWS_PER_INSERT = 1000;

export interface Workplace {
  /** In teaching order within each specialty. */
  working: TermRow[];
  released: Map<string, TermRow>;
  loaded: typeof loadedFiles.$inferSelect | undefined;
}

export type TermChange = {
  id: string;
  change: "added" | "changed" | "retired";
  columns: string | null;
};

export function fingerprintOf(files: Collection): string {
  return hash("sha256", JSON.stringify(files));
}

/** Until the transaction ends, reviewers can read, and their edits wait. */
export async function lockWorkplace(tx: Database): Promise<Workplace> {
  await tx.execute(sql`lock table ${terms} in exclusive mode`);
  const released = await tx.select().from(releasedTerms);
  const [loaded] = await tx.select().from(loadedFiles);
  return {
    working: await tx.select().from(terms).orderBy(terms.position, terms.id),
    released: byId(released.map((row) => ({ ...row, retired: false }))),
    loaded,
  };
}

async function insertRows(
  tx: Database,
  table: typeof terms | typeof releasedTerms,
  rows: TermRow[],
) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.insert(table).values(rows.slice(start, start + ROWS_PER_INSERT));
  }
}

/** Rows are inserted anew, since the triggers would take an update for a reviewer's edit. */
export async function replaceWorkplace(
  tx: Database,
  files: Collection,
  working: TermRow[],
): Promise<void> {
  for (const table of [loadedFiles, releasedTerms, terms, specialties]) await tx.delete(table);
  await tx
    .insert(specialties)
    .values(SPECIALTIES.map(({ id, nameDe, order }) => ({ id, nameDe, position: order })));
  await insertRows(tx, terms, working);
  await insertRows(tx, releasedTerms, toRows(files.terms));
  await tx
    .insert(loadedFiles)
    .values({ fingerprint: fingerprintOf(files), contentVersion: files.contentVersion });
}

export async function readUnreleasedChanges(tx: Database): Promise<TermChange[]> {
  const { rows } = await tx.execute<TermChange>(sql`
    select term_id as id, change, string_agg(field, ', ' order by field) as columns
    from editorial.unreleased_changes
    group by change, term_id order by change, term_id`);
  return rows;
}
