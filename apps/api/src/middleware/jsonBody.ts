import { validator } from "hono/validator";
import { z } from "zod";
import { ApiError } from "../lib/apiError";

export function jsonBody<Body extends object>(schema: z.ZodType<Body>) {
  const compiled = z.compile(schema);
  return validator("json", (body) => {
    // This stops at the first fault. A parse lists them all, and one megabyte can hold millions.
    if (!compiled.validate(body)) throw new ApiError("invalid_request");
    return compiled.parse(body);
  });
}
