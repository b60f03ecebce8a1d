import { runPrepared, type PooledDatabase } from "@wortvisite/db";
import type { PushRequest } from "@wortvisite/shared";

/**
 * Revisions are handed out under the account's row lock, so they become visible in order and no
 * cursor can pass one by. It is all one statement: a server that dies or stalls holds no lock.
 */
const MERGE_SQL = `
  with account as (select id, revision from users where id = $1 for no key update),
  merged_settings as (
    insert into user_settings (user_id, revision, settings, updated_at)
    select account.id, account.revision + 1, pushed, (pushed ->> 'updatedAt')::timestamptz
    from account, jsonb_array_elements($2) pushed
    on conflict (user_id) do update set
      revision = excluded.revision, settings = excluded.settings, updated_at = excluded.updated_at
    where excluded.updated_at > user_settings.updated_at
    returning revision
  ),
  merged_cards as (
    insert into card_states (user_id, revision, term_id, status, ease_factor, interval_days,
      repetitions, lapses, due_at, last_reviewed_at, updated_at)
    select account.id, account.revision + $5 + ordinality, "termId", status,
      "easeFactor", "intervalDays", repetitions, lapses, "dueAt", "lastReviewedAt", "updatedAt"
    from account, rows from (json_to_recordset($3) as (
      "termId" text, status text, "easeFactor" float8, "intervalDays" float8, repetitions int,
      lapses int, "dueAt" timestamptz, "lastReviewedAt" timestamptz, "updatedAt" timestamptz
    )) with ordinality pushed
    on conflict (term_id, user_id) do update set
      revision = excluded.revision, status = excluded.status, ease_factor = excluded.ease_factor,
      interval_days = excluded.interval_days, repetitions = excluded.repetitions,
      lapses = excluded.lapses, due_at = excluded.due_at,
      last_reviewed_at = excluded.last_reviewed_at, updated_at = excluded.updated_at
    where excluded.updated_at > card_states.updated_at
    returning revision
  ),
  merged_logs as (
    insert into review_logs (user_id, revision, id, term_id, mode, rating, correct, at)
    select account.id, account.revision + $6 + ordinality,
      pushed.id, "termId", mode, rating, correct, at
    from account, rows from (json_to_recordset($4) as (
      id uuid, "termId" text, mode text, rating text, correct boolean, at timestamptz
    )) with ordinality pushed
    on conflict (id, user_id) do nothing
    returning revision
  )
  update users set revision = greatest(
    account.revision,
    (select max(revision) from merged_settings),
    (select max(revision) from merged_cards),
    (select max(revision) from merged_logs)
  )
  from account where users.id = account.id`;

/** Returns false, having stored nothing, if the account is gone. */
export async function mergeRecords(
  db: PooledDatabase,
  userId: string,
  { cardStates, reviewLogs, settings }: PushRequest,
): Promise<boolean> {
  const settingsList = settings ? [settings] : [];
  const lists = [settingsList, cardStates, reviewLogs].map((records) => JSON.stringify(records));
  const recordsBeforeCards = settingsList.length;
  const recordsBeforeLogs = recordsBeforeCards + cardStates.length;

  const { rowCount } = await runPrepared(db, {
    name: "merge_records",
    text: MERGE_SQL,
    values: [userId, ...lists, recordsBeforeCards, recordsBeforeLogs],
  });
  return rowCount === 1;
}
