import { once } from "node:events";
import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

const SEND_TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    {
      url,
      dnsTimeout: SEND_TIMEOUT_MS,
      connectionTimeout: SEND_TIMEOUT_MS,
      greetingTimeout: SEND_TIMEOUT_MS,
      socketTimeout: SEND_TIMEOUT_MS,
    },
    { from, headers: { "Auto-Submitted": "auto-generated" } },
  );
  return {
    async send(mail) {
      // The transport's timeouts bound each step, but not their sum.
      const deadline = AbortSignal.timeout(SEND_TIMEOUT_MS);
      await Promise.race([transport.sendMail(mail), once(deadline, "abort")]);
      deadline.throwIfAborted();
    },
  };
}
