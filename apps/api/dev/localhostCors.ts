import { cors } from "hono/cors";

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The browser build calls from another port. Phones need no CORS, so production has none. */
export const localhostCors = cors({
  origin: (origin) => (LOCAL_ORIGIN.test(origin) ? origin : null),
  exposeHeaders: ["Retry-After"],
  maxAge: 86_400,
});
