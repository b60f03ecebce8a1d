import { ratingOutcomes, type LoopMode } from "@wortvisite/learning";
import type { CardState, Rating } from "@wortvisite/shared";
import { eq } from "drizzle-orm";
import { stampAfter } from "./account";
import { upsertRows } from "./bulk";
import { readCards, saveCard } from "./cards";
import type { Queries } from "./database";
import { cardStates, retrainList, reviewLogs, undoableRating } from "./schema";

export interface RatingGiven {
  logId: string;
  termId: string;
  /** The state that the card was shown with. */
  shownWith: CardState | undefined;
  rating: Rating;
  mode: LoopMode;
  now: Date;
}

/** The card was rated elsewhere after it was shown here. */
export class StaleCardError extends Error {}

/** Stores the log and the new state, which it returns; null if the rating is only logged. */
export async function storeRating(db: Queries, given: RatingGiven): Promise<CardState | null> {
  const { logId, termId, shownWith, rating, mode, now } = given;
  const cardBefore = (await readCards(db, [termId])).get(termId);
  if (cardBefore?.lastReviewedAt !== shownWith?.lastReviewedAt) throw new StaleCardError(termId);

  const outcome = ratingOutcomes(termId, cardBefore, mode, now)[rating];
  const card = outcome && {
    ...outcome,
    updatedAt: await stampAfter(db, cardBefore?.updatedAt, now),
  };
  if (card) await saveCard(db, card);

  const correct = rating !== "again";
  await db
    .insert(reviewLogs)
    .values({ id: logId, termId, mode, rating, correct, at: now.toISOString() });
  const [cleared] = correct
    ? await db.delete(retrainList).where(eq(retrainList.termId, termId)).returning()
    : [];
  await upsertRows(db, undoableRating, [
    { id: 1, logId, termId, cardBefore: cardBefore ?? null, missedAt: cleared?.missedAt ?? null },
  ]);
  return card;
}

/** Takes the last rating back and returns the card as it is again; null if the term is new again. */
export async function undoRating(db: Queries): Promise<CardState | null> {
  const [undone] = await db.delete(undoableRating).returning();
  if (!undone) throw new Error("No rating can be undone");
  const { logId, termId, cardBefore, missedAt } = undone;

  await db.delete(reviewLogs).where(eq(reviewLogs.id, logId));
  if (cardBefore) await saveCard(db, cardBefore);
  else await db.delete(cardStates).where(eq(cardStates.termId, termId));
  if (missedAt) await upsertRows(db, retrainList, [{ termId, missedAt }]);
  return cardBefore;
}

/** Makes the last rating final, which frees it for sync. */
export async function settleRating(db: Queries): Promise<void> {
  await db.delete(undoableRating).where(eq(undoableRating.id, 1));
}
