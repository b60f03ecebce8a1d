import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";
import type { RunSql } from "../lib/db/database";

/** 32 MB of cache hold the indexes of years of reviews during a restore. */
const TUNING = "pragma journal_mode = wal; pragma cache_size = -32000";

/** Opens the file with the first statement, and tries again with the next if that fails. */
export function connectExpoSqlite(lockingMode: "normal" | "exclusive" = "normal"): RunSql {
  // Never a second handle: on Android, collecting either one closes the connection of both.
  let database: SQLiteDatabase | undefined;
  let isTuned = false;
  // Lists travel as one JSON value, so the app has only a few dozen distinct statements.
  const prepared = new Map<string, SQLiteStatement>();

  return async (source, params) => {
    database ??= await openDatabaseAsync("wortvisite.db");
    if (!isTuned) await database.execAsync(`pragma locking_mode = ${lockingMode}; ${TUNING}`);
    isTuned = true;

    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await (await statement.executeForRawResultAsync(params)).getAllAsync();
    } catch (error) {
      // A statement that has failed would report that failure again on its next use.
      prepared.delete(source);
      await statement.finalizeAsync();
      throw error;
    }
  };
}
