import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { RunSql } from "../lib/db/database";

/** 32 MB of cache hold the indexes of years of reviews during a restore. */
const TUNING = "pragma journal_mode = wal; pragma cache_size = -32000";

/** Opens the file with the first statement, and tries again with the next if that fails. */
export function connectExpoSqlite(): RunSql {
  // Never a second handle: on Android, collecting either one closes the connection of both.
  let database: SQLiteDatabase | undefined;
  let isTuned = false;
  return async (source, params) => {
    database ??= await openDatabaseAsync("wortvisite.db");
    if (!isTuned) await database.execAsync(TUNING);
    isTuned = true;
    const statement = await database.prepareAsync(source);
    try {
      return await (await statement.executeForRawResultAsync(params)).getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}
