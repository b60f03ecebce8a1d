import { mkdir, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { CONTENT_FOLDER, readContentFiles, writeContentFiles } from "@wortvisite/content/files";
import type { Term } from "@wortvisite/shared";
import { onTestFinished } from "vitest";
import { withConnection } from "../../src/connection";

/** The bundled terms as a first release would have them, however far their review has come. */
export async function unreviewedTerms(): Promise<Term[]> {
  const { terms } = await readContentFiles(CONTENT_FOLDER);
  return terms.map((term) => ({ ...term, reviewedAt: null, contentVersion: 1 }));
}

/** Content files of version 1, in a folder that lasts for one test. */
export async function temporaryContent(terms: Term[]): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "wortvisite-content-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, "terms"));
  await writeContentFiles(folder, { contentVersion: 1, terms, releasedIds: [], retiredIds: [] });
  return folder;
}

export async function fileTexts(folder: string): Promise<Record<string, string>> {
  const files = (await readdir(folder, { recursive: true })).filter((file) =>
    file.endsWith(".json"),
  );
  return Object.fromEntries(
    await Promise.all(
      files.map(async (file) => [file, await readFile(join(folder, file), "utf8")]),
    ),
  );
}

/** Runs SQL with a reviewer's rights and no others. */
export const consoleOn = (databaseUrl: string) => (statement: string) =>
  withConnection(databaseUrl, async (db) => {
    await db.execute("set role wortvisite_reviewer");
    return (await db.execute(statement)).rows;
  });
