import type { Article } from "./term";
import type { Instant } from "./values";

export const ANSWER_LANGUAGES = ["de", "en", "la", "ar"] as const;
export type AnswerLanguage = (typeof ANSWER_LANGUAGES)[number];

export interface AnatomySystem {
  id: string;
  nameDe: string;
  nameEn: string;
  nameAr: string;
  imageAsset: string;
  /** The image's width divided by its height. */
  aspectRatio: number;
}

export interface AnatomyLabel {
  id: string;
  systemId: string;
  /** From 0 at the image's left edge to 1 at its right. */
  x: number;
  /** From 0 at the image's top to 1 at its bottom. */
  y: number;
  /** A singular without its article, with a leading adjective in lower case: "rechter Vorhof". */
  de: string;
  article: Article;
  en: string;
  la: string | null;
  ar: string;
  /** The ids of all labels that are also true of this one's spot. */
  partOf: string[];
}

export interface AnatomyQuizResult {
  id: string;
  systemId: string;
  language: AnswerLanguage;
  score: number;
  total: number;
  at: Instant;
}
