import { zValidator } from "@hono/zod-validator";
import { z } from "zod";
import { ApiError } from "../lib/apiError";

export function jsonBody<Schema extends z.ZodType>(schema: Schema) {
  // Compiling speeds up only the synchronous parse, which is not the validator's default.
  const compiled = z.compile(schema);
  return zValidator(
    "json",
    schema,
    ({ success }) => {
      if (!success) throw new ApiError("invalid_request");
    },
    { validationFunction: (_, body) => compiled.safeParse(body) },
  );
}
