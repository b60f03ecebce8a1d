import { errorReports, type Database } from "@wortvisite/db";
import type { ErrorReport } from "@wortvisite/shared";
import { sql } from "drizzle-orm";

export async function storeReport(
  db: Database,
  report: ErrorReport,
  userId: string | null,
): Promise<void> {
  // Null if the account is deleted at this very moment, which makes the report anonymous.
  const reporter = sql`(select id from users where id = ${userId} for key share)`;
  await db
    .insert(errorReports)
    .values({ ...report, userId: reporter })
    .onConflictDoNothing();
}
