// Many rows cross to and from SQLite as one JSON text, several times faster than value by value.
import { getTableColumns, sql, type InferColumnsDataTypes, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Queries } from "./database";

export function isAmong(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Stores each row in place of any with its key. One that is already there is not written again. */
export async function upsertRows<Table extends SQLiteTable>(
  db: Queries,
  table: Table,
  rows: readonly Table["$inferSelect"][],
): Promise<void> {
  if (rows.length === 0) return;
  const keys = Object.keys(getTableColumns(table));
  const list = (item: (name: string, index: number) => string) =>
    sql.raw(keys.map(toSnakeCase).map(item).join(", "));
  const names = list((name) => name);
  const offered = list((name) => `excluded.${name}`);
  const tuples = JSON.stringify(rows.map((row) => keys.map((key): unknown => row[key])));
  // Without "where true", SQLite takes the upsert's "on" for a join's.
  await db.run(sql`
    insert into ${table} (${names})
    select ${list((_, index) => `value ->> ${index}`)} from json_each(${tuples}) where true
    on conflict do update set (${names}) = (${offered}) where (${names}) is not (${offered})`);
}

/** Does the work, and tells whether it wrote any row. */
export async function writesAnything(db: Queries, work: () => Promise<void>): Promise<boolean> {
  const rowsWritten = async () => String(await db.values(sql`select total_changes()`));
  const before = await rowsWritten();
  await work();
  return (await rowsWritten()) !== before;
}

/** Reads these columns from `source`, a table and any where clause. Rows come in no set order. */
export async function selectMany<Columns extends Record<string, SQLiteColumn>>(
  db: Queries,
  columns: Columns,
  source: SQL,
): Promise<InferColumnsDataTypes<Columns>[]> {
  const fields = Object.entries(columns).map(([key, column]) =>
    column.dataType === "boolean"
      ? sql`${key}, json(iif(${column}, 'true', 'false'))`
      : sql`${key}, ${column}`,
  );
  const rows = await db.values<[string]>(
    sql`select json_group_array(json_object(${sql.join(fields, sql`, `)})) from ${source}`,
  );
  return rows.flatMap(([json]) => JSON.parse(json) as InferColumnsDataTypes<Columns>[]);
}
