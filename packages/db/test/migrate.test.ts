import { expect, it, onTestFinished } from "vitest";
import { createScratchDatabase } from "../dev/databases";
import { databaseGeneration, withConnection } from "../src";
import { migrateDatabase } from "../src/migrate";
import { runScript } from "./support/runScript";

it("applies each migration once, also when deployments start together or run again", async () => {
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  await withConnection(url, (db) =>
    db.execute("drop schema public, editorial, drizzle cascade; create schema public"),
  );

  await Promise.all([migrateDatabase(url), migrateDatabase(url)]);
  expect(await runScript("db:migrate", url)).toMatchObject({ exitCode: 0 });
  expect(await withConnection(url, (db) => db.$count(databaseGeneration))).toBe(1);
});

it("fails with one line when DATABASE_URL is no address", async () => {
  expect(await runScript("db:migrate", "wortvisite")).toEqual({
    exitCode: 1,
    output: "DATABASE_URL must be a postgres:// address.\n",
  });
});
