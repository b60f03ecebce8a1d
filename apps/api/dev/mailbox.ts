import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { SIGN_IN_CODE } from "@wortvisite/shared";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const CODE_LINE = new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`, "m");
const WAIT_FOR_MAIL_MS = 20_000;

export interface ReceivedMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** The newest code mailed to the address. Hands each out once, and otherwise waits for one. */
  codeFor: (email: string) => Promise<string>;
  stop: () => Promise<void>;
}

/** An SMTP server on loopback that passes nothing on. A mail is refused if `onMail` throws. */
export async function startMailbox(onMail?: (mail: ReceivedMail) => unknown): Promise<Mailbox> {
  const unreadCodes = new Map<string, string | undefined>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(async ({ from, subject = "", text = "", html }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join();
          await onMail?.({ to, from: from?.text ?? "", subject, text, html: html || "" });
          unreadCodes.set(to, CODE_LINE.exec(text)?.[0]);
          arrivals.emit(to);
        })
        .then(() => done(), done);
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");

  async function codeFor(email: string): Promise<string> {
    const to = email.trim().toLowerCase();
    if (!unreadCodes.has(to)) {
      await once(arrivals, to, { signal: AbortSignal.timeout(WAIT_FOR_MAIL_MS) });
    }
    const code = unreadCodes.get(to);
    unreadCodes.delete(to);
    if (!code) throw new Error(`The mail to ${to} holds no unread code.`);
    return code;
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    codeFor,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
