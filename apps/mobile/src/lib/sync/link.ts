import type { LinkReply } from "@wortvisite/shared";
import { ApiError, failedWith } from "../api/ApiError";
import { NO_LINK, readAccount, updateAccount, type Account } from "../db/account";
import type { Queries } from "../db/database";
import { markEverythingUnsent } from "../db/outbox";
import type { SyncContext } from "./context";

export interface Link {
  id: string;
  token: string;
}

/** The device was unlinked, or linked anew, while a request was under way. */
export class LinkEndedError extends Error {}

/** The account, as long as this link is still the device's own. */
export async function readAccountOf(db: Queries, link: Link): Promise<Account> {
  const account = await readAccount(db);
  if (account.linkId !== link.id) throw new LinkEndedError();
  return account;
}

/** Forgets what the server was known to hold, so that the next sync offers everything. */
export async function startOver(db: Queries): Promise<void> {
  await updateAccount(db, { cursor: null, settingsServerStamp: null });
  await markEverythingUnsent(db);
}

/** With `only`, a link made since then is left alone. */
export async function endLink({ database, tokenVault }: SyncContext, only?: Link): Promise<void> {
  const hasEnded = await database.write(async (db) => {
    if (only && only.id !== (await readAccount(db)).linkId) return false;
    await updateAccount(db, NO_LINK);
    return true;
  });
  if (hasEnded) await tokenVault.clear();
}

export async function beginLink(
  context: SyncContext,
  { userId, token }: LinkReply,
  email: string,
): Promise<void> {
  await endLink(context);
  await context.tokenVault.write(token);
  await context.database.write(async (db) => {
    await updateAccount(db, { linkId: context.newId(), userId, lastUserId: userId, email });
    await startOver(db);
  });
}

export async function readLink({ database, tokenVault }: SyncContext): Promise<Link | null> {
  const { linkId } = await database.read(readAccount);
  const token = linkId && (await tokenVault.read());
  return linkId && token ? { id: linkId, token } : null;
}

/**
 * Drops half a link. The iOS keychain outlives an uninstall, and an Android restore brings the
 * database back without the key to the token.
 */
export async function dropBrokenLink(context: SyncContext): Promise<void> {
  const { linkId } = await context.database.read(readAccount);
  const token = await context.tokenVault.read();
  if ((linkId === null) !== (token === null)) await endLink(context);
}

/** Runs calls with a link's token. A 401 ends that link, and never a later one. */
export async function usingLink(
  context: SyncContext,
  link: Link,
  calls: () => Promise<unknown>,
): Promise<void> {
  try {
    await calls();
  } catch (error) {
    await context.database.read((db) => readAccountOf(db, link));
    if (failedWith(error, "unauthorized")) await endLink(context, link);
    throw error;
  }
}

/** Never queued: it either happens now or throws. */
export async function deleteCloudData(context: SyncContext): Promise<void> {
  const link = await readLink(context);
  if (!link) throw new ApiError("unauthorized");
  try {
    await usingLink(context, link, () => context.api.deleteAccount(link.token));
  } catch (error) {
    throw error instanceof LinkEndedError ? new ApiError("unauthorized") : error;
  }
  await endLink(context, link);
}
