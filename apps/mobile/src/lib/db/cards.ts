import type { CardState } from "@wortvisite/shared";
import { getTableColumns, sql } from "drizzle-orm";
import { isAmong, selectMany } from "./bulk";
import type { Queries } from "./database";
import { cardStates } from "./schema";

const { serverStamp, ...cardColumns } = getTableColumns(cardStates);
export { cardColumns };

const byTermId = (cards: CardState[]) => new Map(cards.map((card) => [card.termId, card]));

export async function readAllCards(db: Queries): Promise<Map<string, CardState>> {
  return byTermId(await selectMany(db, cardColumns, sql`${cardStates}`));
}

export async function readCards(db: Queries, termIds: string[]): Promise<Map<string, CardState>> {
  return byTermId(
    await db.select(cardColumns).from(cardStates).where(isAmong(cardStates.termId, termIds)),
  );
}

/** Stores a change made on this device, which leaves the row unsent. */
export async function saveCard(db: Queries, card: CardState): Promise<void> {
  await db
    .insert(cardStates)
    .values(card)
    .onConflictDoUpdate({ target: cardStates.termId, set: card });
}
