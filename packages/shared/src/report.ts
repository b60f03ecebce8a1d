import { z } from "zod";
import { COMMENT_LENGTH } from "./limits";
import { countCodePoints } from "./typedText";
import { instantSchema, slugSchema } from "./values";

export const REPORT_FIELDS = ["meaning", "en", "la", "ar", "other"] as const;

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export function cleanComment(typed: string): string {
  return typed.replace(UNSTORABLE, "").trim();
}

export const errorReportSchema = z.object({
  id: z.uuid(),
  termId: slugSchema,
  field: z.enum(REPORT_FIELDS),
  comment: z
    .string()
    .overwrite(cleanComment)
    .refine((comment) => {
      const length = countCodePoints(comment);
      return length >= COMMENT_LENGTH.min && length <= COMMENT_LENGTH.max;
    }),
  createdAt: instantSchema,
});
export type ErrorReport = z.infer<typeof errorReportSchema>;
