import { sql } from "drizzle-orm";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";
import pLimit from "p-limit";

export type SqlValue = string | number | null;

/** Runs one statement and gives its rows as arrays. */
export type RunSql = (statement: string, params: SqlValue[]) => Promise<unknown[]>;

export type Queries = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

type Turn = <Result>(work: (db: Queries) => PromiseLike<Result>) => Promise<Result>;

export interface Database {
  read: Turn;
  /** All of the work is stored, or none of it. */
  write: Turn;
}

/** An app is killed, never closed, so each launch would read the whole write-ahead log again. */
export async function emptyWriteAheadLog(db: Queries): Promise<void> {
  await db.run(sql`pragma wal_checkpoint(truncate)`);
}

/** There is one connection, so work takes turns: nothing may run inside another's transaction. */
export function createDatabase(runSql: RunSql): Database {
  const db = drizzle(
    async (statement, params: SqlValue[]) => ({ rows: await runSql(statement, params) }),
    undefined,
    { casing: "snake_case" },
  );
  const inTurn = pLimit(1);

  const inTransaction: Turn = async (work) => {
    try {
      await db.run(sql`begin`);
      const result = await work(db);
      await db.run(sql`commit`);
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and its complaint would hide the cause.
      await Promise.allSettled([db.run(sql`rollback`)]);
      throw error;
    }
  };

  return {
    read: (work) => inTurn(() => work(db)),
    write: (work) => inTurn(() => inTransaction(work)),
  };
}
