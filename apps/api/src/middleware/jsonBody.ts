import { zValidator } from "@hono/zod-validator";
import { bodyLimit } from "hono/body-limit";
import type { ZodType } from "zod";
import { ApiError } from "../lib/apiError";

export function bodyUpTo(kibibytes: number) {
  return bodyLimit({
    maxSize: kibibytes * 1024,
    onError() {
      throw new ApiError("too_large");
    },
  });
}

export function jsonBody<Schema extends ZodType>(schema: Schema) {
  return zValidator("json", schema, ({ success }) => {
    if (!success) throw new ApiError("invalid_request");
  });
}
