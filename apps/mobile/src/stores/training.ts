import {
  advanceLoop,
  keepDueAndNew,
  openLoop,
  type CardLoop,
  type LoopMode,
  type Schedule,
} from "@wortvisite/learning";
import type { CardState, Instant, Rating } from "@wortvisite/shared";
import { create } from "zustand";
import { settleRating, StaleCardError, storeRating, undoRating } from "../lib/db/ratings";
import type { StoredTerm } from "../lib/db/schema";
import { readTerms } from "../lib/db/terms";
import { createTapGuard } from "../lib/tapGuard";
import { loadCards, noteCard, useProgress } from "./progress";
import { database, services } from "./services";
import { syncInBackground } from "./sync";
import { showToast } from "./toast";

export interface ShownCard {
  term: StoredTerm;
  state: CardState | undefined;
  isRevealed: boolean;
}

interface Training {
  mode: LoopMode;
  terms: ReadonlyMap<string, StoredTerm>;
  loop: CardLoop;
  /** Null once the loop is over. */
  shown: ShownCard | null;
  /** What an undo goes back to. */
  beforeRating: { loop: CardLoop; termId: string; trainedAt: Instant | undefined } | null;
}

export const useTraining = create<Training>(() => ({
  mode: "training",
  terms: new Map(),
  loop: openLoop([], []),
  shown: null,
  beforeRating: null,
}));

const unlessBusy = createTapGuard();

function show(dealt: CardLoop, beforeRating: Training["beforeRating"]): void {
  const { mode, terms } = useTraining.getState();
  const { cards } = useProgress.getState();
  const loop = mode === "training" ? keepDueAndNew(dealt, cards, new Date()) : dealt;
  const [termId] = loop.pendingIds;
  const term = termId === undefined ? undefined : terms.get(termId);
  const shown = term ? { term, state: cards.get(term.id), isRevealed: false } : null;
  useTraining.setState({ loop, shown, beforeRating });
}

export async function startLoop(
  mode: LoopMode,
  termIds: readonly string[],
  waiting: readonly Schedule[] = [],
): Promise<void> {
  const allIds = [...termIds, ...waiting.map(({ termId }) => termId)];
  const records = await database.read((db) => readTerms(db, allIds));
  const terms = new Map(records.map((term) => [term.id, term]));
  useTraining.setState({ mode, terms });
  show(
    openLoop(
      termIds.filter((id) => terms.has(id)),
      waiting,
    ),
    null,
  );
}

export function revealCard(): void {
  useTraining.setState(({ shown }) => ({ shown: shown && { ...shown, isRevealed: true } }));
}

/** The next card comes only once the rating is stored. */
export function rateCard(rating: Rating): Promise<void> {
  return unlessBusy(async () => {
    const { shown, loop, mode, beforeRating } = useTraining.getState();
    if (!shown?.isRevealed) return;
    const termId = shown.term.id;
    const now = new Date();
    const given = { logId: services().newId(), termId, shownWith: shown.state, rating, mode, now };
    try {
      const card = await database.write((db) => storeRating(db, given));
      const trainedAt = useProgress.getState().trainedAt.get(termId);
      noteCard(termId, card ?? shown.state, mode === "training" ? now.toISOString() : trainedAt);
      show(advanceLoop(loop, rating, card, now), { loop, termId, trainedAt });
    } catch (error) {
      if (!(error instanceof StaleCardError)) throw error;
      await loadCards();
      show(loop, beforeRating);
      showToast("training.stale", "danger");
    }
  });
}

export function undoLastRating(): Promise<void> {
  return unlessBusy(async () => {
    const { beforeRating } = useTraining.getState();
    if (!beforeRating) return;
    const card = await database.write(undoRating);
    noteCard(beforeRating.termId, card ?? undefined, beforeRating.trainedAt);
    show(beforeRating.loop, null);
    revealCard();
  });
}

export async function leaveLoop(): Promise<void> {
  await database.write(settleRating);
  syncInBackground();
}
