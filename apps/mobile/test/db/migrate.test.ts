import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { toSnakeCase } from "drizzle-orm/casing";
import { getTableConfig } from "drizzle-orm/sqlite-core";
import { describe, expect, it } from "vitest";
import { migrate } from "../../src/lib/db/migrate";
import BUNDLED from "../../src/lib/db/migrations/meta/statements.json";
import * as schema from "../../src/lib/db/schema";
import { contentsOf, openStore } from "./store";

const NEXT_RELEASE = [...BUNDLED, ["alter table review_logs add note text"]];

describe("the bundled migrations", () => {
  it("are the statements of the SQL files", () => {
    const migrationsFolder = fileURLToPath(new URL("../../src/lib/db/migrations", import.meta.url));
    expect(BUNDLED).toEqual(readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql));
  });

  it("make the columns and indexes that the schema declares", async () => {
    const { sqlite } = await openStore();
    const namesIn = (source) =>
      new Set(sqlite.rows(`select name from ${source}`).map(({ name }) => name));
    for (const { name, columns, indexes } of Object.values(schema).map(getTableConfig)) {
      expect(namesIn(`pragma_table_info('${name}')`)).toEqual(
        new Set(columns.map((column) => toSnakeCase(column.name))),
      );
      expect(namesIn(`pragma_index_list('${name}') where origin = 'c'`)).toEqual(
        new Set(indexes.map(({ config }) => config.name)),
      );
    }
  });
});

describe("migrate", () => {
  it("applies only what is new, once, and keeps the rows", async () => {
    const store = await openStore();
    await store.rate("ileus");
    await migrate(store, NEXT_RELEASE);
    await migrate(store, NEXT_RELEASE);
    expect(store.logs()).toMatchObject([{ term_id: "ileus", note: null }]);
  });

  it("refuses the database of a newer release and leaves it whole", async () => {
    const store = await openStore();
    await store.rate("ileus");
    await migrate(store, NEXT_RELEASE);
    const before = contentsOf(store.sqlite);
    await expect(migrate(store)).rejects.toThrow("newer release");
    expect(contentsOf(store.sqlite)).toEqual(before);
  });
});
