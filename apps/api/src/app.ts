import { Hono, type MiddlewareHandler } from "hono";
import { ApiError } from "./lib/apiError";
import type { Services } from "./lib/services";
import { errorReply } from "./middleware/errorReply";
import { noStore } from "./middleware/noStore";
import { requestLog } from "./middleware/requestLog";
import { healthRoutes } from "./routes/health";
import { linkRoutes } from "./routes/link";
import { reportRoutes } from "./routes/reports";
import { syncRoutes } from "./routes/sync";

export function createApp(services: Services, outerMiddleware: MiddlewareHandler[]) {
  return new Hono()
    .use(...outerMiddleware, requestLog(services.logger), noStore)
    .route("/health", healthRoutes(services))
    .route("/auth/link", linkRoutes(services))
    .route("/sync", syncRoutes(services))
    .route("/reports", reportRoutes(services))
    .notFound((c) => errorReply(new ApiError("not_found"), c))
    .onError(errorReply);
}
