import { z } from "zod";

/** A UTC time as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;

export const EPOCH: Instant = new Date(0).toISOString();

export const instantSchema = z.iso
  .datetime({ abort: true })
  .overwrite((time) => (time.length === EPOCH.length ? time : new Date(time).toISOString()))
  .refine((time) => time >= EPOCH);

export const slugSchema = z
  .string()
  .max(100)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

export const UI_LANGUAGES = ["de", "en", "ar"] as const;
export const uiLanguageSchema = z.enum(UI_LANGUAGES);
export type UiLanguage = z.infer<typeof uiLanguageSchema>;
