import type { ErrorReport } from "@wortvisite/shared";
import { failedWith } from "../api/ApiError";
import { markReportSent, readUnsentReports } from "../db/reports";
import type { SyncContext } from "./context";
import { LinkEndedError, readLink, usingLink } from "./link";

async function deliver(context: SyncContext, report: ErrorReport): Promise<void> {
  const link = await readLink(context);
  if (link) {
    try {
      await usingLink(context, link, () => context.api.report(link.token, report));
      return;
    } catch (error) {
      if (!failedWith(error, "unauthorized") && !(error instanceof LinkEndedError)) throw error;
    }
  }
  await context.api.report(null, report);
}

/** A report that the server refuses stays queued without holding up those behind it. */
export async function sendQueuedReports(context: SyncContext): Promise<void> {
  const refusals: unknown[] = [];
  for (const report of await context.database.read(readUnsentReports)) {
    try {
      await deliver(context, report);
      await context.database.write((db) => markReportSent(db, report.id));
    } catch (error) {
      if (!failedWith(error, "invalid_request", "too_large")) throw error;
      refusals.push(error);
    }
  }
  if (refusals.length > 0) throw refusals[0];
}
