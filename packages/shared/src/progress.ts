import { z } from "zod";
import { MAX_INTERVAL_DAYS, MIN_EASE } from "./limits";
import { instantSchema, slugSchema, type Instant } from "./values";

export const CARD_STATUSES = ["new", "learning", "review", "mastered"] as const;
export const REVIEW_MODES = ["training", "test", "retrain"] as const;

export const RATINGS = ["again", "hard", "good", "easy"] as const;
export type Rating = (typeof RATINGS)[number];

export const cardStateSchema = z.object({
  termId: slugSchema,
  status: z.enum(CARD_STATUSES),
  easeFactor: z.number().min(MIN_EASE),
  intervalDays: z.number().min(0).max(MAX_INTERVAL_DAYS),
  repetitions: z.int32().nonnegative(),
  lapses: z.int32().nonnegative(),
  dueAt: instantSchema,
  lastReviewedAt: instantSchema.nullable(),
  updatedAt: instantSchema,
});
export type CardState = z.infer<typeof cardStateSchema>;

export const reviewLogSchema = z.object({
  id: z.uuid(),
  termId: slugSchema,
  mode: z.enum(REVIEW_MODES),
  rating: z.enum(RATINGS).nullable(),
  correct: z.boolean(),
  at: instantSchema,
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;

export interface TestAnswer {
  termId: string;
  chosen: string;
  correct: boolean;
}

export interface TestRound {
  id: string;
  kind: "choice" | "written";
  startedAt: Instant;
  questionTermIds: string[];
  answers: TestAnswer[];
  score: number;
}
