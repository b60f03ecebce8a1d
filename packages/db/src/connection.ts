import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

/** A connection, a pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = Database & { $client: pg.Pool };

const NAMING = { casing: "snake_case" } as const;

// Together they stay under the app's timeout, so that it hears a refusal and not silence.
const CONNECT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 10_000;

/** SQLSTATEs of a database that is away, read-only, out of resources or asking for a retry. */
const OUTAGE_STATES = /^(08|25006|28|3D|40|53|55|57|58)/;

/** For the server. The pool replaces a lost connection by itself. */
export function openPool(url: string, onIdleError: (error: Error) => void): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  return drizzle(pool.on("error", onIdleError), NAMING);
}

/** For commands: one connection, for as long as the work takes. */
export async function withConnection<T>(
  url: string,
  work: (db: NodePgDatabase) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await work(drizzle(client, NAMING));
  } finally {
    await client.end();
  }
}

/** Drizzle prepares only what its builder can say. This prepares plain SQL, and fails alike. */
export async function runPrepared<Row extends pg.QueryResultRow>(
  db: PooledDatabase,
  statement: { name: string; text: string; values: unknown[] },
): Promise<pg.QueryResult<Row>> {
  try {
    return await db.$client.query<Row>(statement);
  } catch (cause) {
    throw new DrizzleQueryError(statement.text, statement.values, cause as Error);
  }
}

/** Whether a query failed for the database's state, and not for a fault in the query. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  return !(error.cause instanceof pg.DatabaseError) || OUTAGE_STATES.test(error.cause.code ?? "");
}

/** The driver's own words, without Drizzle's copy of the query around them. */
export function failureReason(error: unknown): string {
  if (error instanceof DrizzleQueryError) return failureReason(error.cause);
  if (error instanceof AggregateError) return failureReason(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
