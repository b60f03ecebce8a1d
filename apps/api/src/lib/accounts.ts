import assert from "node:assert";
import { deviceTokens, signInCodes, users, type Database } from "@wortvisite/db";
import type { LinkReply } from "@wortvisite/shared";
import { eq, inArray, sql } from "drizzle-orm";
import { createToken, hashToken } from "./tokens";

/** Gives a device its own token for the address's account, which is created if it is new. */
export async function linkDevice(db: Database, email: string): Promise<LinkReply> {
  const token = createToken();
  const account = db.$with("account").as(
    db
      .insert(users)
      .values({ email })
      // An update that changes nothing, so that an existing row is returned too.
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id }),
  );
  const [device] = await db
    .with(account)
    .insert(deviceTokens)
    .values({ tokenHash: hashToken(token), userId: sql`${db.select().from(account)}` })
    .returning();
  assert(device);
  return { userId: device.userId, token };
}

/** Pending codes know only the address. Everything else goes by cascade. */
export async function deleteAccount(db: Database, userId: string): Promise<void> {
  const deleted = db
    .$with("deleted")
    .as(db.delete(users).where(eq(users.id, userId)).returning({ email: users.email }));
  await db
    .with(deleted)
    .delete(signInCodes)
    .where(inArray(signInCodes.email, db.select().from(deleted)));
}
