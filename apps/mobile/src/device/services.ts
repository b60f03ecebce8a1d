import type { ComponentType } from "react";
import type { RunSql } from "../lib/db/database";
import type { TokenVault } from "../lib/sync/context";

export type Permission = "granted" | "denied" | "undetermined";

export interface Reminder {
  /** Replaces any earlier reminder with one that repeats daily at `time` ("HH:mm"). */
  schedule: (time: string) => Promise<void>;
  cancel: () => Promise<void>;
  /** Asks the user where the system still allows that, unless `ask` is false. */
  permission: (options?: { ask: boolean }) => Promise<Permission>;
}

export interface LayoutDirection {
  isRtl: () => boolean;
  /** Takes effect with the next `reload`. */
  setRtl: (isRtl: boolean) => void;
  reload: () => Promise<void>;
}

export interface GermanVoice {
  /** False if the device has no German voice. */
  speak: (text: string) => Promise<boolean>;
}

export interface DateTimeFieldProps {
  mode: "date" | "time";
  label: string;
  value: Date;
  earliest?: Date;
  latest?: Date;
  onChange: (value: Date) => void;
}

/** What an entry point hands to the app. */
export interface Services {
  runSql: RunSql;
  newId: () => string;
  reminder: Reminder;
  tokenVault: TokenVault;
  direction: LayoutDirection;
  voice: GermanVoice;
  openSystemSettings: () => Promise<void>;
  /** Makes the system's own pickers and keyboards follow the chosen theme. */
  setSystemTheme: (theme: "system" | "light" | "dark") => void;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** Undefined in a build without a server, where reports stay queued. */
  apiUrl: string | undefined;
}
