import { Hono } from "hono";
import { checkDatabase } from "../lib/health";
import type { Services } from "../lib/services";

export function healthRoutes({ db }: Services) {
  return new Hono().get("/", async (c) => {
    await checkDatabase(db);
    return c.json({ status: "ok" });
  });
}
