// Metro cannot import .sql files, so the app reads drizzle-kit's statements from one JSON file.
import { readMigrationFiles } from "drizzle-orm/migrator";
import { writeFileSync } from "node:fs";

const migrationsFolder = "src/lib/db/migrations";
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql);
writeFileSync(`${migrationsFolder}/meta/statements.json`, JSON.stringify(statements, null, 2));
