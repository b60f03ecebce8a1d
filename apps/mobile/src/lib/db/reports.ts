import type { ErrorReport } from "@wortvisite/shared";
import { eq, not } from "drizzle-orm";
import type { Queries } from "./database";
import { errorReports } from "./schema";

export async function queueReport(db: Queries, report: ErrorReport): Promise<void> {
  await db.insert(errorReports).values(report);
}

export async function readUnsentReports(db: Queries): Promise<ErrorReport[]> {
  const rows = await db
    .select()
    .from(errorReports)
    .where(not(errorReports.sent))
    .orderBy(errorReports.createdAt);
  return rows.map(({ sent, ...report }) => report);
}

export async function markReportSent(db: Queries, id: string): Promise<void> {
  await db.update(errorReports).set({ sent: true }).where(eq(errorReports.id, id));
}
