import { once } from "node:events";
import { failureReason } from "@wortvisite/db";
import { readConfig } from "./config";
import { createLogger } from "./lib/logger";
import { startServer } from "./server";

async function serveUntilSignalled(): Promise<void> {
  const logger = createLogger("info");
  const server = await startServer(readConfig(), logger);
  const signalled = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info({ port: server.port }, "listening");
  await signalled;
  logger.info("stopping");
  await server.stop();
}

serveUntilSignalled().catch((error: unknown) => {
  console.error(failureReason(error));
  process.exitCode = 1;
});
