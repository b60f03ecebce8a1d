import { codeAnswerSchema, codeRequestSchema } from "@wortvisite/shared";
import { Hono } from "hono";
import { linkDevice } from "../lib/accounts";
import type { Services } from "../lib/services";
import { redeemCode, sendCode } from "../lib/signInCodes";
import { revokeToken } from "../lib/tokens";
import { requiredToken } from "../middleware/bearerToken";
import { smallBody } from "../middleware/bodySize";
import { clientNetwork } from "../middleware/clientNetwork";
import { jsonBody } from "../middleware/jsonBody";

export function linkRoutes(services: Services) {
  const { db, limiter, proxyHops } = services;
  return new Hono()
    .post("/", smallBody, jsonBody(codeAnswerSchema.or(codeRequestSchema)), async (c) => {
      const step = c.req.valid("json");
      const client = clientNetwork(c, proxyHops);

      if ("code" in step) {
        await limiter.count("clientAnswers", client);
        return c.json(await linkDevice(db, await redeemCode(services, step)));
      }

      await limiter.count("clientSends", client);
      const challengeId = await limiter.countIfDone(
        ["addressResend", "addressHourly", "addressDaily"],
        step.email,
        () => sendCode(services, step),
      );
      return c.json({ challengeId }, 202);
    })
    .delete("/", requiredToken(db), smallBody, async (c) => {
      await revokeToken(db, c.get("device"));
      return c.body(null, 204);
    });
}
