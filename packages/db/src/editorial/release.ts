import { checkCollection } from "@wortvisite/content/checks";
import { readContentFiles, writeContentFiles, type Collection } from "@wortvisite/content/files";
import type { Database } from "../connection";
import { byId, columnOf, toRows, toTerm, type TermRow } from "./termRows";
import {
  fingerprintOf,
  lockWorkplace,
  readUnreleasedChanges,
  replaceWorkplace,
  type TermChange,
} from "./workplace";

function nextCollection(files: Collection, working: TermRow[], changes: TermChange[]): Collection {
  const contentVersion = files.contentVersion + 1;
  // A term that has only moved keeps its line as it is.
  const changed = byId(changes.filter(({ columns }) => columns !== "position"));
  const untouched = byId(files.terms.filter(({ id }) => !changed.has(id)));
  const retiring = changes.filter(({ change }) => change === "retired");
  return {
    contentVersion,
    terms: working
      .filter(({ retired }) => !retired)
      .map((row) => untouched.get(row.id) ?? toTerm(row, contentVersion)),
    releasedIds: files.releasedIds,
    retiredIds: [...files.retiredIds, ...retiring.map(({ id }) => id)],
  };
}

function refuse(...reasons: string[]): never {
  throw new Error([...reasons, "Nothing was written."].join("\n"));
}

/** Writes the unreleased changes into the files as the next content version. Says what it did. */
export function releaseContent(db: Database, folder: string): Promise<string> {
  return db.transaction(async (tx) => {
    const { working, loaded } = await lockWorkplace(tx);
    const files = await readContentFiles(folder);
    if (loaded?.fingerprint !== fingerprintOf(files)) {
      refuse(
        "The content files are not the ones that were last loaded.",
        "Run `npm run content:load` first. It keeps every unreleased edit.",
      );
    }

    const changes = await readUnreleasedChanges(tx);
    if (changes.length === 0) return "There is nothing to release.";

    const next = nextCollection(files, working, changes);
    const faults = checkCollection(next.terms, next);
    if (faults.length > 0) {
      refuse(...faults.map(({ id, field, message }) => `${id}: ${columnOf(field)}: ${message}`));
    }

    await writeContentFiles(folder, next);
    const written = await readContentFiles(folder);
    await replaceWorkplace(tx, written, [
      ...toRows(written.terms),
      ...working.filter(({ retired }) => retired),
    ]);

    return [
      ...changes.map(
        ({ id, change, columns }) => `${change} ${id}${columns ? `: ${columns}` : ""}`,
      ),
      `Wrote content version ${next.contentVersion}.`,
    ].join("\n");
  });
}
