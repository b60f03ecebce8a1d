import { expect } from "vitest";
import { contentsOf } from "./store";

/** A failed statement leaves the app running; after a kill, not even its rollback runs. */
export const INTERRUPTIONS = ["fails", "is killed"] as const;

/**
 * Runs the work again and again, interrupted one statement later each time, up to its first
 * commit. Every such run must reject and store nothing. Then the work runs to its end.
 */
export async function interruptEverywhere(
  sqlite,
  interruption: (typeof INTERRUPTIONS)[number],
  work,
) {
  const before = contentsOf(sqlite);
  const cause = new Error("disk I/O error");
  let struck;
  for (let allowed = 0; struck !== "commit"; allowed += 1) {
    let left = allowed;
    sqlite.beforeStatement = (statement) => {
      if (left === 0) struck = statement;
      if (left-- === 0 || (left < 0 && interruption === "is killed")) throw cause;
    };
    await expect(work()).rejects.toMatchObject({ cause });
    // What SQLite does with an open transaction when the file is next opened.
    if (interruption === "is killed") sqlite.rows("savepoint reopened; rollback");
    expect(contentsOf(sqlite), struck).toEqual(before);
  }
  sqlite.beforeStatement = undefined;
  await work();
}
