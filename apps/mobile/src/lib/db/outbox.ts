import {
  SYNC_PAGE_RECORDS,
  type CardState,
  type Instant,
  type ReviewLog,
} from "@wortvisite/shared";
import { and, eq, getTableColumns, gt, not, notInArray, sql } from "drizzle-orm";
import { isAmong, upsertRows } from "./bulk";
import { cardColumns } from "./cards";
import type { Queries } from "./database";
import { cardStates, disputableAnswer, reviewLogs, undoableRating } from "./schema";

export interface Records {
  cardStates: CardState[];
  reviewLogs: ReviewLog[];
}

const { sent, ...logColumns } = getTableColumns(reviewLogs);
const isUnsentCard = sql`${cardStates.serverStamp} is not ${cardStates.updatedAt}`;

/** One push's worth of what the server lacks, without what can still be taken back. */
export async function readUnsent(db: Queries, skippedIds: string[]): Promise<Records> {
  const cards = await db
    .select(cardColumns)
    .from(cardStates)
    .where(
      and(
        isUnsentCard,
        not(isAmong(cardStates.termId, skippedIds)),
        notInArray(
          cardStates.termId,
          db.select({ id: undoableRating.termId }).from(undoableRating),
        ),
      ),
    )
    .limit(SYNC_PAGE_RECORDS);
  const logs = await db
    .select(logColumns)
    .from(reviewLogs)
    .where(
      and(
        not(sent),
        not(isAmong(reviewLogs.id, skippedIds)),
        notInArray(reviewLogs.id, db.select({ id: undoableRating.logId }).from(undoableRating)),
        notInArray(reviewLogs.id, db.select({ id: disputableAnswer.logId }).from(disputableAnswer)),
      ),
    )
    .orderBy(reviewLogs.at)
    .limit(SYNC_PAGE_RECORDS - cards.length);
  return { cardStates: cards, reviewLogs: logs };
}

/** Notes the stamps that were sent, so a card that changed meanwhile stays unsent. */
export async function markSent(db: Queries, records: Records): Promise<void> {
  const stamps = Object.fromEntries(
    records.cardStates.map((card) => [card.termId, card.updatedAt]),
  );
  await db
    .update(cardStates)
    .set({ serverStamp: sql`stamp.value` })
    .from(sql`json_each(${JSON.stringify(stamps)}) as stamp`)
    .where(eq(cardStates.termId, sql`stamp.key`));
  const logIds = records.reviewLogs.map(({ id }) => id);
  await db.update(reviewLogs).set({ sent: true }).where(isAmong(reviewLogs.id, logIds));
}

export async function markEverythingUnsent(db: Queries): Promise<void> {
  await db.update(cardStates).set({ serverStamp: null });
  await db.update(reviewLogs).set({ sent: false }).where(eq(sent, true));
}

/** Gives every unsent card stamped after `limit` the stamp that `restamp` chooses. */
export async function restampUnsentCards(
  db: Queries,
  limit: Instant,
  restamp: (stamp: Instant, serverStamp: Instant | null) => Instant,
): Promise<void> {
  const cards = await db
    .select()
    .from(cardStates)
    .where(and(isUnsentCard, gt(cardStates.updatedAt, limit)));
  if (cards.length === 0) return;
  await upsertRows(
    db,
    cardStates,
    cards.map((card) => ({ ...card, updatedAt: restamp(card.updatedAt, card.serverStamp) })),
  );

  // An undo must not bring a stamp of the wrong clock back.
  const before = (await db.select().from(undoableRating))[0]?.cardBefore;
  const rated = cards.find(({ termId }) => termId === before?.termId);
  if (before && rated && before.updatedAt > limit) {
    const updatedAt = restamp(before.updatedAt, rated.serverStamp);
    await db.update(undoableRating).set({ cardBefore: { ...before, updatedAt } });
  }
}
