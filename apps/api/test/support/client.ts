import {
  challengeReplySchema,
  linkReplySchema,
  pullReplySchema,
  type CodeAnswer,
  type PullReply,
  type PushRequest,
} from "@wortvisite/shared";
import type { SandboxApi } from "../../dev/sandbox";
import { newAddress } from "./records";

type Api = Pick<SandboxApi, "url" | "codeFor" | "resetRateLimits">;

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: unknown;
}

export const refusal = (status: number, error: string) => ({ status, body: { error } });

export const countStatus = (replies: Reply[], status: number) =>
  replies.filter((reply) => reply.status === status).length;

export function clientFor(url: string, headers: Record<string, string> = {}) {
  async function sendRaw(method: string, path: string, body?: RequestInit["body"]): Promise<Reply> {
    const request = {
      method,
      body,
      headers: { "Content-Type": "application/json", ...headers },
      duplex: "half" as const,
    };
    const response = await fetch(url + path, request);
    const text = await response.text();
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: text ? JSON.parse(text) : undefined,
    };
  }

  const send = (method: string, path: string, body?: unknown) =>
    sendRaw(method, path, JSON.stringify(body));

  const pull = async (since = "") =>
    pullReplySchema.parse((await send("GET", `/sync?since=${since}`)).body);

  async function pullAll(since?: string) {
    let page = await pull(since);
    const pages: PullReply[] = [page];
    while (page.hasMore) pages.push((page = await pull(page.cursor)));
    return {
      pages,
      cursor: page.cursor,
      cardStates: pages.flatMap(({ cardStates }) => cardStates),
      reviewLogs: pages.flatMap(({ reviewLogs }) => reviewLogs),
    };
  }

  return {
    sendRaw,
    send,
    pull,
    pullAll,
    push: (records: Partial<PushRequest>) =>
      send("POST", "/sync", { cardStates: [], reviewLogs: [], ...records }),
    askForCode: (email: string, language = "en") => send("POST", "/auth/link", { email, language }),
    answer: (answer: CodeAnswer) => send("POST", "/auth/link", answer),
  };
}

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

/** Asks for a code and reads it from the mail. */
export async function openChallenge(api: Api, email = newAddress()): Promise<CodeAnswer> {
  await api.resetRateLimits();
  const { body } = await clientFor(api.url).askForCode(email);
  return { ...challengeReplySchema.parse(body), code: await api.codeFor(email) };
}

export const withWrongCode = ({ challengeId, code }: CodeAnswer): CodeAnswer => ({
  challengeId,
  code: code === "000000" ? "000001" : "000000",
});

export async function linkedClient(api: Api, email = newAddress()) {
  const { body } = await clientFor(api.url).answer(await openChallenge(api, email));
  const link = linkReplySchema.parse(body);
  return { ...clientFor(api.url, bearer(link.token)), ...link, email };
}
