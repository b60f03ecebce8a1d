import {
  applyFilter,
  drawDirection,
  drawOptions,
  drawRoundTerms,
  drawWrittenDirection,
  WRITTEN_ROUND_MINUTES,
  wordingOf,
  type AnswerGrade,
  type Question,
} from "@wortvisite/learning";
import type { TestRound } from "@wortvisite/shared";
import { addMinutes } from "date-fns/addMinutes";
import { create } from "zustand";
import { overruleAnswer, settleAnswer, storeAnswer } from "../lib/db/rounds";
import type { StoredTerm } from "../lib/db/schema";
import { createTapGuard } from "../lib/tapGuard";
import { loadCollection } from "./collection";
import { noteProgress } from "./progress";
import { database, services } from "./services";
import { useSettings } from "./settings";
import { syncInBackground } from "./sync";

export interface RoundQuestion extends Question<StoredTerm> {
  /** Empty in a written round. */
  options: string[];
}

export interface OpenRound {
  record: TestRound;
  questions: RoundQuestion[];
  /** Of the question on show, which is answered if the record has an answer here. */
  index: number;
  /** Of the typed answer to the question on show. */
  grade: AnswerGrade | null;
  deadline: Date | null;
}

export const useRound = create<{ round: OpenRound | null }>(() => ({ round: null }));

const GRADER_DELAY_MS = 100;

const unlessBusy = createTapGuard();

export async function startRound(kind: TestRound["kind"], isTimed: boolean): Promise<void> {
  const { terms, grader } = await database.read(loadCollection);
  const drawn = drawRoundTerms(applyFilter(terms, useSettings.getState()), Math.random);
  const questions = drawn.map((term): RoundQuestion => {
    if (kind === "written") return { ...drawWrittenDirection(term, Math.random), options: [] };
    const { asked } = drawDirection(term, Math.random);
    const options = drawOptions(term, terms, Math.random).map((option) =>
      wordingOf({ term: option, asked }),
    );
    return { term, asked, options };
  });
  // Built while the first question is read, so that neither it nor its answer waits.
  if (kind === "written") setTimeout(grader, GRADER_DELAY_MS);

  const now = new Date();
  const record = {
    id: services().newId(),
    kind,
    startedAt: now.toISOString(),
    questionTermIds: drawn.map(({ id }) => id),
    answers: [],
    score: 0,
  };
  const deadline = isTimed ? addMinutes(now, WRITTEN_ROUND_MINUTES) : null;
  useRound.setState({ round: { record, questions, index: 0, grade: null, deadline } });
}

/** Applies a change that has to be stored first. `change` gives null where there is nothing to do. */
function updateRound(
  change: (round: OpenRound) => Promise<Partial<OpenRound> | null>,
): Promise<void> {
  return unlessBusy(async () => {
    const { round } = useRound.getState();
    const changed = round && (await change(round));
    if (!changed) return;
    useRound.setState({ round: { ...round, ...changed } });
    noteProgress();
  });
}

/** `chosen` is the picked option or the typed text. */
export function answerQuestion(chosen: string): Promise<void> {
  return updateRound(async ({ record, questions, index }) => {
    const question = questions[index];
    if (!question || record.answers.length > index) return null;
    const { grader } = await database.read(loadCollection);
    const grade =
      record.kind === "written" ? grader()(question.term, question.asked, chosen) : null;
    const correct = grade ? grade.verdict !== "wrong" : chosen === wordingOf(question);
    const answer = { termId: question.term.id, chosen, correct };
    const moment = { logId: services().newId(), now: new Date() };
    return { grade, record: await database.write((db) => storeAnswer(db, record, answer, moment)) };
  });
}

export function overruleGrade(): Promise<void> {
  return updateRound(async ({ record, index }) =>
    record.answers[index]?.correct === false
      ? { record: await database.write((db) => overruleAnswer(db, record)) }
      : null,
  );
}

export function showNextQuestion(): Promise<void> {
  return updateRound(async ({ record, grade }) => {
    if (grade?.verdict === "wrong") await database.write(settleAnswer);
    return { index: record.answers.length, grade: null };
  });
}

export async function leaveRound(): Promise<void> {
  await database.write(settleAnswer);
  syncInBackground();
}
