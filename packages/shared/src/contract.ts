import { z } from "zod";
import { SIGN_IN_CODE, SYNC_PAGE_RECORDS } from "./limits";
import { cardStateSchema, reviewLogSchema } from "./progress";
import { settingsSchema } from "./settings";
import { cleanTypedText } from "./typedText";
import { instantSchema, uiLanguageSchema } from "./values";

/** Every error code of the API, with its HTTP status. */
export const API_ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 400,
  confirmation_required: 400,
  unauthorized: 401,
  not_found: 404,
  stale_cursor: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
});

export const codeRequestSchema = z.object({
  email: z.string().overwrite(cleanTypedText).toLowerCase().max(254).pipe(z.email()),
  language: uiLanguageSchema,
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const challengeReplySchema = z.object({ challengeId: z.uuid() });

export const codeAnswerSchema = z.object({
  challengeId: z.uuid(),
  code: z
    .string()
    .overwrite((typed) => cleanTypedText(typed).replace(/[\s-]/g, ""))
    .regex(/^\d+$/)
    .length(SIGN_IN_CODE.digits),
});
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const linkReplySchema = z.object({ userId: z.uuid(), token: z.string().nonempty() });
export type LinkReply = z.infer<typeof linkReplySchema>;

export const pullReplySchema = z.object({
  cardStates: z.array(cardStateSchema),
  reviewLogs: z.array(reviewLogSchema),
  /** Null unless they changed after `since`. */
  settings: settingsSchema.nullable(),
  cursor: z.string().nonempty(),
  hasMore: z.boolean(),
  /** At most this many records follow, which lets a long restore show its progress. */
  remaining: z.int().nonnegative(),
  serverTime: instantSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const pushRequestSchema = z
  .object({
    cardStates: z.array(cardStateSchema),
    reviewLogs: z.array(reviewLogSchema),
    settings: settingsSchema.optional(),
  })
  .refine((push) => push.cardStates.length + push.reviewLogs.length <= SYNC_PAGE_RECORDS);
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** Stands for the Settings record among refusals; no term id can look like it. */
export const SETTINGS_RECORD_ID = "$settings";

export const pushReplySchema = z.object({
  refused: z.array(z.object({ id: z.string(), error: z.literal("stamp_in_future") })),
  serverTime: instantSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const reportReplySchema = z.object({ id: z.uuid() });
