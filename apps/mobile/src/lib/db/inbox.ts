import { beatsServerCopy, type CardState } from "@wortvisite/shared";
import { upsertRows } from "./bulk";
import { readCards } from "./cards";
import type { Queries } from "./database";
import type { Records } from "./outbox";
import { cardStates, reviewLogs, undoableRating } from "./schema";

function laterOf(deviceCopy: CardState | null | undefined, serverCopy: CardState): CardState {
  return deviceCopy && beatsServerCopy(deviceCopy, serverCopy) ? deviceCopy : serverCopy;
}

async function mergeCards(db: Queries, pulled: CardState[]): Promise<void> {
  const own = await readCards(
    db,
    pulled.map(({ termId }) => termId),
  );
  const merged = pulled.map((card) => ({
    ...laterOf(own.get(card.termId), card),
    serverStamp: card.updatedAt,
  }));
  await upsertRows(db, cardStates, merged);

  // The server sends a copy once, so an undo must not fall back behind it.
  const [undoable] = await db.select().from(undoableRating);
  const itsCard = pulled.find(({ termId }) => termId === undoable?.termId);
  if (itsCard)
    await db.update(undoableRating).set({ cardBefore: laterOf(undoable?.cardBefore, itsCard) });
}

/** Cards by the later stamp, logs as a union by id. */
export async function mergePulled(db: Queries, pulled: Records): Promise<void> {
  if (pulled.cardStates.length > 0) await mergeCards(db, pulled.cardStates);
  await upsertRows(
    db,
    reviewLogs,
    pulled.reviewLogs.map((log) => ({ ...log, sent: true })),
  );
}
