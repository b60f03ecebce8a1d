import { CARD_STATUSES, RATINGS, REVIEW_MODES, type Settings } from "@wortvisite/shared";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { owner } from "./accounts";
import { instant, revision } from "./columns";

// The user comes last in both primary keys. That leaves one index by which to find an account's
// rows, the one in revision order, so stale statistics cannot make a pull read the whole account.

export const cardStates = pgTable(
  "card_states",
  {
    userId: owner().notNull(),
    revision: revision(),
    termId: text().notNull(),
    status: text({ enum: CARD_STATUSES }).notNull(),
    easeFactor: doublePrecision().notNull(),
    intervalDays: doublePrecision().notNull(),
    repetitions: integer().notNull(),
    lapses: integer().notNull(),
    dueAt: instant().notNull(),
    lastReviewedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.termId, table.userId] }),
    index().on(table.userId, table.revision),
  ],
);

export const reviewLogs = pgTable(
  "review_logs",
  {
    userId: owner().notNull(),
    revision: revision(),
    id: uuid().notNull(),
    termId: text().notNull(),
    mode: text({ enum: REVIEW_MODES }).notNull(),
    rating: text({ enum: RATINGS }),
    correct: boolean().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.userId] }),
    index().on(table.userId, table.revision),
  ],
);

export const userSettings = pgTable("user_settings", {
  userId: owner().primaryKey(),
  revision: revision(),
  settings: jsonb().$type<Settings>().notNull(),
  updatedAt: instant().notNull(),
});
