import { deviceTokens, rateLimits, signInCodes, type Database } from "@wortvisite/db";
import { lte } from "drizzle-orm";
import { codeHasExpired } from "./signInCodes";
import { tokenHasExpired } from "./tokens";

export async function purgeExpired(db: Database): Promise<void> {
  await db.delete(signInCodes).where(codeHasExpired);
  await db.delete(deviceTokens).where(tokenHasExpired);
  await db.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
}
