import type { ApiErrorCode } from "@wortvisite/shared";

/** The server's own codes, and the ways of not getting an answer from it. */
export type ApiFailure = ApiErrorCode | "no_server" | "unreachable" | "timeout" | "bad_reply";

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    readonly retryAfterSeconds?: number,
  ) {
    super(`The API call failed: ${failure}`);
  }
}

export function failedWith(error: unknown, ...failures: ApiFailure[]): boolean {
  return error instanceof ApiError && failures.includes(error.failure);
}
