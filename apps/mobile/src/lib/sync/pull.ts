import { beatsServerCopy, type PullReply } from "@wortvisite/shared";
import { updateAccount } from "../db/account";
import { writesAnything } from "../db/bulk";
import { mergePulled } from "../db/inbox";
import { adoptServerClock, type ClockReading } from "./clock";
import type { SyncContext } from "./context";
import { readAccountOf, type Link } from "./link";

export interface PullProgress {
  stored: number;
  remaining: number;
  /** False while the server has sent only what this device pushed itself. */
  hasNews: boolean;
}

type Page = PullReply & ClockReading;

/** The page and its cursor are one transaction, so an interrupted pull resumes without a gap. */
function storePage({ database, settings }: SyncContext, link: Link, page: Page): Promise<boolean> {
  return database.write(async (db) => {
    const account = await readAccountOf(db, link);
    await adoptServerClock(db, settings, account, page);
    const hasNews = await writesAnything(db, () => mergePulled(db, page));
    const pulled = page.settings;
    if (pulled) await settings.revise((own) => (beatsServerCopy(own, pulled) ? own : pulled));
    if (page.cursor !== account.cursor) {
      await updateAccount(db, { cursor: page.cursor, settingsServerStamp: pulled?.updatedAt });
    }
    return hasNews;
  });
}

export async function pullChanges(
  context: SyncContext,
  link: Link,
  onProgress: (progress: PullProgress) => void,
): Promise<void> {
  const fetchPage = async (since: string | null): Promise<Page> => ({
    askedAt: context.now(),
    ...(await context.api.pull(link.token, since)),
    answeredAt: context.now(),
  });

  let stored = 0;
  let hasNews = false;
  const store = async (page: Page) => {
    if (await storePage(context, link, page)) hasNews = true;
    stored += page.cardStates.length + page.reviewLogs.length;
    onProgress({ stored, remaining: page.remaining, hasNews });
  };

  const { cursor } = await context.database.read((db) => readAccountOf(db, link));
  let page: Page | null = await fetchPage(cursor);
  while (page) {
    // The next page travels while this one is stored.
    const storing = store(page);
    const next: Promise<Page | null> = page.hasMore
      ? fetchPage(page.cursor)
      : Promise.resolve(null);
    await Promise.allSettled([storing, next]);
    await storing;
    page = await next;
  }
}
