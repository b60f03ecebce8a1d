import { pushRequestSchema } from "@wortvisite/shared";
import { Hono } from "hono";
import { createMiddleware } from "hono/factory";
import { deleteAccount } from "../lib/accounts";
import { ApiError } from "../lib/apiError";
import { parseCursor } from "../lib/cursor";
import { pullPage } from "../lib/pull";
import { acceptPush } from "../lib/push";
import type { Services } from "../lib/services";
import type { LinkedDevice } from "../lib/tokens";
import { requiredToken } from "../middleware/bearerToken";
import { pageSizedBody, smallBody } from "../middleware/bodySize";
import { compressedJson } from "../middleware/compressedJson";
import { jsonBody } from "../middleware/jsonBody";

export function syncRoutes({ db, limiter }: Services) {
  const linked = requiredToken(db);
  const limited = createMiddleware<{ Variables: { device: LinkedDevice } }>(async (c, next) => {
    await limiter.count("accountSyncs", c.get("device").userId);
    await next();
  });

  return new Hono()
    .get("/", linked, limited, async (c) => {
      const since = c.req.query("since");
      const cursor = since ? parseCursor(since) : undefined;
      return compressedJson(c, await pullPage(db, c.get("device").userId, cursor));
    })
    .post("/", linked, limited, pageSizedBody, jsonBody(pushRequestSchema), async (c) =>
      c.json(await acceptPush(db, c.get("device").userId, c.req.valid("json"))),
    )
    .delete("/", linked, smallBody, async (c) => {
      if (c.req.query("confirm") !== "true") throw new ApiError("confirmation_required");
      await deleteAccount(db, c.get("device").userId);
      return c.body(null, 204);
    });
}
