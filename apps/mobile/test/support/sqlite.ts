import initSqlJs from "sql.js";
import { createDatabase } from "../../src/lib/db/database";
import { migrate } from "../../src/lib/db/migrate";

/** Real SQLite in memory. `beforeStatement` lets a test delay or fail any statement. */
export async function openSqlite() {
  const engine = new (await initSqlJs()).Database();
  const sqlite = {
    beforeStatement: undefined as ((statement: string) => unknown) | undefined,
    runSql: async (statement, params) => {
      await sqlite.beforeStatement?.(statement);
      return engine.exec(statement, params)[0]?.values ?? [];
    },
    /** Reads rows as objects, past the app's queue. */
    rows: (statement, params = []) => {
      const [{ columns, values } = { columns: [], values: [] }] = engine.exec(statement, params);
      return values.map((row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])));
    },
  };
  return sqlite;
}

/** The app's database, migrated and empty. */
export async function openTestDatabase() {
  const sqlite = await openSqlite();
  const database = createDatabase(sqlite.runSql);
  await migrate(database);
  return { database, sqlite };
}
