import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { withConnection } from "./connection";

const migrationsFolder = fileURLToPath(new URL("../migrations", import.meta.url));

export function migrateDatabase(url: string): Promise<void> {
  return withConnection(url, async (db) => {
    // Held until the connection ends, so that two deployments take turns.
    await db.execute(sql`select pg_advisory_lock(hashtext('wortvisite migrations'))`);
    await migrate(db, { migrationsFolder });
  });
}
