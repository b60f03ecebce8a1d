import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { termSchema, type Term } from "@wortvisite/shared";
import { format, resolveConfig } from "prettier";
import { z } from "zod";
import type { IdHistory } from "./checks";
import { SPECIALTIES } from "./specialties";

export const CONTENT_FOLDER = fileURLToPath(new URL("..", import.meta.url));

export interface Collection extends IdHistory {
  contentVersion: number;
  /** By specialty, then as in the files. */
  terms: Term[];
}

const releaseSchema = z.object({ contentVersion: termSchema.shape.contentVersion });
const idsSchema = z.object({ releasedIds: z.array(z.string()), retiredIds: z.array(z.string()) });
const recordsSchema = z.array(termSchema.omit({ specialtyId: true }));

const termFile = (specialtyId: string) => `terms/${specialtyId}.json`;

async function readJson<T>(folder: string, file: string, schema: z.ZodType<T>): Promise<T> {
  try {
    return schema.parse(JSON.parse(await readFile(join(folder, file), "utf8")));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${file}: ${reason}`, { cause });
  }
}

async function writeJson(folder: string, file: string, value: object): Promise<void> {
  const style = await resolveConfig(import.meta.url);
  await writeFile(
    join(folder, file),
    await format(JSON.stringify(value), { ...style, parser: "json" }),
  );
}

/** One record a line. Parsing puts its keys in the schema's order. */
function termFileText(terms: Term[]): string {
  const records = recordsSchema.parse(terms.map(({ specialtyId, ...record }) => record));
  return `[\n${records.map((record) => JSON.stringify(record)).join(",\n")}\n]\n`;
}

export async function readContentFiles(folder: string): Promise<Collection> {
  const terms: Term[] = [];
  for (const { id: specialtyId } of SPECIALTIES) {
    const records = await readJson(folder, termFile(specialtyId), recordsSchema);
    terms.push(...records.map((record) => ({ ...record, specialtyId })));
  }
  return {
    ...(await readJson(folder, "release.json", releaseSchema)),
    ...(await readJson(folder, "ids.json", idsSchema)),
    terms,
  };
}

/** Every id in the collection, current or retired, is recorded as released. */
export async function writeContentFiles(folder: string, collection: Collection): Promise<void> {
  const { contentVersion, terms, releasedIds, retiredIds } = collection;
  const everyId = new Set([...releasedIds, ...retiredIds, ...terms.map(({ id }) => id)]);

  // The version goes first: phones would never take terms that changed under an old one.
  await writeJson(folder, "release.json", { contentVersion });
  await writeJson(folder, "ids.json", {
    releasedIds: [...everyId].sort(),
    retiredIds: retiredIds.toSorted(),
  });
  for (const { id } of SPECIALTIES) {
    const ownTerms = terms.filter(({ specialtyId }) => specialtyId === id);
    await writeFile(join(folder, termFile(id)), termFileText(ownTerms));
  }
}
