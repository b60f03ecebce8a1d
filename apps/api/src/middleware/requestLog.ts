import { createMiddleware } from "hono/factory";
import { routePath } from "hono/route";
import type { Logger } from "pino";

/** Logs the route that matched and not the URL, so nothing that a client wrote gets into a log. */
export function requestLog(logger: Logger) {
  return createMiddleware(async (c, next) => {
    const startedAt = performance.now();
    await next();
    const request = {
      method: c.req.method,
      route: routePath(c, -1),
      status: c.res.status,
      ms: Math.round(performance.now() - startedAt),
    };
    if (request.status >= 500) logger.error({ ...request, err: c.error }, "request failed");
    else logger.info(request, "request");
  });
}
