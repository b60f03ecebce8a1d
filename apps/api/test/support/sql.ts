import { withConnection } from "@wortvisite/db";
import { sql, type SQL } from "drizzle-orm";
import { expect, vi } from "vitest";

interface HasDatabase {
  databaseUrl: string;
}

export const query = ({ databaseUrl }: HasDatabase, statement: SQL) =>
  withConnection(databaseUrl, async (db) => (await db.execute(statement)).rows);

/** The tables in which any column of any row contains the text. */
export async function tablesHolding(api: HasDatabase, text: string) {
  const rows = await query(
    api,
    sql`select tablename from pg_tables
      where case when schemaname in ('public', 'editorial') then strpos(
        query_to_xml(format('table %I.%I', schemaname, tablename), true, true, '')::text, ${text}
      ) > 0 end
      order by 1`,
  );
  return rows.map(({ tablename }) => tablename);
}

/** Holds a lock while `work` runs, to stop the server's statements at a known point. */
export function whileLocked<T>({ databaseUrl }: HasDatabase, lock: SQL, work: () => Promise<T>) {
  return withConnection(databaseUrl, (db) =>
    db.transaction(async (tx) => {
      await tx.execute(lock);
      return work();
    }),
  );
}

export const untilBlocked = (api: HasDatabase, statements: number) =>
  vi.waitFor(
    async () => {
      const blocked = await query(
        api,
        sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      expect(blocked).toHaveLength(statements);
    },
    { timeout: 30_000 },
  );

/** A push that updates a stored card waits for this with the account's lock already taken. */
export const CARD_ROWS_LOCK = sql`select from card_states for update`;
