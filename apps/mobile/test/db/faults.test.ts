import { beforeEach, describe, expect, it } from "vitest";
import { times } from "../../../api/test/support/records";
import { readAllCards } from "../../src/lib/db/cards";
import { createDatabase } from "../../src/lib/db/database";
import { migrate } from "../../src/lib/db/migrate";
import { readCollection } from "../../src/lib/db/terms";
import { openSqlite } from "../support/sqlite";
import { INTERRUPTIONS, interruptEverywhere } from "./interruption";
import { aRound, aTerm, contentsOf, openStore } from "./store";

let store;
beforeEach(async () => {
  store = await openStore();
});

describe.each(INTERRUPTIONS)("where the app %s at any statement", (interruption) => {
  const interrupt = (work) => interruptEverywhere(store.sqlite, interruption, work);

  it("a rating and its undo are stored whole or not at all", async () => {
    await store.answer(aRound(), "ileus", false);
    await interrupt(() => store.rate("ileus"));
    expect(await store.cardOf("ileus")).toMatchObject({ repetitions: 1 });
    expect(store.logs()).toHaveLength(2);
    await interrupt(() => store.undo());
    expect(await store.cardOf("ileus")).toBeUndefined();
  });

  it("an answer and its overruling are stored whole or not at all", async () => {
    let round = aRound({ kind: "written" });
    await interrupt(async () => (round = await store.answer(round, "ileus", false)));
    await interrupt(() => store.overrule(round));
    expect(store.logs()).toMatchObject([{ correct: 1 }]);
  });

  it("a content update is stored whole or not at all", async () => {
    await store.install(1, [aTerm("ileus"), aTerm("ulkus")]);
    await store.rate("ileus");
    await interrupt(() => store.install(2, [aTerm("zyste")]));
    expect(await store.read(readCollection)).toEqual([aTerm("zyste")]);
  });

  it("a migration is applied whole or not at all", async () => {
    const sqlite = await openSqlite();
    await interruptEverywhere(sqlite, interruption, () => migrate(createDatabase(sqlite.runSql)));
    expect(contentsOf(sqlite)).toEqual(contentsOf(store.sqlite));
  });
});

describe("on a full disk", () => {
  const DISK_FULL = { cause: { message: "database or disk is full" } };
  // SQLite raises a limit below the file's size to that size.
  const limitPages = (count) => store.sqlite.rows(`pragma max_page_count = ${count}`);

  it("a rating fails with the true cause, loses none before it, and works once there is room", async () => {
    limitPages(1);
    let stored = 0;
    const study = async () => {
      for (; stored < 1000; stored += 1) await store.rate(`term-${stored}`);
    };
    await expect(study()).rejects.toMatchObject(DISK_FULL);
    expect(store.logs()).toHaveLength(stored);
    expect((await store.read(readAllCards)).size).toBe(stored);

    limitPages(1000);
    await store.rate(`term-${stored}`);
    expect(store.logs()).toHaveLength(stored + 1);
    expect(store.sqlite.rows("pragma integrity_check")).toEqual([{ integrity_check: "ok" }]);
  });

  it("a content update leaves the old collection in use", async () => {
    await store.install(1, [aTerm("ileus")]);
    limitPages(1);
    const larger = times(500, (index) => aTerm(`term-${index}`));
    await expect(store.install(2, larger)).rejects.toMatchObject(DISK_FULL);
    expect(await store.read(readCollection)).toEqual([aTerm("ileus")]);
  });
});

it("a read never sees a write that is later rolled back", async () => {
  let seen;
  store.sqlite.beforeStatement = (statement) => {
    if (statement.includes("undoable_rating")) seen = store.cardOf("ileus");
    if (statement === "commit") throw new Error("disk I/O error");
  };
  await expect(store.rate("ileus")).rejects.toThrow("commit");
  await expect(seen).resolves.toBeUndefined();
});
