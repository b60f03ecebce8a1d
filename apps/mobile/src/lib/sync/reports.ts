import type { ErrorReport } from "@wortvisite/shared";
import { failedWith, type ApiFailure } from "../api/ApiError";
import { markReportSent, readUnsentReports } from "../db/reports";
import type { SyncContext } from "./context";
import { LinkEndedError, readLink, usingLink } from "./link";

/** Failures that one report may have caused. After any other, the next would fare no better. */
const REFUSALS: ApiFailure[] = ["invalid_request", "too_large", "internal", "bad_reply"];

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
      if (!failedWith(error, ...REFUSALS)) throw error;
      refusals.push(error);
    }
  }
  if (refusals.length > 0) throw refusals[0];
}
