import { randomUUID } from "node:crypto";
import { SPECIALTIES } from "@wortvisite/content";
import { readCards } from "../../src/lib/db/cards";
import { installContent } from "../../src/lib/db/content";
import { storeRating, undoRating } from "../../src/lib/db/ratings";
import { overruleAnswer, storeAnswer } from "../../src/lib/db/rounds";
import { openTestDatabase } from "../support/sqlite";

export const NOW = new Date("2027-05-10T09:00");

export const aTerm = (id, changes = {}) => ({
  id,
  german: id,
  specialtyId: "general",
  type: "term",
  highYield: false,
  reviewedAt: null,
  ...changes,
});

export const aRound = (changes = {}) => ({
  id: randomUUID(),
  kind: "choice",
  startedAt: NOW.toISOString(),
  questionTermIds: ["ileus", "ulkus", "zyste"],
  answers: [],
  score: 0,
  ...changes,
});

/** The schema's version and every row of every table. */
export function contentsOf(sqlite) {
  const tables = sqlite.rows("select name from sqlite_schema where type = 'table'");
  const rows = tables.map(({ name }) => [name, sqlite.rows(`select * from ${name} order by 1`)]);
  return { ...sqlite.rows("pragma user_version")[0], ...Object.fromEntries(rows) };
}

/** An empty device store, and what a learner does to it. */
export async function openStore(clock = () => NOW) {
  const { database, sqlite } = await openTestDatabase();
  const cardOf = async (termId) =>
    (await database.read((db) => readCards(db, [termId]))).get(termId);

  return {
    ...database,
    sqlite,
    cardOf,
    logs: () => sqlite.rows("select * from review_logs order by rowid"),
    install: (version, terms) =>
      installContent(database, { version, specialties: SPECIALTIES, loadTerms: async () => terms }),
    async rate(termId, rating = "good", changes = {}) {
      const shownWith = await cardOf(termId);
      const given = {
        logId: randomUUID(),
        termId,
        shownWith,
        rating,
        mode: "training",
        now: clock(),
      };
      return database.write((db) => storeRating(db, { ...given, ...changes }));
    },
    undo: () => database.write(undoRating),
    answer: (round, termId, correct, { chosen = "Darm", now = clock() } = {}) =>
      database.write((db) =>
        storeAnswer(db, round, { termId, chosen, correct }, { logId: randomUUID(), now }),
      ),
    overrule: (round) => database.write((db) => overruleAnswer(db, round)),
  };
}
