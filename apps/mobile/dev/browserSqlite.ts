import { connectExpoSqlite } from "../src/device/expoSqlite";
import type { RunSql } from "../src/lib/db/database";

const RETRY_MS = 50;

/** Opens the file for writing and writes nothing, which is refused while a worker holds it. */
async function untilReleased(file: FileSystemFileHandle): Promise<void> {
  try {
    await (await file.createWritable()).abort();
  } catch (error) {
    if (!(error instanceof DOMException && error.name === "NoModificationAllowedError"))
      throw error;
    await new Promise((resume) => setTimeout(resume, RETRY_MS));
    await untilReleased(file);
  }
}

/** A busy worker outlives a reload by a moment, and expo-sqlite never recovers from meeting it. */
async function untilLastWorkerIsGone(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle("expo-sqlite", { create: true });
  const releases: Promise<void>[] = [];
  for await (const entry of folder.values()) {
    if (entry.kind === "file") releases.push(untilReleased(entry));
  }
  await Promise.all(releases);
}

export function connectBrowserSqlite(): RunSql {
  const isFree = untilLastWorkerIsGone();
  // A browser has no shared memory, so SQLite keeps its write-ahead log only under this lock.
  const runSql = connectExpoSqlite("exclusive");
  return (statement, params) => isFree.then(() => runSql(statement, params));
}
