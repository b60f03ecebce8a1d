import type {
  AnswerLanguage,
  CardState,
  ErrorReport,
  Rating,
  ReviewLog,
  Term,
  TermType,
  TestAnswer,
  TestRound,
} from "@wortvisite/shared";
import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

const flag = () => integer({ mode: "boolean" }).notNull();

/** The key of a table that holds one row at most. */
const onlyRow = () => integer().primaryKey().default(1);

export type StoredTerm = Term & {
  /** Another term has the same headword, so this one is shown with its specialty. */
  ambiguous?: true;
};

export const content = sqliteTable("content", {
  id: onlyRow(),
  version: integer().notNull(),
  reviewedTerms: integer().notNull(),
});

export const terms = sqliteTable(
  "terms",
  {
    id: text().primaryKey(),
    /** The place in teaching order; null hides a term that a release removed. */
    position: integer(),
    specialtyId: text().notNull(),
    type: text().$type<TermType>().notNull(),
    highYield: flag(),
    record: text({ mode: "json" }).$type<StoredTerm>().notNull(),
  },
  // A launch reads only this index, never the records.
  (t) => [index("terms_outline").on(t.position, t.id, t.specialtyId, t.type, t.highYield)],
);

export const cardStates = sqliteTable(
  "card_states",
  {
    termId: text().primaryKey(),
    status: text().$type<CardState["status"]>().notNull(),
    easeFactor: real().notNull(),
    intervalDays: real().notNull(),
    repetitions: integer().notNull(),
    lapses: integer().notNull(),
    dueAt: text().notNull(),
    lastReviewedAt: text(),
    updatedAt: text().notNull(),
    /** The `updatedAt` that the server is known to have seen. The row is unsent while they differ. */
    serverStamp: text(),
  },
  (t) => [
    index("card_states_unsent")
      .on(t.updatedAt)
      .where(sql`server_stamp is not updated_at`),
  ],
);

export const reviewLogs = sqliteTable(
  "review_logs",
  {
    id: text().primaryKey(),
    termId: text().notNull(),
    mode: text().$type<ReviewLog["mode"]>().notNull(),
    rating: text().$type<Rating>(),
    correct: flag(),
    at: text().notNull(),
    sent: flag().default(false),
  },
  (t) => [
    index("review_logs_history").on(t.at, t.correct),
    index("review_logs_unsent")
      .on(t.at)
      .where(sql`not sent`),
  ],
);

/** The last rating of the open loop. It is not sent while it stands here. */
export const undoableRating = sqliteTable("undoable_rating", {
  id: onlyRow(),
  logId: text().notNull(),
  termId: text().notNull(),
  cardBefore: text({ mode: "json" }).$type<CardState>(),
  /** Set if the rating took the term off the retrain list. */
  missedAt: text(),
});

export const retrainList = sqliteTable("retrain_list", {
  termId: text().primaryKey(),
  missedAt: text().notNull(),
});

export const testRounds = sqliteTable(
  "test_rounds",
  {
    id: text().primaryKey(),
    kind: text().$type<TestRound["kind"]>().notNull(),
    startedAt: text().notNull(),
    questionTermIds: text({ mode: "json" }).$type<string[]>().notNull(),
    answers: text({ mode: "json" }).$type<TestAnswer[]>().notNull(),
    score: integer().notNull(),
  },
  (t) => [index("test_rounds_recent").on(t.startedAt)],
);

/** A written answer that the learner may still overrule. It is not sent while it stands here. */
export const disputableAnswer = sqliteTable("disputable_answer", {
  id: onlyRow(),
  logId: text().notNull(),
});

export const anatomyQuizResults = sqliteTable("anatomy_quiz_results", {
  id: text().primaryKey(),
  systemId: text().notNull(),
  language: text().$type<AnswerLanguage>().notNull(),
  score: integer().notNull(),
  total: integer().notNull(),
  at: text().notNull(),
});

export const errorReports = sqliteTable("error_reports", {
  id: text().primaryKey(),
  termId: text().notNull(),
  field: text().$type<ErrorReport["field"]>().notNull(),
  comment: text().notNull(),
  createdAt: text().notNull(),
  sent: flag().default(false),
});

export const account = sqliteTable("account", {
  id: onlyRow(),
  /** New for each link, so that a late reply to an earlier one is recognised. */
  linkId: text(),
  userId: text(),
  email: text(),
  /** Outlives the link, so that linking another account can ask before merging. */
  lastUserId: text(),
  cursor: text(),
  lastSyncAt: text(),
  settingsServerStamp: text(),
  /** The server's clock minus the device's. */
  clockOffsetMs: real().notNull().default(0),
});
