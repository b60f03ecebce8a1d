import { migrateDatabase } from "../src/migrate";
import { runCommand } from "./runCommand";

await runCommand(async (databaseUrl) => {
  await migrateDatabase(databaseUrl);
  return "The schema is up to date.";
});
