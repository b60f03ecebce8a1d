import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { failureReason, openPool, type Database } from "@wortvisite/db";
import { API_TIMEOUT_MS } from "@wortvisite/shared";
import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";
import { createApp } from "./app";
import type { Config } from "./config";
import { checkDatabase } from "./lib/health";
import { keyedHasher } from "./lib/keyedHash";
import { purgeExpired } from "./lib/purge";
import { createRateLimiter } from "./lib/rateLimiter";
import { createSmtpMailer } from "./lib/smtpMailer";

const PURGE_EVERY_MS = 5 * 60_000;

/** Longer than a proxy's usual 60 s, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Answers the requests in progress, then lets go of the port and the database. */
  stop: () => Promise<void>;
}

async function requireDatabase(db: Database): Promise<void> {
  try {
    await checkDatabase(db);
  } catch (cause) {
    throw new Error(`DATABASE_URL must lead to a migrated database: ${failureReason(cause)}`, {
      cause,
    });
  }
}

async function drain(server: Server): Promise<void> {
  // Node closes only the connections that are idle right now, and keeps serving the others.
  server.prependListener("request", (_, response) => response.setHeader("Connection", "close"));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), API_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  config: Config,
  logger: Logger,
  outerMiddleware: MiddlewareHandler[] = [],
): Promise<RunningServer> {
  const db = openPool(config.DATABASE_URL, (err) => logger.warn({ err }, "connection lost"));
  const keyedHash = keyedHasher(config.AUTH_SECRET);
  const app = createApp(
    {
      db,
      logger,
      keyedHash,
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      limiter: createRateLimiter(db, keyedHash),
      proxyHops: config.PROXY_HOPS,
    },
    outerMiddleware,
  );
  const handle = getRequestListener(app.fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: 2 * API_TIMEOUT_MS },
    (request, response) => void handle(request, response),
  );

  try {
    await requireDatabase(db);
    await purgeExpired(db);
    await once(server.listen(config.PORT, config.HOST), "listening");
  } catch (error) {
    await db.$client.end();
    throw error;
  }

  const purging = setInterval(() => {
    purgeExpired(db).catch((err: unknown) => logger.warn({ err }, "purge failed"));
  }, PURGE_EVERY_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(purging);
      await drain(server);
      await db.$client.end();
    },
  };
}
