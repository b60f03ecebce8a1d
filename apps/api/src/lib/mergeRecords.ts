import type { Database } from "@wortvisite/db";
import type { PushRequest } from "@wortvisite/shared";
import { sql } from "drizzle-orm";

/**
 * Merges records into an account, and returns false if the account is gone.
 *
 * Revisions are handed out under the account's row lock, so they become visible in order and no
 * cursor can pass one by. It is all one statement: a server that dies or stalls holds no lock.
 */
export async function mergeRecords(
  db: Database,
  userId: string,
  { cardStates, reviewLogs, settings }: PushRequest,
): Promise<boolean> {
  const settingsList = settings ? [settings] : [];
  const beforeCards = settingsList.length;
  const beforeLogs = beforeCards + cardStates.length;

  const { rowCount } = await db.execute(sql`
    with account as (select id, revision from users where id = ${userId} for no key update),
    merged_settings as (
      insert into user_settings (user_id, revision, settings, updated_at)
      select account.id, account.revision + 1, pushed, (pushed ->> 'updatedAt')::timestamptz
      from account, jsonb_array_elements(${JSON.stringify(settingsList)}) pushed
      on conflict (user_id) do update set
        revision = excluded.revision, settings = excluded.settings, updated_at = excluded.updated_at
      where excluded.updated_at > user_settings.updated_at
      returning revision
    ),
    merged_cards as (
      insert into card_states (user_id, revision, term_id, status, ease_factor, interval_days,
        repetitions, lapses, due_at, last_reviewed_at, updated_at)
      select account.id, account.revision + ${beforeCards} + ordinality, "termId", status,
        "easeFactor", "intervalDays", repetitions, lapses, "dueAt", "lastReviewedAt", "updatedAt"
      from account, rows from (json_to_recordset(${JSON.stringify(cardStates)}) as (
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
      select account.id, account.revision + ${beforeLogs} + ordinality,
        pushed.id, "termId", mode, rating, correct, at
      from account, rows from (json_to_recordset(${JSON.stringify(reviewLogs)}) as (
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
    from account where users.id = account.id`);
  return rowCount === 1;
}
