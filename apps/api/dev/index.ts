import { failureReason } from "@wortvisite/db";
import { prepareDevDatabase } from "@wortvisite/db/dev";
import { readConfig } from "../src/config";
import { createLogger } from "../src/lib/logger";
import { startServer } from "../src/server";
import { localEnvironment } from "./localEnvironment";
import { localhostCors } from "./localhostCors";
import { startMailbox } from "./mailbox";

const databaseUrl = await prepareDevDatabase().catch((error: unknown) => {
  console.log(
    `The app runs without its API: no PostgreSQL at DATABASE_URL (${failureReason(error)}). See .env.example.`,
  );
  // Studying needs no server, so this must not fail the command that also serves the app.
  process.exit(0);
});

const mailbox = await startMailbox(({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`),
);
const config = readConfig({ ...process.env, ...localEnvironment(databaseUrl, mailbox.smtpUrl) });
const { port } = await startServer(config, createLogger("warn"), [localhostCors]);
console.log(`The API is at http://localhost:${port}. Its sign-in mails are printed here.`);
