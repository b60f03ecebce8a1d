import pLimit from "p-limit";
import { create } from "zustand";
import type { TextKey } from "../i18n";
import { failedWith } from "../lib/api/ApiError";
import type { PullProgress } from "../lib/sync/pull";
import { synchronize } from "../lib/sync/sync";
import { refreshAccount, useAccount } from "./account";
import { loadCards } from "./progress";
import { sendReports, useReports } from "./reports";
import { syncContext } from "./syncContext";
import { explainFailure, showToast, toastOnFailure } from "./toast";

interface Sync {
  isRunning: boolean;
  /** Of the running sync, once it has stored a page. */
  pulled: PullProgress | null;
  /** Why the last sync did not finish. */
  failure: TextKey | null;
}

export const useSync = create<Sync>(() => ({ isRunning: false, pulled: null, failure: null }));

const oneAtATime = pLimit(1);

async function syncOnce(): Promise<boolean> {
  if (useAccount.getState().linkId === null) return false;
  useSync.setState({ isRunning: true, pulled: null, failure: null });
  try {
    return await synchronize(syncContext(), (pulled) => useSync.setState({ pulled }));
  } catch (error) {
    const failure = explainFailure(error);
    useSync.setState({ failure });
    if (failedWith(error, "unauthorized")) showToast(failure, "danger");
    return false;
  } finally {
    await Promise.all([
      refreshAccount(),
      useSync.getState().pulled?.hasNews && loadCards(),
    ]).finally(() => useSync.setState({ isRunning: false }));
  }
}

/** Being offline is normal for this app, so a failure shows only in Settings. */
export function syncInBackground(): void {
  if (oneAtATime.pendingCount === 0) toastOnFailure(oneAtATime(syncOnce).then(sendReports));
}

export async function syncNow(): Promise<void> {
  const [isSynced] = await Promise.all([oneAtATime(syncOnce), sendReports()]);
  const failure = useSync.getState().failure ?? useReports.getState().failure;
  if (failure) showToast(failure, "danger");
  else if (isSynced) showToast("account.synced", "success");
}
