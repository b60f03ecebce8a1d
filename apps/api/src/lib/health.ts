import { databaseGeneration, type Database } from "@wortvisite/db";

/** Rejects unless the database answers and has our tables. */
export async function checkDatabase(db: Database): Promise<void> {
  await db.select().from(databaseGeneration);
}
