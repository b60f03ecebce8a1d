import { failedWith } from "../api/ApiError";
import type { SyncContext } from "./context";
import { LinkEndedError, readAccountOf, readLink, startOver, usingLink } from "./link";
import { pullChanges, type PullProgress } from "./pull";
import { pushChanges } from "./push";

/** Pulls, then pushes. The caller runs one at a time. False if there was no link to the end. */
export async function synchronize(
  context: SyncContext,
  onProgress: (progress: PullProgress) => void,
): Promise<boolean> {
  const link = await readLink(context);
  if (!link) return false;

  const pullThenPush = async () => {
    try {
      await pullChanges(context, link, onProgress);
    } catch (error) {
      if (!failedWith(error, "stale_cursor")) throw error;
      // The server was restored from a backup and may have lost what it once confirmed.
      await context.database.write(async (db) => {
        await readAccountOf(db, link);
        await startOver(db);
      });
      await pullChanges(context, link, onProgress);
    }
    await pushChanges(context, link);
  };

  try {
    await usingLink(context, link, pullThenPush);
    return true;
  } catch (error) {
    if (error instanceof LinkEndedError) return false;
    throw error;
  }
}
