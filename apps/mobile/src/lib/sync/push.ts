import { SETTINGS_RECORD_ID, SYNC_PAGE_RECORDS, type PushRequest } from "@wortvisite/shared";
import { updateAccount } from "../db/account";
import { markSent, readUnsent } from "../db/outbox";
import type { SyncContext } from "./context";
import { readAccountOf, type Link } from "./link";

function readBatch(context: SyncContext, link: Link, refusedIds: string[]): Promise<PushRequest> {
  return context.database.read(async (db) => {
    const { settingsServerStamp } = await readAccountOf(db, link);
    const settings = context.settings.read();
    const records = await readUnsent(db, refusedIds);
    return settings.updatedAt === settingsServerStamp ? records : { ...records, settings };
  });
}

/** Sends what the server lacks, and notes the time. What it refuses waits for the next sync. */
export async function pushChanges(context: SyncContext, link: Link): Promise<void> {
  const refusedIds: string[] = [];
  const isAccepted = (id: string) => !refusedIds.includes(id);
  for (let isLast = false; !isLast;) {
    const batch = await readBatch(context, link, refusedIds);
    const size = batch.cardStates.length + batch.reviewLogs.length;
    if (size > 0 || batch.settings) {
      const { refused } = await context.api.push(link.token, batch);
      refusedIds.push(...refused.map(({ id }) => id));
    }

    isLast = size < SYNC_PAGE_RECORDS;
    const cardStates = batch.cardStates.filter(({ termId }) => isAccepted(termId));
    const reviewLogs = batch.reviewLogs.filter(({ id }) => isAccepted(id));
    const settings = isAccepted(SETTINGS_RECORD_ID) ? batch.settings : undefined;
    await context.database.write(async (db) => {
      await readAccountOf(db, link);
      await markSent(db, { cardStates, reviewLogs });
      if (settings) await updateAccount(db, { settingsServerStamp: settings.updatedAt });
      if (isLast) await updateAccount(db, { lastSyncAt: context.now().toISOString() });
    });
  }
}
