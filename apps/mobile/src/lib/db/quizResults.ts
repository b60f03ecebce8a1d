import type { AnatomyQuizResult } from "@wortvisite/shared";
import { getTableColumns, max } from "drizzle-orm";
import type { Queries } from "./database";
import { anatomyQuizResults } from "./schema";

export async function storeQuizResult(db: Queries, result: AnatomyQuizResult): Promise<void> {
  await db.insert(anatomyQuizResults).values(result);
}

/** By system id. */
export async function readLastQuizResults(db: Queries): Promise<Map<string, AnatomyQuizResult>> {
  // Beside max(), SQLite takes a group's other columns from the row that holds the maximum.
  const rows = await db
    .select({ result: getTableColumns(anatomyQuizResults), latest: max(anatomyQuizResults.at) })
    .from(anatomyQuizResults)
    .groupBy(anatomyQuizResults.systemId);
  return new Map(rows.map(({ result }) => [result.systemId, result]));
}
