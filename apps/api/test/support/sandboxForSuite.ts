import { afterAll, beforeAll } from "vitest";
import { startSandboxApi, type SandboxApi } from "../../dev/sandbox";

/** One sandbox for the tests of a file or a `describe`. Its fields are set before they run. */
export function sandboxForSuite(options?: Parameters<typeof startSandboxApi>[0]): SandboxApi {
  const api = {} as SandboxApi;
  beforeAll(async () => void Object.assign(api, await startSandboxApi(options)));
  afterAll(() => api.stop());
  return api;
}
