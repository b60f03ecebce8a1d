import type { ApiErrorCode } from "@wortvisite/shared";

/** A refusal that the client receives as its code. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super("rate_limited");
  }
}
