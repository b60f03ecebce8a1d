import { runPrepared, type PooledDatabase } from "@wortvisite/db";
import { SYNC_PAGE_RECORDS, type PullReply, type Settings } from "@wortvisite/shared";
import { ApiError } from "./apiError";
import { formatCursor, type Cursor } from "./cursor";

interface PageRow {
  generation: string;
  /** The revisions of the account and of the page's last record. */
  latest: string;
  last: string;
  cardsJson: string;
  logsJson: string;
  settings: Settings | null;
}

const asInstant = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const CARD_FIELDS = `
  term_id as "termId", status, ease_factor as "easeFactor", interval_days as "intervalDays",
  repetitions, lapses, ${asInstant("due_at")} as "dueAt",
  ${asInstant("last_reviewed_at")} as "lastReviewedAt", ${asInstant("updated_at")} as "updatedAt"`;

const LOG_FIELDS = `
  id, term_id as "termId", mode, rating, correct, ${asInstant("at")} as at`;

/**
 * The next changes of user $1 after revision $2. A limit that the planner cannot see makes it walk
 * the index. With a plain one, it sorts the whole of an account that has outgrown its statistics.
 */
const changesIn = (table: string) => `
  select * from ${table} where user_id = $1 and revision > $2
  order by revision limit (select ${SYNC_PAGE_RECORDS})`;

/** One statement, and so one snapshot of the counter and all three tables. */
const PAGE_SQL = `
  with cards as (${changesIn("card_states")}), logs as (${changesIn("review_logs")}),
  page as materialized (
    select revision as latest, coalesce((
      select revision from cards union all select revision from logs
      order by revision offset ${SYNC_PAGE_RECORDS - 1} limit 1
    ), revision) as last
    from users where id = $1
  )
  select latest, last, (select id from database_generation) as generation,
    (select coalesce(json_agg(card)::text, '[]')
      from (select ${CARD_FIELDS} from cards where revision <= last) card) as "cardsJson",
    (select coalesce(json_agg(log)::text, '[]')
      from (select ${LOG_FIELDS} from logs where revision <= last) log) as "logsJson",
    (select settings from user_settings
      where user_id = $1 and revision > $2 and revision <= last)
  from page`;

/** A PullReply as JSON text. PostgreSQL writes the records, and they pass through unparsed. */
export async function pullPage(
  db: PooledDatabase,
  userId: string,
  since?: Cursor,
): Promise<string> {
  const { rows } = await runPrepared<PageRow>(db, {
    name: "pull_page",
    text: PAGE_SQL,
    values: [userId, since?.revision ?? 0],
  });
  const [page] = rows;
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
