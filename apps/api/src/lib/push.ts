import type { PooledDatabase } from "@wortvisite/db";
import {
  beatsServerCopy,
  latestAcceptedStamp,
  SETTINGS_RECORD_ID,
  type CardState,
  type PushReply,
  type PushRequest,
} from "@wortvisite/shared";
import { ApiError } from "./apiError";
import { mergeRecords } from "./mergeRecords";

/** An upsert may touch a row only once, so repeats of a term are settled beforehand. */
function latestOfEachTerm(cards: CardState[]): CardState[] {
  const latest = new Map<string, CardState>();
  for (const card of cards) {
    const kept = latest.get(card.termId);
    if (!kept || beatsServerCopy(card, kept)) latest.set(card.termId, card);
  }
  return [...latest.values()];
}

export async function acceptPush(
  db: PooledDatabase,
  userId: string,
  { cardStates, reviewLogs, settings }: PushRequest,
): Promise<PushReply> {
  const latestStamp = latestAcceptedStamp(Date.now());
  const isAhead = ({ updatedAt }: { updatedAt: string }) => updatedAt > latestStamp;
  const settingsAreAhead = settings !== undefined && isAhead(settings);

  const accountExists = await mergeRecords(db, userId, {
    cardStates: latestOfEachTerm(cardStates.filter((card) => !isAhead(card))),
    reviewLogs,
    settings: settingsAreAhead ? undefined : settings,
  });
  if (!accountExists) throw new ApiError("unauthorized");

  const refusedIds = cardStates.filter(isAhead).map(({ termId }) => termId);
  if (settingsAreAhead) refusedIds.unshift(SETTINGS_RECORD_ID);
  return {
    refused: refusedIds.map((id) => ({ id, error: "stamp_in_future" })),
    serverTime: new Date().toISOString(),
  };
}
