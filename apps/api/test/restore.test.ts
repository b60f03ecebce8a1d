import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { sql } from "drizzle-orm";
import { expect, it, onTestFinished } from "vitest";
import { bearer, clientFor, linkedClient, refusal } from "./support/client";
import { someLogs } from "./support/records";
import { sandboxForSuite } from "./support/sandboxForSuite";
import { query } from "./support/sql";

const PROJECT_ROOT = new URL("../../..", import.meta.url);

const original = sandboxForSuite();
const replacement = sandboxForSuite();

/** Runs the block of the deployment guide that starts with the given program. */
async function followGuide(program: string, databaseUrl: string, dump: string) {
  const guide = await readFile(new URL("docs/deployment.md", PROJECT_ROOT), "utf8");
  const [commands] = new RegExp(`^${program} [^\`]+`, "m").exec(guide)!;
  await promisify(execFile)("sh", ["-ec", commands.replace("wortvisite.dump", '"$DUMP"')], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, DATABASE_URL: databaseUrl, DUMP: dump },
  });
}

it("makes a device start over after the documented backup and restore", async () => {
  const folder = await mkdtemp(join(tmpdir(), "wortvisite-backup-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const dump = join(folder, "dump");
  const reviewLogs = someLogs(10);

  const phone = await linkedClient(original);
  await phone.push({ reviewLogs: reviewLogs.slice(0, 4) });
  const { cursor } = await phone.pull();
  await followGuide("pg_dump", original.databaseUrl, dump);
  await phone.push({ reviewLogs: reviewLogs.slice(4) });

  await query(
    replacement,
    sql`drop schema public, editorial, drizzle cascade; create schema public`,
  );
  await followGuide("pg_restore", replacement.databaseUrl, dump);

  const samePhone = clientFor(replacement.url, bearer(phone.token));
  expect(await samePhone.send("GET", `/sync?since=${cursor}`)).toMatchObject(
    refusal(409, "stale_cursor"),
  );
  expect((await samePhone.pull()).reviewLogs).toEqual(reviewLogs.slice(0, 4));
  await samePhone.push({ reviewLogs });
  expect((await samePhone.pull()).reviewLogs).toEqual(reviewLogs);
});
