import { bigint, integer, pgTable, uuid, varchar } from "drizzle-orm/pg-core";

/** One row. Cursors carry its id, so renewing it after a restore makes every device start over. */
export const databaseGeneration = pgTable("database_generation", {
  id: uuid().primaryKey().defaultRandom(),
});

/** rate-limiter-flexible needs these columns in this order. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the epoch. */
  expire: bigint({ mode: "number" }),
});
