// Many rows cross to and from SQLite as one JSON text, several times faster than value by value.
import { getTableColumns, sql, type InferColumnsDataTypes, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Queries } from "./database";

export function isAmong(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts the rows, each in place of any row with its key. */
export async function replaceRows<Table extends SQLiteTable>(
  db: Queries,
  table: Table,
  rows: readonly Table["$inferSelect"][],
): Promise<void> {
  if (rows.length === 0) return;
  const keys = Object.keys(getTableColumns(table));
  const names = sql.raw(keys.map(toSnakeCase).join(", "));
  const values = sql.raw(keys.map((_, index) => `value ->> ${index}`).join(", "));
  const tuples = JSON.stringify(rows.map((row) => keys.map((key): unknown => row[key])));
  await db.run(sql`replace into ${table} (${names}) select ${values} from json_each(${tuples})`);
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
