import { randomBytes } from "node:crypto";
import { sql, type SQL } from "drizzle-orm";
import pg from "pg";
import { DATABASE_URL } from "../scripts/environment";
import { withConnection } from "../src/connection";
import { migrateDatabase } from "../src/migrate";

const NO_SUCH_DATABASE = "3D000";

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

function urlOnSameServer(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement about a database from outside it. */
export async function administer(statement: SQL): Promise<void> {
  await withConnection(urlOnSameServer("postgres"), (db) => db.execute(statement));
}

async function createDatabase(name: string): Promise<void> {
  await administer(sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8'`);
  await migrateDatabase(urlOnSameServer(name));
}

/** Migrates the database at DATABASE_URL, creating it if it is missing, and returns that URL. */
export async function prepareDevDatabase(): Promise<string> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  try {
    await migrateDatabase(DATABASE_URL);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await createDatabase(name);
  }
  return DATABASE_URL;
}

/** A migrated database of its own on the DATABASE_URL server. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `wortvisite_scratch_${randomBytes(6).toString("hex")}`;
  await createDatabase(name);
  return {
    url: urlOnSameServer(name),
    drop: () => administer(sql`drop database ${sql.identifier(name)} with (force)`),
  };
}
