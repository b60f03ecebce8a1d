import { withConnection } from "@wortvisite/db";
import { API_TIMEOUT_MS } from "@wortvisite/shared";
import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { purgeExpired } from "../src/lib/purge";
import {
  clientFor,
  countStatus,
  linkedClient,
  openChallenge,
  refusal,
  withWrongCode,
} from "./support/client";
import { newAddress, times } from "./support/records";
import { sandboxForSuite } from "./support/sandboxForSuite";
import { query, tablesHolding } from "./support/sql";

const onMail = vi.fn();
const api = sandboxForSuite({ onMail });
let anyone: ReturnType<typeof clientFor>;

beforeEach(() => {
  onMail.mockReset();
  anyone = clientFor(api.url);
});

const ageCodes = (by: string) =>
  query(api, sql`update sign_in_codes set expires_at = expires_at - ${by}::interval`);
const ageTokens = (by: string) =>
  query(api, sql`update device_tokens set last_used_at = last_used_at - ${by}::interval`);

describe("the code mail", () => {
  it.each([
    ["de", "Ihr Code für Wortvisite", "10 Minuten", "ltr"],
    ["en", "Your Wortvisite code", "10 minutes", "ltr"],
    ["ar", "رمزك في Wortvisite", "10 دقائق", "rtl"],
  ])("arrives over SMTP in %s", async (language, subject, lifetime, direction) => {
    const to = newAddress();
    await anyone.askForCode(to, language);
    const [mail] = onMail.mock.lastCall!;
    expect(mail).toMatchObject({
      to,
      subject,
      from: expect.stringContaining("codes@wortvisite.test"),
    });
    expect(mail.text).toContain(lifetime);
    expect(mail.html).toContain(`dir="${direction}"`);
    expect(mail.html).toContain(await api.codeFor(to));
  });

  it("reaches an address with an apostrophe and a plus", async () => {
    const { email } = await linkedClient(api, "o'brien+fsp@klinik.example.test");
    expect(onMail.mock.lastCall![0].to).toBe(email);
  });

  it("gets 503 when the mail server refuses, and may be asked for again at once", async () => {
    const email = newAddress();
    onMail.mockRejectedValueOnce(new Error("Mailbox full"));
    expect(await anyone.askForCode(email)).toMatchObject(refusal(503, "mail_unavailable"));
    expect(await tablesHolding(api, email)).toEqual([]);
    expect((await anyone.askForCode(email)).status).toBe(202);
  });

  it(
    "gets 503 before the app gives up when the mail server hangs",
    { timeout: API_TIMEOUT_MS },
    async () => {
      onMail.mockReturnValueOnce(new Promise(() => undefined));
      expect(await anyone.askForCode(newAddress())).toMatchObject(refusal(503, "mail_unavailable"));
    },
  );
});

describe("a code", () => {
  it("is drawn afresh each time, and fits only its own challenge", async () => {
    const [first, ...others] = await Promise.all(times(4, () => openChallenge(api)));
    const { code } = others.find((other) => other.code !== first.code)!;
    expect((await anyone.answer({ ...first, code })).status).toBe(400);
  });

  it("creates the account only when it is answered", async () => {
    const email = newAddress();
    const answer = await openChallenge(api, email);
    expect(await tablesHolding(api, email)).toEqual(["sign_in_codes"]);
    await anyone.answer(answer);
    expect(await tablesHolding(api, email)).toContain("users");
  });

  it("is not stored as it was mailed", async () => {
    const { challengeId, code } = await openChallenge(api);
    const [stored] = await query(
      api,
      sql`select * from sign_in_codes where challenge_id = ${challengeId}`,
    );
    expect(stored.code_hash).toHaveLength(43);
    expect(stored.code_hash).not.toContain(code);
  });

  it.each([
    ["9 minutes", 200],
    ["10 minutes", 400],
  ])("is answered after %s with %i", async (age, status) => {
    const answer = await openChallenge(api);
    await ageCodes(age);
    expect((await anyone.answer(answer)).status).toBe(status);
  });

  it("is compared with only five of 50 parallel guesses", async () => {
    const answer = await openChallenge(api);
    const replies = await Promise.all(times(50, () => anyone.answer(withWrongCode(answer))));
    expect(countStatus(replies, 400)).toBe(50);
    expect(
      await query(
        api,
        sql`select attempts from sign_in_codes where challenge_id = ${answer.challengeId}`,
      ),
    ).toEqual([{ attempts: 5 }]);
    expect((await anyone.answer(answer)).status).toBe(400);
  });

  it("links only one of 50 parallel right answers", async () => {
    const answer = await openChallenge(api);
    const replies = await Promise.all(times(50, () => anyone.answer(answer)));
    expect([countStatus(replies, 200), countStatus(replies, 400)]).toEqual([1, 49]);
  });

  it("leads to one account when two devices answer at once", async () => {
    const email = newAddress();
    const answers = [await openChallenge(api, email), await openChallenge(api, email)];
    const replies = await Promise.all(answers.map(anyone.answer));
    expect(countStatus(replies, 200)).toBe(2);
    expect(replies[0].body.userId).toBe(replies[1].body.userId);
  });
});

describe("a token", () => {
  it("has 256 bits and is in no table", async () => {
    const { token } = await linkedClient(api);
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(await tablesHolding(api, token)).toEqual([]);
  });

  it("lives on while it is used, and expires after 180 idle days", async () => {
    const phone = await linkedClient(api);
    const statuses = [];
    for (const idle of ["179 days", "179 days", "181 days"]) {
      await ageTokens(idle);
      statuses.push((await phone.send("GET", "/sync")).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });
});

it("purges expired codes, tokens and counters, and keeps the live ones", async () => {
  await linkedClient(api);
  await ageCodes("10 minutes");
  await ageTokens("181 days");
  const live = await linkedClient(api);
  await query(api, sql`update rate_limits set expire = 1 where key not like 'addressDaily:%'`);

  await withConnection(api.databaseUrl, purgeExpired);
  expect(await query(api, sql`select email from sign_in_codes`)).toEqual([{ email: live.email }]);
  expect(await query(api, sql`select user_id from device_tokens`)).toEqual([
    { user_id: live.userId },
  ]);
  expect(await query(api, sql`select from rate_limits`)).toHaveLength(1);
});
