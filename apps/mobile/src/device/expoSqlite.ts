import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { RunSql } from "../lib/db/database";

async function open(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync("wortvisite.db");
  // 32 MB of cache hold the indexes of years of reviews during a restore.
  await database.execAsync("pragma journal_mode = wal; pragma cache_size = -32000");
  return database;
}

/** Opens the file with the first statement, and tries again with the next if that fails. */
export function connectExpoSqlite(): RunSql {
  let database: SQLiteDatabase | undefined;
  return async (source, params) => {
    database ??= await open();
    const statement = await database.prepareAsync(source);
    try {
      return await (await statement.executeForRawResultAsync(params)).getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}
