import { once } from "node:events";
import { connect } from "node:net";
import { administer } from "@wortvisite/db/dev";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { localEnvironment } from "../dev/localEnvironment";
import { startMailbox } from "../dev/mailbox";
import {
  bearer,
  clientFor,
  linkedClient,
  openChallenge,
  refusal,
  withWrongCode,
} from "./support/client";
import {
  aCard,
  aReport,
  idsOf,
  newAddress,
  someCards,
  someLogs,
  someSettings,
  stamp,
  times,
} from "./support/records";
import { buildServer, spawnServer } from "./support/productionServer";
import { sandboxForSuite } from "./support/sandboxForSuite";
import { CARD_ROWS_LOCK, query, untilBlocked, whileLocked } from "./support/sql";

const sandbox = sandboxForSuite();
const onMail = vi.fn();
let build, mailbox, environment;

beforeAll(async () => {
  [build, mailbox] = await Promise.all([buildServer(), startMailbox(onMail)]);
  environment = localEnvironment(sandbox.databaseUrl, mailbox.smtpUrl);
});
afterAll(() => Promise.all([build.remove(), mailbox.stop()]));

function launch(changes = {}) {
  const server = spawnServer(build.bundle, { ...environment, ...changes });
  onTestFinished(async () => void (await server.kill("SIGKILL")));
  return server;
}

async function startInstance(changes = {}) {
  const server = launch(changes);
  return { ...sandbox, ...server, url: await server.listening(), codeFor: mailbox.codeFor };
}

/** Runs `interrupt` while a push stands halfway through its statement. */
async function interruptPush(interrupt: (server) => Promise<unknown>) {
  const server = await startInstance();
  const phone = await linkedClient(server);
  const acknowledged = someLogs(10);
  await phone.push({ cardStates: someCards(1), reviewLogs: acknowledged });

  const records = {
    cardStates: someCards(1000, { updatedAt: stamp(1) }).reverse(),
    reviewLogs: someLogs(1000),
  };
  const [pushing] = await whileLocked(sandbox, CARD_ROWS_LOCK, async () => {
    const pending = Promise.allSettled([phone.push(records)]);
    await untilBlocked(sandbox, 1);
    await interrupt(server);
    return [pending];
  });
  const [outcome] = await pushing;
  const elsewhere = clientFor(sandbox.url, bearer(phone.token));
  return {
    server,
    outcome,
    records,
    elsewhere,
    userId: phone.userId,
    everyLog: [...acknowledged, ...records.reviewLogs],
  };
}

describe("starting", () => {
  it("serves /health from the bundle alone, with no CORS", async () => {
    const { url } = await startInstance();
    const reply = await clientFor(url, { Origin: "http://localhost:8081" }).send("GET", "/health");
    expect(reply).toMatchObject({ status: 200, body: { status: "ok" } });
    expect(reply.headers).not.toHaveProperty("access-control-allow-origin");
  });

  it.each([
    ["DATABASE_URL", undefined, "a postgres:// address"],
    ["DATABASE_URL", "wortvisite", "a postgres:// address"],
    ["SMTP_URL", undefined, "an smtp:// or smtps:// address"],
    ["MAIL_FROM", undefined, "the sender's mail address"],
    ["MAIL_FROM", "", "the sender's mail address"],
    ["AUTH_SECRET", undefined, "at least 32 random characters"],
    ["AUTH_SECRET", "changeme", "at least 32 random characters"],
    ["PORT", "eighty", "a whole number up to 65535"],
  ])("is refused with %s set to %j", async (name, value, needed) => {
    const server = launch({ [name]: value });
    expect(await server.exited).toBe(1);
    expect(server.output()).toBe(`${name} must be set to ${needed}.\n`);
  });

  it("is refused on a database that does not exist", async () => {
    const absent = new URL(sandbox.databaseUrl);
    absent.pathname += "_absent";
    const server = launch({ DATABASE_URL: absent.href });
    expect(await server.exited).toBe(1);
    expect(server.output()).toMatch(
      /^DATABASE_URL must lead to a migrated database: .*_absent.*\n$/,
    );
  });

  it("is refused on a port that is taken", async () => {
    const server = launch({ PORT: new URL(sandbox.url).port });
    expect(await server.exited).toBe(1);
    expect(server.output()).toContain("EADDRINUSE");
  });
});

it("refuses a megabyte of malformed records within a small heap", async () => {
  const server = await startInstance({ NODE_OPTIONS: "--max-old-space-size=96" });
  const phone = await linkedClient(server);
  const many = (item) => Array(340_000).fill(item);
  for (const records of [
    { cardStates: many({}) },
    { settings: someSettings({ filterSpecialtyIds: many("") }) },
  ]) {
    expect(await phone.push(records)).toMatchObject(refusal(400, "invalid_request"));
  }
});

describe("two instances", () => {
  it("share codes and rate limits", async () => {
    const [one, two] = await Promise.all([startInstance(), startInstance()]);
    const email = newAddress();
    const answer = await openChallenge(one, email);
    expect((await clientFor(two.url).askForCode(email)).status).toBe(429);
    expect((await clientFor(two.url).answer(answer)).status).toBe(200);
  });

  it("lose nothing of concurrent pushes, and neither does a device that pulls meanwhile", async () => {
    const instances = await Promise.all([startInstance(), startInstance()]);
    const { token } = await linkedClient(instances[0]);
    const clients = instances.map(({ url }) => clientFor(url, bearer(token)));
    const pushedLogs = [];
    let lastStamp = 0;
    let writing = true;

    const writers = times(8, async (writer) => {
      for (let round = 0; round < 25; round++) {
        const reviewLogs = someLogs(5);
        const cardStates = someCards(5, { lapses: ++lastStamp, updatedAt: stamp(lastStamp) });
        if (writer < 4) cardStates.reverse();
        expect((await clients[writer % 2].push({ cardStates, reviewLogs })).status).toBe(200);
        pushedLogs.push(...reviewLogs);
      }
    });
    const written = Promise.all(writers).finally(() => (writing = false));

    const pulls = [await clients[0].pullAll()];
    const pullOn = async () =>
      pulls.push(await clients[pulls.length % 2].pullAll(pulls.at(-1).cursor));
    while (writing) await pullOn();
    await written;
    await pullOn();

    const lapses = new Map(
      pulls.flatMap((pull) => pull.cardStates).map((card) => [card.termId, card.lapses]),
    );
    expect([...lapses.values()]).toEqual([200, 200, 200, 200, 200]);
    expect(idsOf(pulls.flatMap((pull) => pull.reviewLogs))).toEqual(idsOf(pushedLogs));
  });
});

describe("in mid-push", () => {
  it("a killed server leaves all of the push or none, and the retry completes it", async () => {
    const { outcome, records, elsewhere, userId, everyLog } = await interruptPush((server) =>
      server.kill("SIGKILL"),
    );
    expect(outcome.status).toBe("rejected");
    const [stored] = await query(
      sandbox,
      sql`select (select count(*)::int from card_states where user_id = ${userId}) as cards,
        (select count(*)::int from review_logs where user_id = ${userId}) as logs`,
    );
    expect([
      { cards: 1, logs: 10 },
      { cards: 1000, logs: 1010 },
    ]).toContainEqual(stored);

    expect((await elsewhere.push(records)).status).toBe(200);
    const restored = await elsewhere.pullAll();
    expect(restored.cardStates).toEqual(records.cardStates);
    expect(idsOf(restored.reviewLogs)).toEqual(idsOf(everyLog));
  });

  it("a server told to stop takes no new connection, answers the push and exits cleanly", async () => {
    const { server, outcome, elsewhere, everyLog } = await interruptPush(async (server) => {
      void server.kill("SIGTERM");
      await server.untilLogged(/stopping/);
      await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), {
        timeout: 5000,
      });
    });
    expect(outcome).toMatchObject({ value: { status: 200 } });
    expect(await server.exited).toBe(0);
    expect(idsOf((await elsewhere.pullAll()).reviewLogs)).toEqual(idsOf(everyLog));
  });
});

describe("losing the database", () => {
  const databaseName = () => new URL(sandbox.databaseUrl).pathname.slice(1);
  const dropConnections = () =>
    administer(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${databaseName()} and backend_type = 'client backend'`,
    );
  const allowConnections = (allowed: boolean) =>
    administer(
      sql`alter database ${sql.identifier(databaseName())} allow_connections ${sql.raw(String(allowed))}`,
    );
  const untilHealthy = (url: string) =>
    vi.waitFor(async () => expect((await clientFor(url).send("GET", "/health")).status).toBe(200), {
      timeout: 30_000,
    });

  it("under load gets 503, and loses nothing that was acknowledged", async () => {
    const phone = await linkedClient(await startInstance());
    const acknowledged = [];
    let refusals = 0;
    let loading = true;

    const writers = times(20, async () => {
      while (loading) {
        const reviewLogs = someLogs(5);
        const reply = await phone.push({ reviewLogs });
        if (reply.status === 200) {
          acknowledged.push(...reviewLogs);
        } else {
          expect(reply).toMatchObject(refusal(503, "unavailable"));
          refusals += 1;
        }
      }
    });
    for (let drop = 0; drop < 12; drop++) {
      await dropConnections();
      const before = acknowledged.length;
      await vi.waitUntil(() => acknowledged.length > before + 200, { timeout: 30_000 });
    }
    loading = false;
    await Promise.all(writers);

    const stored = new Set(idsOf((await phone.pullAll()).reviewLogs));
    expect(refusals).toBeGreaterThan(0);
    expect(acknowledged.filter(({ id }) => !stored.has(id))).toEqual([]);
  });

  it("altogether gets 503 everywhere, never the 401 that would unlink a device", async () => {
    const server = await startInstance();
    const phone = await linkedClient(server);
    onTestFinished(async () => void (await allowConnections(true)));
    await allowConnections(false);
    await dropConnections();

    const replies = [
      await phone.send("GET", "/sync"),
      await phone.push({ cardStates: [aCard()] }),
      await phone.send("DELETE", "/sync?confirm=true"),
      await phone.askForCode(newAddress()),
      await clientFor(server.url).send("POST", "/reports", aReport()),
      await phone.send("GET", "/health"),
    ];
    expect(replies).toMatchObject(replies.map(() => refusal(503, "unavailable")));

    await allowConnections(true);
    await untilHealthy(server.url);
    expect((await phone.push({ cardStates: [aCard()] })).status).toBe(200);
  });
});

describe("the log", () => {
  it("holds no address, code or token, even where an error quotes them", async () => {
    const server = await startInstance();
    const phone = await linkedClient(server);
    const [bounced, unstorable] = [newAddress(), "unstorable@example.test"];
    const answer = await openChallenge(server, unstorable);
    await query(sandbox, sql`alter table users add check (email not like 'unstorable@%')`);
    onMail.mockRejectedValueOnce(new Error(`No such user: ${bounced}`));

    await phone.answer(withWrongCode(answer));
    expect(await phone.answer(answer)).toMatchObject(refusal(500, "internal"));
    expect((await phone.askForCode(bounced)).status).toBe(503);
    await phone.send("GET", `/${phone.email}`);
    await phone.send("GET", `/sync?since=${phone.token}`);
    await server.kill("SIGTERM");

    const entries = server
      .output()
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
    expect(entries.filter(({ err }) => err)).toMatchObject([
      { route: "/auth/link", status: 500, err: { cause: { code: "23514" } } },
      { route: "/auth/link", status: 503, err: { cause: { smtpStatus: 450 } } },
    ]);
    const logged = JSON.stringify(entries.map(({ time, pid, hostname, ...entry }) => entry));
    expect(logged).not.toMatch(
      new RegExp(`example\\.test|127\\.0\\.0\\.1|${answer.code}|${phone.token}`),
    );
  });

  it.each(["Content-Length: 100\r\n\r\n{", "Transfer-Encoding: chunked\r\n\r\n1\r\n{\r\n"])(
    "counts an upload that breaks off after %j as the client's fault",
    async (start) => {
      const server = await startInstance();
      const { hostname, port } = new URL(server.url);
      const socket = connect(Number(port), hostname).resume();
      socket.end(
        `POST /reports HTTP/1.1\r\nHost: ${hostname}\r\nContent-Type: application/json\r\n${start}`,
      );
      await once(socket, "close");
      expect(await server.untilLogged(/"status":\d{3}/)).toBe('"status":400');
    },
  );
});
