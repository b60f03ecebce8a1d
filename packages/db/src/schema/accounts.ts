import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, revision } from "./columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** The account's latest change. Raised only under this row's lock. */
  revision: revision().default(0),
  createdAt: instant().notNull().defaultNow(),
});

/** A row with this column is deleted with its account. */
export const owner = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const deviceTokens = pgTable(
  "device_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: owner().notNull(),
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  challengeId: uuid().primaryKey(),
  email: text().notNull(),
  codeHash: text().notNull(),
  attempts: integer().notNull().default(0),
  spent: boolean().notNull().default(false),
  expiresAt: instant().notNull(),
});
