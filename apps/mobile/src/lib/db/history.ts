import { lastLocalDays, streakOf, type DayTally } from "@wortvisite/learning";
import type { Instant } from "@wortvisite/shared";
import { addDays } from "date-fns/addDays";
import { and, between, eq, sql } from "drizzle-orm";
import type { Queries } from "./database";
import { reviewLogs } from "./schema";

const FIRST_STREAK_WINDOW_DAYS = 32;

/** Days are cut in JavaScript, which knows the time zone, and counted in SQL, along the index. */
const logsOfDay = sql`${reviewLogs}
  where ${reviewLogs.at} >= day.value ->> 'from' and ${reviewLogs.at} < day.value ->> 'until'`;

/** One tally for each of the last local days, oldest first. */
export async function readHistory(db: Queries, dayCount: number, now: Date): Promise<DayTally[]> {
  const rows = await db.values<[Instant, Instant, number, number]>(sql`
    select day.value ->> 'from', day.value ->> 'until',
      (select count(*) from ${logsOfDay}),
      (select count(*) from ${logsOfDay} and ${reviewLogs.correct})
    from json_each(${JSON.stringify(lastLocalDays(dayCount, now))}) as day order by day.key`);
  return rows.map(([from, until, reviews, correct]) => ({ from, until, reviews, correct }));
}

export async function readStreak(db: Queries, now: Date): Promise<number> {
  for (let window = FIRST_STREAK_WINDOW_DAYS; ; window *= 8) {
    const rows = await db.values<[number]>(sql`
      select exists (select 1 from ${logsOfDay})
      from json_each(${JSON.stringify(lastLocalDays(window, now))}) as day order by day.key`);
    const streak = streakOf(rows.map(([studied]) => studied === 1));
    if (streak < window - 1) return streak;
  }
}

/** When each term was last rated in training, within a day of now. */
export async function readTrainedAt(db: Queries, now: Date): Promise<Map<string, Instant>> {
  const isRecent = between(
    reviewLogs.at,
    addDays(now, -1).toISOString(),
    addDays(now, 1).toISOString(),
  );
  const rows = await db
    .select({ termId: reviewLogs.termId, at: reviewLogs.at })
    .from(reviewLogs)
    .where(and(isRecent, eq(reviewLogs.mode, "training")))
    .orderBy(reviewLogs.at);
  return new Map(rows.map(({ termId, at }) => [termId, at]));
}
