import { bigint, timestamp } from "drizzle-orm/pg-core";

export const instant = () => timestamp({ withTimezone: true, precision: 3, mode: "string" });

/** A place in one account's order of changes. Sync cursors point into that order. */
export const revision = () => bigint({ mode: "number" }).notNull();
