import { createScratchDatabase } from "@wortvisite/db/dev";
import { drizzle } from "drizzle-orm/node-postgres";
import { expect, it, onTestFinished } from "vitest";
import { linkDevice } from "../src/lib/accounts";
import { pullPage } from "../src/lib/pull";
import { acceptPush } from "../src/lib/push";
import { newAddress, someCards, someLogs } from "./support/records";

it.each([
  ["were never gathered", "", ""],
  ["date from the 50 rows at which PostgreSQL first gathers them", "analyze", ""],
  ["are fresh", "", "analyze"],
])(
  "reads one page of a large account, and no more, when statistics %s",
  async (_, before, after) => {
    const { url, drop } = await createScratchDatabase();
    // One connection, so that the same cached plans and the same read counters apply throughout.
    const db = drizzle({ connection: { connectionString: url, max: 1 }, casing: "snake_case" });
    const run = async (text: string) => (await db.$client.query(text)).rows;
    onTestFinished(() => db.$client.end().then(drop));

    const { userId } = await linkDevice(db, newAddress());
    async function logsReadBySync(reviews: number) {
      const counter = `select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables
      where relname = 'review_logs'`;
      await run("begin");
      const [start] = await run(counter);
      await pullPage(db, userId);
      await acceptPush(db, userId, {
        cardStates: someCards(reviews),
        reviewLogs: someLogs(reviews),
      });
      const [end] = await run(counter);
      await run("commit");
      return end.read - start.read;
    }

    await logsReadBySync(50);
    await run(before);
    for (let sync = 0; sync < 8; sync++) await logsReadBySync(1);
    await run(`
    insert into review_logs (user_id, revision, id, term_id, mode, correct, at)
    select id, revision + n, gen_random_uuid(), 'dyspnoe', 'test', true, now()
    from users, generate_series(1, 20000) n;
    update users set revision = revision + 20000`);
    await run(after);

    expect(await logsReadBySync(50)).toSatisfy((read) => read >= 2000 && read < 2100);
  },
);
