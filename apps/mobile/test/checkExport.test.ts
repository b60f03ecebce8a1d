import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";

const SCRIPT = join(import.meta.dirname, "../scripts/checkExport.ts");
const CLEAN = ["/apps/mobile/src/phoneServices.ts", "/node_modules/library/dev/index.js"];

async function checkExportOf(ios: string[], android: string[]) {
  const folder = await mkdtemp(join(tmpdir(), "wortvisite-export-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const files = {
    "metadata.json": { fileMetadata: { ios: { bundle: "i.hbc" }, android: { bundle: "a.hbc" } } },
    "i.hbc.map": { sources: ios },
    "a.hbc.map": { sources: android },
  };
  for (const [name, json] of Object.entries(files)) {
    await writeFile(join(folder, name), JSON.stringify(json));
  }
  return promisify(execFile)(process.execPath, ["--import", "tsx", SCRIPT, folder]);
}

test("an export passes although a library has a dev/ folder of its own", async () => {
  expect((await checkExportOf(CLEAN, CLEAN)).stdout).toContain("android: 1 of our files");
});

test("an export fails with the names of our files from dev/ and test/", async () => {
  const strays = ["/apps/mobile/dev/browserReminder.ts", "/apps/api/test/support/mail.ts"];
  await expect(checkExportOf(CLEAN, [...CLEAN, ...strays])).rejects.toThrow(
    `The android bundle holds ${strays.join(", ")}`,
  );
});

test("a source map that lists nothing proves nothing", async () => {
  await expect(checkExportOf([], CLEAN)).rejects.toThrow("The ios source map does not list");
});
