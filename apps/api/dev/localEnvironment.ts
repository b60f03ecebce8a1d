import { randomBytes } from "node:crypto";

/** What a server needs to run against a local mailbox. The secret is new each time. */
export function localEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Wortvisite <codes@wortvisite.test>",
    AUTH_SECRET: randomBytes(32).toString("hex"),
  };
}
