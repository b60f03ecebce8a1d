import { zValidator } from "@hono/zod-validator";
import type { ZodType } from "zod";
import { ApiError } from "../lib/apiError";

export function jsonBody<Schema extends ZodType>(schema: Schema) {
  return zValidator("json", schema, ({ success }) => {
    if (!success) throw new ApiError("invalid_request");
  });
}
