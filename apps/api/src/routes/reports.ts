import { errorReportSchema } from "@wortvisite/shared";
import { Hono } from "hono";
import { storeReport } from "../lib/reports";
import type { Services } from "../lib/services";
import { optionalToken } from "../middleware/bearerToken";
import { smallBody } from "../middleware/bodySize";
import { clientNetwork } from "../middleware/clientNetwork";
import { jsonBody } from "../middleware/jsonBody";

export function reportRoutes({ db, limiter, proxyHops }: Services) {
  return new Hono().post(
    "/",
    optionalToken(db),
    smallBody,
    jsonBody(errorReportSchema),
    async (c) => {
      const report = c.req.valid("json");
      const userId = c.get("device")?.userId ?? null;
      await limiter.count("reports", userId ?? clientNetwork(c, proxyHops));
      await storeReport(db, report, userId);
      return c.json({ id: report.id }, 201);
    },
  );
}
