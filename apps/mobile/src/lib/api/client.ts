import {
  API_TIMEOUT_MS,
  challengeReplySchema,
  errorReplySchema,
  linkReplySchema,
  pullReplySchema,
  pushReplySchema,
  reportReplySchema,
  type CodeAnswer,
  type CodeRequest,
  type ErrorReport,
  type PushRequest,
} from "@wortvisite/shared";
import {
  AxiosError,
  create,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from "axios";
import type { ZodType } from "zod";
import { ApiError, type ApiFailure } from "./ApiError";

export type Api = ReturnType<typeof createApi>;

type Call = AxiosRequestConfig & { token?: string | null };

/** What a proxy in front of the server means, since it sends a status without our code. */
const FAILURE_BY_STATUS: Partial<Record<number, ApiFailure>> = {
  401: "unauthorized",
  413: "too_large",
  429: "rate_limited",
  500: "internal",
  502: "unavailable",
  503: "unavailable",
  504: "timeout",
};

function toApiError({ code, response }: AxiosError): ApiError {
  if (!response) return new ApiError(code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable");
  const failure =
    errorReplySchema.safeParse(response.data).data?.error ??
    FAILURE_BY_STATUS[response.status] ??
    "bad_reply";
  return new ApiError(failure, Number(response.headers["retry-after"]) || undefined);
}

/** Every call gives a reply that fits the contract, or throws an ApiError. */
export function createApi(baseURL: string | undefined, timeout = API_TIMEOUT_MS) {
  const http = create({ baseURL, timeout, transitional: { clarifyTimeoutError: true } });

  async function send({ token, ...call }: Call): Promise<AxiosResponse<unknown>> {
    if (baseURL === undefined) throw new ApiError("no_server");
    try {
      return await http({ ...call, headers: token ? { Authorization: `Bearer ${token}` } : {} });
    } catch (error) {
      throw isAxiosError(error) ? toApiError(error) : error;
    }
  }

  // A hotel's sign-in page also answers 200, so the status alone proves nothing.
  async function ask<Reply>(schema: ZodType<Reply>, call: Call): Promise<Reply> {
    const reply = schema.safeParse((await send(call)).data);
    if (!reply.success) throw new ApiError("bad_reply");
    return reply.data;
  }

  async function remove(call: Call): Promise<void> {
    const { status } = await send({ ...call, method: "DELETE" });
    if (status !== 204) throw new ApiError("bad_reply");
  }

  return {
    requestCode: (data: CodeRequest) =>
      ask(challengeReplySchema, { method: "POST", url: "/auth/link", data }),
    answerCode: (data: CodeAnswer) =>
      ask(linkReplySchema, { method: "POST", url: "/auth/link", data }),
    revokeToken: (token: string) => remove({ url: "/auth/link", token }),
    pull: (token: string, since: string | null) =>
      ask(pullReplySchema, { url: "/sync", params: { since }, token }),
    push: (token: string, data: PushRequest) =>
      ask(pushReplySchema, { method: "POST", url: "/sync", data, token }),
    deleteAccount: (token: string) => remove({ url: "/sync", params: { confirm: true }, token }),
    report: (token: string | null, data: ErrorReport) => {
      const echo = reportReplySchema.refine(({ id }) => id === data.id);
      return ask(echo, { method: "POST", url: "/reports", data, token });
    },
  };
}
