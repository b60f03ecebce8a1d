import { pushRequestSchema } from "@wortvisite/shared";
import { Hono } from "hono";
import { compress } from "hono/compress";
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
import { jsonBody } from "../middleware/jsonBody";

export function syncRoutes({ db, limiter }: Services) {
  const linked = requiredToken(db);
  const limited = createMiddleware<{ Variables: { device: LinkedDevice } }>(async (c, next) => {
    await limiter.count("accountSyncs", c.get("device").userId);
    await next();
  });

  return new Hono()
    .get("/", linked, limited, compress(), async (c) => {
      const since = c.req.query("since");
      const page = await pullPage(
        db,
        c.get("device").userId,
        since ? parseCursor(since) : undefined,
      );
      return c.body(page, 200, {
        "Content-Type": "application/json",
        "Content-Length": String(Buffer.byteLength(page)),
      });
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
