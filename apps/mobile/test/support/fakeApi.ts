import { EventEmitter, once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { API_ERROR_STATUS, type ApiErrorCode } from "@wortvisite/shared";
import { createMemoryBackend, type BackendOptions } from "../../../api/test/support/memoryBackend";

export type Route =
  | "POST /auth/link"
  | "DELETE /auth/link"
  | "GET /sync"
  | "POST /sync"
  | "DELETE /sync"
  | "POST /reports";

export type Fault =
  | { delayMs: number }
  /** The API's own refusal, with that code's status: "unauthorized" is the 401. */
  | { error: ApiErrorCode; retryAfterSeconds?: number }
  /** A status with no body, as a proxy sends it. */
  | { status: number }
  /** A hotel's sign-in page: 200, and the request never arrives. */
  | "html"
  | "lose-request"
  /** These two strike after the request was applied. */
  | "lose-reply"
  | "half-body";

/** Which requests are meant: those to one route or to any, after `skip` of them have passed. */
export interface Aim {
  route?: Route;
  skip?: number;
}

interface Rule extends Aim {
  times: number;
  fault?: Fault;
  beforeApplying?: () => Promise<unknown>;
  beforeReplying?: () => Promise<unknown>;
}

export interface SeenRequest {
  route: string;
  query: Record<string, string>;
  authorization: string | undefined;
  body: string;
}

/** The reply of a fault that keeps the request from being applied. */
function interception(fault: Fault | undefined): Response | undefined {
  if (fault === "html") {
    const headers = { "Content-Type": "text/html" };
    return new Response("<!doctype html><h1>Sign in to the guest network</h1>", { headers });
  }
  if (typeof fault !== "object" || "delayMs" in fault) return undefined;
  if ("status" in fault) return new Response(null, fault);
  const { error, retryAfterSeconds } = fault;
  return Response.json(
    { error },
    {
      status: API_ERROR_STATUS[error],
      headers: retryAfterSeconds ? { "Retry-After": String(retryAfterSeconds) } : {},
    },
  );
}

/** The API in memory, on a free loopback port, with a network that fails to order. */
export async function startFakeApi(options: BackendOptions = {}) {
  const { answer, ...backend } = createMemoryBackend(options);
  const requests: SeenRequest[] = [];
  let rules: Rule[] = [];

  /** Rules for one request go in the order they were set, and before the newest lasting one. */
  function takeRule(route: string): Rule | undefined {
    const aimed = rules.filter((rule) => rule.times > 0 && (rule.route ?? route) === route);
    const due = aimed.find(({ skip }) => !skip);
    for (const rule of aimed) if (rule.skip) rule.skip -= 1;
    if (due) due.times -= 1;
    return due;
  }

  function addRule(rule: Rule) {
    const firstLasting = rules.findIndex(({ times }) => times === Infinity);
    rules.splice(firstLasting < 0 ? rules.length : firstLasting, 0, rule);
  }

  async function serve(request: IncomingMessage, response: ServerResponse) {
    const { method, headers } = request;
    const { authorization } = headers;
    const url = new URL(request.url ?? "/", `http://${headers.host}`);
    const route = `${method} ${url.pathname}`;
    const body = await text(request);
    requests.push({ route, query: Object.fromEntries(url.searchParams), authorization, body });

    const { fault, beforeApplying, beforeReplying } = takeRule(route) ?? {};
    if (fault === "lose-request") return response.destroy();
    if (typeof fault === "object" && "delayMs" in fault) {
      await sleep(fault.delayMs, null, { ref: false });
    }

    await beforeApplying?.();
    const forwarded = {
      method,
      body: body || null,
      headers: { authorization: authorization ?? "" },
    };
    const reply = interception(fault) ?? (await answer(new Request(url, forwarded)));
    const replyBody = await reply.text();
    await beforeReplying?.();

    if (fault === "lose-reply") return response.destroy();
    response.writeHead(reply.status, Object.fromEntries(reply.headers));
    return response.end(
      fault === "half-body" ? replyBody.slice(0, replyBody.length / 2) : replyBody,
    );
  }

  const server = createServer((request, response) => {
    serve(request, response).catch((error) => response.writeHead(500).end(String(error)));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    ...backend,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Every request so far, the lost ones too. */
    requests,
    failNext: (fault: Fault, aim?: Aim) => addRule({ ...aim, fault, times: 1 }),
    failAlways: (fault: Fault, aim?: Aim) => addRule({ ...aim, fault, times: Infinity }),
    /** Holds one request until it is released. With `applied`, only its reply is held. */
    holdNext({ applied = false, ...aim }: Aim & { applied?: boolean } = {}) {
      const signals = new EventEmitter();
      const arrived = once(signals, "arrived");
      const released = once(signals, "released");
      const wait = () => {
        signals.emit("arrived");
        return released;
      };
      addRule({ ...aim, times: 1, [applied ? "beforeReplying" : "beforeApplying"]: wait });
      return { arrived, release: () => void signals.emit("released") };
    },
    /** Drops every fault that was set. */
    recover() {
      rules = [];
    },
    async stop() {
      const closed = once(server.close(), "close");
      server.closeAllConnections();
      await closed;
    },
  };
}

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;
