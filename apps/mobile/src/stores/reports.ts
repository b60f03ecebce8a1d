import type { ErrorReport } from "@wortvisite/shared";
import pLimit from "p-limit";
import { create } from "zustand";
import type { TextKey } from "../i18n";
import { queueReport, readUnsentReports } from "../lib/db/reports";
import { sendQueuedReports } from "../lib/sync/reports";
import { refreshAccount, useAccount } from "./account";
import { database, services } from "./services";
import { syncContext } from "./syncContext";
import { explainFailure, showToast, toastOnFailure } from "./toast";

/** What the last attempt left in the queue, and why. */
export const useReports = create<{ unsent: number; failure: TextKey | null }>(() => ({
  unsent: 0,
  failure: null,
}));

const oneAtATime = pLimit(1);

const countUnsent = async () => (await database.read(readUnsentReports)).length;

export function sendReports(): Promise<void> {
  return oneAtATime(async () => {
    if ((await countUnsent()) === 0) return;
    const failure = await sendQueuedReports(syncContext()).then(() => null, explainFailure);
    useReports.setState({ unsent: await countUnsent(), failure });
    // A 401 on the way has ended the link.
    const isLinked = () => useAccount.getState().linkId !== null;
    const wasLinked = isLinked();
    await refreshAccount();
    if (wasLinked && !isLinked()) showToast("errors.api.unauthorized", "danger");
  });
}

/** Resolves once the report is safe on the device. Sending follows when it can. */
export async function submitReport(report: Omit<ErrorReport, "id" | "createdAt">): Promise<void> {
  const queued = { ...report, id: services().newId(), createdAt: new Date().toISOString() };
  await database.write((db) => queueReport(db, queued));
  toastOnFailure(sendReports());
}
