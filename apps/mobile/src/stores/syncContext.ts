import { createApi, type Api } from "../lib/api/client";
import type { SyncContext } from "../lib/sync/context";
import { database, services } from "./services";
import { reviseSettings, useSettings } from "./settings";

let api: Api | undefined;

export function syncContext(): SyncContext {
  const { apiUrl, tokenVault, newId } = services();
  api ??= createApi(apiUrl);
  const settings = { read: useSettings.getState, revise: reviseSettings };
  return { api, database, tokenVault, settings, newId, now: () => new Date() };
}
