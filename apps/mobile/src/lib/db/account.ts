import { nextStamp, type Instant } from "@wortvisite/shared";
import type { Queries } from "./database";
import { account } from "./schema";

export type Account = Omit<typeof account.$inferSelect, "id">;

/** What belongs to one link and ends with it. */
export const NO_LINK = {
  linkId: null,
  userId: null,
  email: null,
  cursor: null,
  lastSyncAt: null,
  settingsServerStamp: null,
};

export const NEVER_LINKED: Account = { ...NO_LINK, lastUserId: null, clockOffsetMs: 0 };

export async function readAccount(db: Queries): Promise<Account> {
  const [stored] = await db.select().from(account);
  return stored ?? NEVER_LINKED;
}

export async function updateAccount(db: Queries, change: Partial<Account>): Promise<void> {
  await db.insert(account).values(change).onConflictDoUpdate({ target: account.id, set: change });
}

/** The `updatedAt` for a change made now, on the server's clock as far as it is known. */
export async function stampAfter(
  db: Queries,
  previous: Instant | undefined,
  now: Date,
): Promise<Instant> {
  const { clockOffsetMs } = await readAccount(db);
  return nextStamp(now.getTime() + clockOffsetMs, previous);
}
