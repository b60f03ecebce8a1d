import { hash, randomBytes } from "node:crypto";
import { deviceTokens, type Database } from "@wortvisite/db";
import { and, eq, lt, not, sql } from "drizzle-orm";

export const tokenHasExpired = lt(deviceTokens.lastUsedAt, sql`now() - interval '180 days'`);

/** Use is noted once a day, which spares nearly every request a write. */
const useIsUnnoted = lt(deviceTokens.lastUsedAt, sql`now() - interval '1 day'`).mapWith(Boolean);

export interface LinkedDevice {
  userId: string;
  tokenHash: string;
}

export function createToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Needs no key, as nobody can try 256 bits. Tokens therefore outlive a change of AUTH_SECRET. */
export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export function prepareDeviceLookup(db: Database) {
  const lookup = db
    .select({ userId: deviceTokens.userId, useIsUnnoted })
    .from(deviceTokens)
    .where(and(eq(deviceTokens.tokenHash, sql.placeholder("tokenHash")), not(tokenHasExpired)))
    .prepare("device_lookup");

  return async (token: string): Promise<LinkedDevice | undefined> => {
    const tokenHash = hashToken(token);
    const [found] = await lookup.execute({ tokenHash });
    if (found?.useIsUnnoted) {
      await db
        .update(deviceTokens)
        .set({ lastUsedAt: sql`now()` })
        .where(eq(deviceTokens.tokenHash, tokenHash));
    }
    return found && { userId: found.userId, tokenHash };
  };
}

export async function revokeToken(db: Database, { tokenHash }: LinkedDevice): Promise<void> {
  await db.delete(deviceTokens).where(eq(deviceTokens.tokenHash, tokenHash));
}
