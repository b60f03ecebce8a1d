import { randomUUID } from "node:crypto";
import {
  initialSettings,
  type CardState,
  type ErrorReport,
  type ReviewLog,
  type Settings,
} from "@wortvisite/shared";

/** A time in the past; a larger number gives a later one. */
export const stamp = (ms: number) => new Date(Date.UTC(2025, 2, 1) + ms).toISOString();

export const minutesAhead = (minutes: number) =>
  new Date(Date.now() + minutes * 60_000).toISOString();

export const newAddress = () => `${randomUUID()}@example.test`;

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

export const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();

export const aCard = (changes: Partial<CardState> = {}): CardState => ({
  termId: "dyspnoe",
  status: "review",
  easeFactor: 2.36,
  intervalDays: 3,
  repetitions: 2,
  lapses: 0,
  dueAt: stamp(3 * 86_400_000),
  lastReviewedAt: stamp(0),
  updatedAt: stamp(0),
  ...changes,
});

export const aLog = (changes: Partial<ReviewLog> = {}): ReviewLog => ({
  id: randomUUID(),
  termId: "dyspnoe",
  mode: "training",
  rating: "good",
  correct: true,
  at: stamp(0),
  ...changes,
});

export const someCards = (count: number, changes: Partial<CardState> = {}) =>
  times(count, (index) => aCard({ termId: `term-${index}`, ...changes }));

export const someLogs = (count: number) =>
  times(count, (index) => aLog({ termId: `term-${index}` }));

export const someSettings = (changes: Partial<Settings> = {}): Settings => ({
  ...initialSettings("en"),
  updatedAt: stamp(0),
  ...changes,
});

export const aReport = (changes: Partial<ErrorReport> = {}): ErrorReport => ({
  id: randomUUID(),
  termId: "dyspnoe",
  field: "en",
  comment: "The spelling is British.",
  createdAt: stamp(0),
  ...changes,
});
