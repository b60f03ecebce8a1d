import { createMiddleware } from "hono/factory";

/** Replies hold tokens and progress, which no proxy or phone may keep in its HTTP cache. */
export const noStore = createMiddleware((c, next) => {
  c.header("Cache-Control", "no-store");
  return next();
});
