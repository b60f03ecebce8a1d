import { z } from "zod";
import { DAILY_GOAL } from "./limits";
import { TERM_TYPES } from "./term";
import { cleanTypedText } from "./typedText";
import { EPOCH, instantSchema, slugSchema, uiLanguageSchema, type UiLanguage } from "./values";

export const THEME_CHOICES = ["system", "light", "dark"] as const;

const dailyGoalSchema = z.int().min(DAILY_GOAL.min).max(DAILY_GOAL.max);

export const typedGoalSchema = z
  .string()
  .overwrite(cleanTypedText)
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(dailyGoalSchema);

export const settingsSchema = z.object({
  dailyGoal: dailyGoalSchema,
  reminderEnabled: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  uiLanguage: uiLanguageSchema,
  theme: z.enum(THEME_CHOICES),
  filterHighYieldOnly: z.boolean(),
  filterSpecialtyIds: z.array(slugSchema).max(100),
  filterTypes: z.array(z.enum(TERM_TYPES)).max(TERM_TYPES.length),
  examDate: z.iso.date().nullable().default(null),
  updatedAt: instantSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty list of specialties or types means all. */
export type TermFilter = Pick<
  Settings,
  "filterHighYieldOnly" | "filterSpecialtyIds" | "filterTypes"
>;

export const NO_FILTER: TermFilter = {
  filterHighYieldOnly: false,
  filterSpecialtyIds: [],
  filterTypes: [],
};

/** Stamped with the epoch, so that a fresh install never overwrites a backup. */
export function initialSettings(uiLanguage: UiLanguage): Settings {
  return {
    dailyGoal: DAILY_GOAL.initial,
    reminderEnabled: false,
    reminderTime: "19:00",
    uiLanguage,
    theme: "system",
    ...NO_FILTER,
    examDate: null,
    updatedAt: EPOCH,
  };
}
