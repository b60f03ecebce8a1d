import { randomInt, randomUUID } from "node:crypto";
import {
  API_ERROR_STATUS,
  beatsServerCopy,
  codeAnswerSchema,
  codeRequestSchema,
  errorReportSchema,
  latestAcceptedStamp,
  pushRequestSchema,
  SETTINGS_RECORD_ID,
  SIGN_IN_CODE,
  SYNC_PAGE_RECORDS,
  type ApiErrorCode,
  type CardState,
  type CodeAnswer,
  type ErrorReport,
  type PullReply,
  type PushReply,
  type PushRequest,
  type ReviewLog,
  type Settings,
} from "@wortvisite/shared";
import { Hono, type Context } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ZodType } from "zod";

export interface BackendOptions {
  /** The server's clock, in milliseconds. */
  now?: () => number;
  pageSize?: number;
}

interface Change {
  card?: CardState;
  log?: ReviewLog;
  settings?: Settings;
}

interface Account {
  userId: string;
  email: string;
  tokens: Set<string>;
  revision: number;
  /** The latest change to each record, oldest first. */
  changes: Map<string, Change & { revision: number }>;
}

function refuse(error: ApiErrorCode, headers?: Record<string, string>): never {
  const status = API_ERROR_STATUS[error];
  throw new HTTPException(status, { res: Response.json({ error }, { status, headers }) });
}

async function bodyOf<T>(c: Context, schema: ZodType<T>): Promise<T> {
  const body = await c.req.json().catch(() => refuse("invalid_request"));
  return schema.safeParse(body).data ?? refuse("invalid_request");
}

const tokenOf = (c: Context) => c.req.header("Authorization")?.replace("Bearer ", "") ?? "";

const recordsIn = (changes: Change[]) => ({
  cardStates: changes.flatMap(({ card }) => card ?? []),
  reviewLogs: changes.flatMap(({ log }) => log ?? []),
  settings: changes.find(({ settings }) => settings)?.settings ?? null,
});

/** The API's contract on maps in memory. Of the rate limits it has only the wait before a resend. */
export function createMemoryBackend({
  now = Date.now,
  pageSize = SYNC_PAGE_RECORDS,
}: BackendOptions) {
  const accounts = new Map<string, Account>();
  const challenges = new Map<
    string,
    { email: string; code: string; tries: number; until: number }
  >();
  const mailedCodes = new Map<string, string>();
  const resendTimes = new Map<string, number>();
  const reports = new Map<string, ErrorReport & { userId: string | null }>();
  let generation = randomUUID();

  const serverTime = () => new Date(now()).toISOString();

  const accountOf = (c: Context) =>
    [...accounts.values()].find(({ tokens }) => tokens.has(tokenOf(c))) ?? refuse("unauthorized");

  function sendCode(email: string) {
    const waitSeconds = Math.ceil(((resendTimes.get(email) ?? 0) - now()) / 1000);
    if (waitSeconds > 0) refuse("rate_limited", { "Retry-After": String(waitSeconds) });
    resendTimes.set(email, now() + SIGN_IN_CODE.resendAfterSeconds * 1000);

    const challengeId = randomUUID();
    const code = Array.from({ length: SIGN_IN_CODE.digits }, () => randomInt(10)).join("");
    const until = now() + SIGN_IN_CODE.lifetimeMinutes * 60_000;
    challenges.set(challengeId, { email, code, tries: 0, until });
    mailedCodes.set(email, code);
    return { challengeId };
  }

  function link({ challengeId, code }: CodeAnswer) {
    const challenge = challenges.get(challengeId) ?? refuse("invalid_code");
    const isOpen = ++challenge.tries <= SIGN_IN_CODE.attempts && now() < challenge.until;
    if (!isOpen || challenge.code !== code) refuse("invalid_code");
    challenges.delete(challengeId);

    const { email } = challenge;
    const account: Account = accounts.get(email) ?? {
      userId: randomUUID(),
      email,
      tokens: new Set(),
      revision: 0,
      changes: new Map(),
    };
    const token = randomUUID();
    account.tokens.add(token);
    accounts.set(email, account);
    return { userId: account.userId, token };
  }

  function pull(account: Account, since: string): PullReply {
    const [, issuer, position] = /^(.{36})~(\d+)$/.exec(since) ?? refuse("invalid_request");
    if (issuer !== generation || Number(position) > account.revision) refuse("stale_cursor");

    const unseen = [...account.changes.values()].filter(
      ({ revision }) => revision > Number(position),
    );
    const last =
      unseen.filter(({ settings }) => !settings)[pageSize - 1]?.revision ?? account.revision;
    return {
      ...recordsIn(unseen.filter(({ revision }) => revision <= last)),
      cursor: `${generation}~${last}`,
      hasMore: last < account.revision,
      remaining: account.revision - last,
      serverTime: serverTime(),
    };
  }

  function push(account: Account, { cardStates, reviewLogs, settings }: PushRequest): PushReply {
    const { changes } = account;
    const refused: PushReply["refused"] = [];
    const store = (key: string, change: Change) => {
      changes.delete(key);
      changes.set(key, { ...change, revision: ++account.revision });
    };
    const merge = (id: string, record: CardState | Settings, change: Change) => {
      const stored = changes.get(id)?.card ?? changes.get(id)?.settings;
      if (record.updatedAt > latestAcceptedStamp(now()))
        refused.push({ id, error: "stamp_in_future" });
      else if (!stored || beatsServerCopy(record, stored)) store(id, change);
    };

    if (settings) merge(SETTINGS_RECORD_ID, settings, { settings });
    for (const card of cardStates) merge(card.termId, card, { card });
    for (const log of reviewLogs) {
      if (!changes.has(`log ${log.id}`)) store(`log ${log.id}`, { log });
    }
    return { refused, serverTime: serverTime() };
  }

  function deleteAccount({ email, userId }: Account) {
    accounts.delete(email);
    for (const [id, challenge] of challenges) if (challenge.email === email) challenges.delete(id);
    for (const [id, report] of reports) if (report.userId === userId) reports.delete(id);
  }

  const app = new Hono()
    .post("/auth/link", async (c) => {
      const step = await bodyOf(c, codeAnswerSchema.or(codeRequestSchema));
      return "code" in step ? c.json(link(step)) : c.json(sendCode(step.email), 202);
    })
    .delete("/auth/link", (c) => {
      accountOf(c).tokens.delete(tokenOf(c));
      return c.body(null, 204);
    })
    .get("/sync", (c) => c.json(pull(accountOf(c), c.req.query("since") || `${generation}~0`)))
    .post("/sync", async (c) => c.json(push(accountOf(c), await bodyOf(c, pushRequestSchema))))
    .delete("/sync", (c) => {
      const account = accountOf(c);
      if (c.req.query("confirm") !== "true") refuse("confirmation_required");
      deleteAccount(account);
      return c.body(null, 204);
    })
    .post("/reports", async (c) => {
      const userId = tokenOf(c) ? accountOf(c).userId : null;
      const report = await bodyOf(c, errorReportSchema);
      if (!reports.has(report.id)) reports.set(report.id, { ...report, userId });
      return c.json({ id: report.id }, 201);
    })
    .all("*", () => refuse("not_found"));

  return {
    answer: async (request: Request) => app.fetch(request),
    /** The newest code mailed to the address. */
    async codeFor(email: string): Promise<string> {
      const code = mailedCodes.get(email.trim().toLowerCase());
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
    resetRateLimits: async () => resendTimes.clear(),
    /** As after a restore from backup. With `loseRecords`, the backup held no progress. */
    renewGeneration({ loseRecords = false } = {}) {
      generation = randomUUID();
      if (loseRecords) for (const account of accounts.values()) account.changes.clear();
    },
    recordsOf: (email: string) => recordsIn([...(accounts.get(email)?.changes.values() ?? [])]),
    reports: () => [...reports.values()],
  };
}
