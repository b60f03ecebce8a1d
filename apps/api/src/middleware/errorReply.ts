import { isOutage } from "@wortvisite/db";
import { API_ERROR_STATUS, type ApiErrorCode } from "@wortvisite/shared";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { ApiError, RateLimitError } from "../lib/apiError";

function codeOf(error: Error): ApiErrorCode {
  if (error instanceof ApiError) return error.code;
  if (isOutage(error)) return "unavailable";
  const bodyIsMalformed = error instanceof HTTPException && error.status === 400;
  const bodyBrokeOff = "code" in error && error.code === "ECONNRESET";
  return bodyIsMalformed || bodyBrokeOff ? "invalid_request" : "internal";
}

export function errorReply(error: Error, c: Context): Response {
  if (error instanceof RateLimitError) c.header("Retry-After", String(error.retryAfterSeconds));
  const code = codeOf(error);
  return c.json({ error: code }, API_ERROR_STATUS[code]);
}
