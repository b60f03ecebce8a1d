import { z } from "zod";
import { slugSchema } from "./values";

export const TERM_TYPES = ["term", "abbreviation"] as const;
export type TermType = (typeof TERM_TYPES)[number];

export const WORD_CLASSES = ["noun", "adjective", "verb", "phrase"] as const;

export const ARTICLES = ["der", "die", "das"] as const;
export type Article = (typeof ARTICLES)[number];

const wording = z
  .string()
  .max(300)
  .regex(/^\S+( \S+)*$/, "must be words with single spaces between them");

/** The keys are in the order of the content files. */
export const termSchema = z.strictObject({
  id: slugSchema,
  specialtyId: slugSchema,
  german: wording,
  type: z.enum(TERM_TYPES),
  wordClass: z.enum(WORD_CLASSES),
  article: z.enum(ARTICLES).optional(),
  plural: wording.optional(),
  pluralOnly: z.literal(true).optional(),
  meaningDe: wording,
  otherMeanings: z.array(wording).nonempty().optional(),
  synonyms: z.array(wording).nonempty().optional(),
  en: wording,
  la: wording.nullable(),
  ar: wording,
  highYield: z.boolean(),
  examples: z.strictObject({ patient: wording, report: wording }).optional(),
  reviewedAt: z.iso.date().nullable(),
  contentVersion: z.int().positive(),
});
export type Term = z.infer<typeof termSchema>;

/** What filters, the queue and statistics need to know of a term. */
export type TermOutline = Pick<Term, "id" | "specialtyId" | "type" | "highYield">;

export interface Specialty {
  id: string;
  nameDe: string;
  nameEn: string;
  nameAr: string;
  order: number;
}
