import { sql } from "drizzle-orm";
import { mergePulled } from "../src/lib/db/inbox";
import { markEverythingUnsent } from "../src/lib/db/outbox";
import { loadCards, useProgress } from "../src/stores/progress";
import { database } from "../src/stores/services";
import { sampleProgress, type SampleSize } from "./sampleProgress";

const tools = {
  /** Runs one statement on the device's database and gives its rows as arrays. */
  sql: (statement: string) => database.read((db) => db.values(sql.raw(statement))),

  async addSampleProgress(size: SampleSize = { cards: 600, logs: 3000, days: 75 }) {
    const termIds = useProgress.getState().terms.map(({ id }) => id);
    await database.write(async (db) => {
      await mergePulled(db, sampleProgress(termIds, size, new Date()));
      await markEverythingUnsent(db);
    });
    await loadCards();
  },
};

/** Puts `wortvisite` into the browser's console. */
export function exposeConsoleTools(): void {
  Object.assign(window, { wortvisite: tools });
}
