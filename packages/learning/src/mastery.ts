import type { TermOutline } from "@wortvisite/shared";
import type { Standing } from "./dailyQueue";

export interface Mastery {
  total: number;
  /** Rated at least once, so it includes the mastered. */
  seen: number;
  mastered: number;
}

export function masteryOf(
  { terms, cards }: Pick<Standing, "terms" | "cards">,
  isCounted: (term: TermOutline) => boolean,
): Mastery {
  const statuses = terms.filter(isCounted).map(({ id }) => cards.get(id)?.status);
  return {
    total: statuses.length,
    seen: statuses.filter((status) => status !== undefined).length,
    mastered: statuses.filter((status) => status === "mastered").length,
  };
}
