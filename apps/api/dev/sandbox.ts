import { rateLimits, withConnection } from "@wortvisite/db";
import { createScratchDatabase } from "@wortvisite/db/dev";
import { readConfig } from "../src/config";
import { createLogger } from "../src/lib/logger";
import { startServer } from "../src/server";
import { localEnvironment } from "./localEnvironment";
import { localhostCors } from "./localhostCors";
import { startMailbox, type Mailbox, type ReceivedMail } from "./mailbox";

export interface SandboxApi {
  url: string;
  databaseUrl: string;
  codeFor: Mailbox["codeFor"];
  resetRateLimits: () => Promise<void>;
  stop: () => Promise<void>;
}

interface SandboxOptions {
  environment?: Record<string, string>;
  onMail?: (mail: ReceivedMail) => unknown;
}

/** The real API on a free loopback port, with a database and a mailbox of its own. */
export async function startSandboxApi(options: SandboxOptions = {}): Promise<SandboxApi> {
  const database = await createScratchDatabase();
  const mailbox = await startMailbox(options.onMail);
  const config = readConfig({
    ...localEnvironment(database.url, mailbox.smtpUrl),
    PORT: "0",
    ...options.environment,
  });
  const server = await startServer(config, createLogger("error"), [localhostCors]);

  return {
    url: `http://127.0.0.1:${server.port}`,
    databaseUrl: database.url,
    codeFor: mailbox.codeFor,
    async resetRateLimits() {
      await withConnection(database.url, (db) => db.delete(rateLimits));
    },
    async stop() {
      await server.stop();
      await Promise.all([mailbox.stop(), database.drop()]);
    },
  };
}
