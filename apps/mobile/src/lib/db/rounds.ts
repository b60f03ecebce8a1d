import { scoreOf } from "@wortvisite/learning";
import type { TestAnswer, TestRound } from "@wortvisite/shared";
import { and, desc, eq } from "drizzle-orm";
import { upsertRows } from "./bulk";
import type { Queries } from "./database";
import {
  disputableAnswer,
  retrainList,
  reviewLogs,
  terms,
  testRounds,
  type StoredTerm,
} from "./schema";
import { isCurrentTerm } from "./terms";

async function saveRound(db: Queries, round: TestRound, answers: TestAnswer[]): Promise<TestRound> {
  const saved = { ...round, answers, score: scoreOf(answers) };
  await upsertRows(db, testRounds, [saved]);
  return saved;
}

/** Logs the answer and returns the round with it. A test never changes a card. */
export async function storeAnswer(
  db: Queries,
  round: TestRound,
  answer: TestAnswer,
  { logId, now }: { logId: string; now: Date },
): Promise<TestRound> {
  const { termId, correct } = answer;
  const at = now.toISOString();
  await db
    .insert(reviewLogs)
    .values({ id: logId, termId, mode: "test", rating: null, correct, at });
  if (!correct) await db.insert(retrainList).values({ termId, missedAt: at }).onConflictDoNothing();
  if (round.kind === "written") {
    await (correct ? settleAnswer(db) : upsertRows(db, disputableAnswer, [{ id: 1, logId }]));
  }
  return saveRound(db, round, [...round.answers, answer]);
}

/** Counts the round's last answer as right after all. An earlier miss of the term still stands. */
export async function overruleAnswer(db: Queries, round: TestRound): Promise<TestRound> {
  const [disputed] = await db.delete(disputableAnswer).returning();
  const answer = round.answers.at(-1);
  if (!disputed || !answer) throw new Error("No answer can be overruled");

  const isItsLog = eq(reviewLogs.id, disputed.logId);
  await db.update(reviewLogs).set({ correct: true }).where(isItsLog);
  const answeredAt = db.select({ at: reviewLogs.at }).from(reviewLogs).where(isItsLog);
  await db
    .delete(retrainList)
    .where(and(eq(retrainList.termId, answer.termId), eq(retrainList.missedAt, answeredAt)));
  return saveRound(db, round, [...round.answers.slice(0, -1), { ...answer, correct: true }]);
}

/** Makes the last answer final, which frees it for sync. */
export async function settleAnswer(db: Queries): Promise<void> {
  await db.delete(disputableAnswer).where(eq(disputableAnswer.id, 1));
}

export function readRecentRounds(db: Queries, count: number): Promise<TestRound[]> {
  return db.select().from(testRounds).orderBy(desc(testRounds.startedAt)).limit(count);
}

/** The latest addition comes first. */
export async function readRetrainList(db: Queries): Promise<StoredTerm[]> {
  const rows = await db
    .select({ record: terms.record })
    .from(retrainList)
    .innerJoin(terms, and(eq(terms.id, retrainList.termId), isCurrentTerm))
    .orderBy(desc(retrainList.missedAt));
  return rows.map(({ record }) => record);
}
