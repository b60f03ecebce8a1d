import type { Settings } from "@wortvisite/shared";
import type { Api } from "../api/client";
import type { Database } from "../db/database";

export interface TokenVault {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** All that linking, syncing and reporting need of the device. */
export interface SyncContext {
  api: Api;
  database: Database;
  tokenVault: TokenVault;
  settings: {
    read: () => Settings;
    /** Stores what `revise` makes of the current settings, with no change in between. */
    revise: (revise: (current: Settings) => Settings) => Promise<void>;
  };
  newId: () => string;
  now: () => Date;
}
