import { schedule, type Random } from "@wortvisite/learning";
import type { CardState, ReviewLog } from "@wortvisite/shared";
import { millisecondsInDay } from "date-fns/constants";

export interface SampleSize {
  cards: number;
  logs: number;
  days: number;
}

const MISS_RATE = 0.15;
/** Makes some days busier than others. Below 1, the reviews stay in order. */
const UNEVENNESS = 0.5;

/** Made-up reviews over the days up to this time yesterday, and the cards they leave. */
export function sampleProgress(
  termIds: string[],
  size: SampleSize,
  now: Date,
  random: Random = Math.random,
) {
  const cards = new Map<string, CardState>();
  const reviewLogs: ReviewLog[] = [];
  for (let index = 0; index < size.logs; index += 1) {
    const termId = termIds[index % size.cards];
    if (termId === undefined) throw new RangeError(`There are only ${termIds.length} terms`);
    const evenDaysAgo = size.days * (1 - index / size.logs);
    const daysAgo = 1 + evenDaysAgo + UNEVENNESS * Math.sin(evenDaysAgo);
    const time = new Date(now.getTime() - daysAgo * millisecondsInDay);
    const at = time.toISOString();
    const rating = random() < MISS_RATE ? "again" : "good";
    cards.set(termId, { ...schedule(termId, cards.get(termId), rating, time), updatedAt: at });
    reviewLogs.push({
      id: crypto.randomUUID(),
      termId,
      mode: "training",
      rating,
      correct: rating === "good",
      at,
    });
  }
  return { cardStates: [...cards.values()], reviewLogs };
}
