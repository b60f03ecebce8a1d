import { sql } from "drizzle-orm";
import type { Database } from "./database";
import MIGRATIONS from "./migrations/meta/statements.json";

/** Brings the schema up to date in one transaction. `user_version` counts the migrations applied. */
export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.read((db) => db.values<[number]>(sql`pragma user_version`));
  const applied = row?.[0] ?? 0;
  if (applied > migrations.length) throw new Error("The database belongs to a newer release");
  if (applied === migrations.length) return;

  await database.write(async (db) => {
    for (const statement of migrations.slice(applied).flat()) await db.run(sql.raw(statement));
    await db.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
