export const DAILY_GOAL = { min: 5, max: 100, initial: 20 } as const;

/** In code points, after trimming. */
export const COMMENT_LENGTH = { min: 5, max: 500 } as const;

export const MIN_EASE = 1.3;
export const MAX_INTERVAL_DAYS = 36_500;

export const SIGN_IN_CODE = {
  digits: 6,
  lifetimeMinutes: 10,
  attempts: 5,
  resendAfterSeconds: 30,
} as const;

/** Cards and logs together, in one push or one pulled page. */
export const SYNC_PAGE_RECORDS = 2000;

/** How far ahead of the server's clock an `updatedAt` may be. */
export const MAX_STAMP_LEAD_MS = 5 * 60_000;

export const API_TIMEOUT_MS = 15_000;
