import type { Standing } from "@wortvisite/learning";
import type { CardState, Instant } from "@wortvisite/shared";
import { create } from "zustand";
import { readAllCards } from "../lib/db/cards";
import { readTrainedAt } from "../lib/db/history";
import { readOutlines } from "../lib/db/terms";
import { database } from "./services";

/** All that grows with the collection is kept in memory. Logs, which grow with time, never are. */
export interface Progress extends Standing {
  cards: ReadonlyMap<string, CardState>;
  /** Rises with every stored change, so that screens read their figures again. */
  revision: number;
}

export const useProgress = create<Progress>(() => ({
  terms: [],
  cards: new Map(),
  trainedAt: new Map(),
  revision: 0,
}));

export function noteProgress(change: Partial<Progress> = {}): void {
  useProgress.setState(({ revision }) => ({ ...change, revision: revision + 1 }));
}

export async function loadTermOutlines(): Promise<void> {
  noteProgress({ terms: await database.read(readOutlines) });
}

export async function loadCards(): Promise<void> {
  noteProgress(
    await database.read(async (db) => ({
      cards: await readAllCards(db),
      trainedAt: await readTrainedAt(db, new Date()),
    })),
  );
}

function withEntry<Value>(map: ReadonlyMap<string, Value>, key: string, value: Value | undefined) {
  const copy = new Map(map);
  if (value === undefined) copy.delete(key);
  else copy.set(key, value);
  return copy;
}

export function noteCard(
  termId: string,
  card: CardState | undefined,
  at: Instant | undefined,
): void {
  const { cards, trainedAt } = useProgress.getState();
  noteProgress({
    cards: withEntry(cards, termId, card),
    trainedAt: withEntry(trainedAt, termId, at),
  });
}
