import { randomInt, randomUUID } from "node:crypto";
import { signInCodes } from "@wortvisite/db";
import { SIGN_IN_CODE, type CodeAnswer, type CodeRequest } from "@wortvisite/shared";
import { and, eq, lt, lte, not, sql } from "drizzle-orm";
import { composeCodeMail } from "../i18n/codeMail";
import { ApiError } from "./apiError";
import type { Services } from "./services";

const { digits, lifetimeMinutes, attempts } = SIGN_IN_CODE;

export const codeHasExpired = lte(signInCodes.expiresAt, sql`now()`);

/** Mails a new code, and returns the id of the challenge that it answers. */
export async function sendCode(
  { db, mailer, keyedHash }: Services,
  { email, language }: CodeRequest,
): Promise<string> {
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** digits)).padStart(digits, "0");
  await mailer.send(composeCodeMail(email, language, code)).catch((cause: unknown) => {
    throw new ApiError("mail_unavailable", { cause });
  });
  await db.insert(signInCodes).values({
    challengeId,
    email,
    codeHash: keyedHash(challengeId + code),
    expiresAt: sql`now() + make_interval(mins => ${lifetimeMinutes})`,
  });
  return challengeId;
}

/** Returns the address that a right code proves. One update counts, checks and spends. */
export async function redeemCode(
  { db, keyedHash }: Services,
  { challengeId, code }: CodeAnswer,
): Promise<string> {
  const [challenge] = await db
    .update(signInCodes)
    .set({
      attempts: sql`${signInCodes.attempts} + 1`,
      spent: eq(signInCodes.codeHash, keyedHash(challengeId + code)),
    })
    .where(
      and(
        eq(signInCodes.challengeId, challengeId),
        lt(signInCodes.attempts, attempts),
        not(signInCodes.spent),
        not(codeHasExpired),
      ),
    )
    .returning();
  if (!challenge?.spent) throw new ApiError("invalid_code");
  return challenge.email;
}
