import { readContentFiles } from "@wortvisite/content/files";
import type { Database } from "../connection";
import { mergeRow } from "./mergeRow";
import { byId, differingFields, toRows, type TermRow } from "./termRows";
import { lockWorkplace, readUnreleasedChanges, replaceWorkplace } from "./workplace";

function bringUpToDate(working: TermRow, released?: TermRow, fromFiles?: TermRow): TermRow {
  if (!released) return working;
  if (fromFiles) return mergeRow(released, working, fromFiles);
  // The term has left the files. If it was edited meanwhile, the reviewer decides.
  return differingFields(working, released).length > 0 ? working : { ...working, retired: true };
}

/** Brings the files' terms into the database, keeping every unreleased edit. Says what it did. */
export function loadContent(db: Database, folder: string): Promise<string> {
  return db.transaction(async (tx) => {
    const { working, released, loaded } = await lockWorkplace(tx);
    const files = await readContentFiles(folder);
    const fileRows = toRows(files.terms);
    const [inFiles, inDatabase] = [byId(fileRows), byId(working)];

    // Older files lack a release, perhaps one that was never committed. Its edits must survive.
    const filesAreOlder = files.contentVersion < (loaded?.contentVersion ?? 0);
    const knownRows = filesAreOlder
      ? working
      : working.map((row) => bringUpToDate(row, released.get(row.id), inFiles.get(row.id)));
    await replaceWorkplace(tx, files, [
      ...knownRows,
      ...fileRows.filter(({ id }) => !inDatabase.has(id)),
    ]);

    const changes = await readUnreleasedChanges(tx);
    return [
      `Loaded ${fileRows.length} terms of content version ${files.contentVersion}.`,
      `Terms with unreleased changes: ${changes.length}.`,
    ].join("\n");
  });
}
