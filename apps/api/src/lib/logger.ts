import { pino, type LevelWithSilent, type Logger } from "pino";

/** Leaves out the message: those of SMTP servers and of queries quote addresses and records. */
function outlineError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    smtpStatus: "responseCode" in error ? error.responseCode : undefined,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm),
    cause: outlineError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, serializers: { err: outlineError } });
}
