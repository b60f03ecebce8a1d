import { cardStates, reviewLogs, type Database } from "@wortvisite/db";
import { SYNC_PAGE_RECORDS, type PullReply, type Settings } from "@wortvisite/shared";
import { sql, type Table } from "drizzle-orm";
import { ApiError } from "./apiError";
import { formatCursor, type Cursor } from "./cursor";

type PageRow = {
  generation: string;
  /** The revisions of the account and of the page's last record. */
  latest: string;
  last: string;
  cardsJson: string;
  logsJson: string;
  settings: Settings | null;
};

const asInstant = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const CARD_FIELDS = sql.raw(`
  term_id as "termId", status, ease_factor as "easeFactor", interval_days as "intervalDays",
  repetitions, lapses, ${asInstant("due_at")} as "dueAt",
  ${asInstant("last_reviewed_at")} as "lastReviewedAt", ${asInstant("updated_at")} as "updatedAt"`);

const LOG_FIELDS = sql.raw(`
  id, term_id as "termId", mode, rating, correct, ${asInstant("at")} as at`);

/** One statement, and so one snapshot of the counter and all three tables. */
async function readPage(db: Database, userId: string, after: number): Promise<PageRow | undefined> {
  // A limit that the planner cannot see makes it walk the index, however few rows it expects.
  // With a plain one, it sorts the whole of an account that has outgrown its statistics.
  const changesIn = (table: Table) => sql`
    select * from ${table} where user_id = ${userId} and revision > ${after}
    order by revision limit (select ${SYNC_PAGE_RECORDS}::int)`;

  const { rows } = await db.execute<PageRow>(sql`
    with cards as (${changesIn(cardStates)}), logs as (${changesIn(reviewLogs)}),
    page as materialized (
      select revision as latest, coalesce((
        select revision from cards union all select revision from logs
        order by revision offset ${SYNC_PAGE_RECORDS - 1} limit 1
      ), revision) as last
      from users where id = ${userId}
    )
    select latest, last, (select id from database_generation) as generation,
      (select coalesce(json_agg(card)::text, '[]')
        from (select ${CARD_FIELDS} from cards where revision <= last) card) as "cardsJson",
      (select coalesce(json_agg(log)::text, '[]')
        from (select ${LOG_FIELDS} from logs where revision <= last) log) as "logsJson",
      (select settings from user_settings
        where user_id = ${userId} and revision > ${after} and revision <= last)
    from page`);
  return rows[0];
}

/** A PullReply as JSON text. PostgreSQL writes the records, and they pass through unparsed. */
export async function pullPage(db: Database, userId: string, since?: Cursor): Promise<string> {
  const page = await readPage(db, userId, since?.revision ?? 0);
  if (!page) throw new ApiError("unauthorized");

  const { generation, settings, cardsJson, logsJson } = page;
  const [latest, last] = [Number(page.latest), Number(page.last)];
  if (since && (since.generation !== generation || since.revision > latest)) {
    throw new ApiError("stale_cursor");
  }

  const rest: Omit<PullReply, "cardStates" | "reviewLogs"> = {
    settings,
    cursor: formatCursor({ generation, revision: last }),
    hasMore: last < latest,
    remaining: latest - last,
    serverTime: new Date().toISOString(),
  };
  return `{"cardStates":${cardsJson},"reviewLogs":${logsJson},${JSON.stringify(rest).slice(1)}`;
}
