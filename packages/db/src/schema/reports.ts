import { REPORT_FIELDS } from "@wortvisite/shared";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { owner } from "./accounts";
import { instant } from "./columns";

export const errorReports = pgTable(
  "error_reports",
  {
    id: uuid().primaryKey(),
    /** Null for a learner without an account. */
    userId: owner(),
    termId: text().notNull(),
    field: text({ enum: REPORT_FIELDS }).notNull(),
    comment: text().notNull(),
    createdAt: instant().notNull(),
    receivedAt: instant().notNull().defaultNow(),
    closedAt: instant(),
    resolution: text(),
  },
  (table) => [index().on(table.userId), index().on(table.termId)],
);
