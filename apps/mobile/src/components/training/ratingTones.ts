import type { Rating } from "@wortvisite/shared";
import type { Tone } from "../../theme/tones";

export const RATING_TONES: Record<Rating, Tone> = {
  again: "danger",
  hard: "warning",
  good: "success",
  easy: "primary",
};
