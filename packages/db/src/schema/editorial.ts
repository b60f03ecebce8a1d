import { ARTICLES, TERM_TYPES, WORD_CLASSES } from "@wortvisite/shared";
import { boolean, date, doublePrecision, integer, pgSchema, text } from "drizzle-orm/pg-core";

/** The reviewers' workplace. Its views, triggers and role are written in SQL, in migrations/. */
export const editorial = pgSchema("editorial");

export const specialties = editorial.table("specialties", {
  id: text().primaryKey(),
  nameDe: text().notNull(),
  position: integer().notNull(),
});

/** What a sign-off vouches for. */
export const wordingColumns = () => ({
  german: text().notNull(),
  type: text({ enum: TERM_TYPES }).notNull().default("term"),
  wordClass: text({ enum: WORD_CLASSES }).notNull().default("noun"),
  article: text({ enum: ARTICLES }),
  plural: text(),
  pluralOnly: boolean().notNull().default(false),
  meaningDe: text().notNull(),
  otherMeanings: text().array(),
  synonyms: text().array(),
  en: text().notNull(),
  la: text(),
  ar: text().notNull(),
  examplePatient: text(),
  exampleReport: text(),
});

const termColumns = () => ({
  specialtyId: text()
    .notNull()
    .references(() => specialties.id),
  ...wordingColumns(),
  highYield: boolean().notNull().default(false),
  /** The teaching order within the specialty. 7.5 goes between 7 and 8, and null goes last. */
  position: doublePrecision(),
  reviewedAt: date(),
});

/** The working copy. */
export const terms = editorial.table("terms", {
  id: text().primaryKey(),
  ...termColumns(),
  retired: boolean().notNull().default(false),
});

/** The terms as the files last had them. The reference keeps their ids from being lost. */
export const releasedTerms = editorial.table("released_terms", {
  id: text()
    .primaryKey()
    .references(() => terms.id),
  ...termColumns(),
});

/** One row, which identifies the files behind `released_terms`. */
export const loadedFiles = editorial.table("loaded_files", {
  fingerprint: text().primaryKey(),
  contentVersion: integer().notNull(),
});
