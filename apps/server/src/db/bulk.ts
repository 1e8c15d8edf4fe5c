import { getTableColumns, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./engine";

const batchSize = 1_000;

/** Cuts a long list so that no one statement, or the work of preparing it, holds up other requests. */
export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batch) =>
    items.slice(batch * batchSize, (batch + 1) * batchSize),
  );
}

/** Inserts whole rows, replacing those whose key exists. The statement is the same for any number of rows. */
export async function upsertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  key: PgColumn,
  values: Table["$inferSelect"][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
    name: sql.identifier(field.replace(/[A-Z]/g, "_$&").toLowerCase()),
  }));
  const json = JSON.stringify(
    values.map((row) => Object.fromEntries(columns.map(({ field }) => [field, row[field]]))),
    (_, value: unknown) => (value === Infinity ? "Infinity" : value),
  );
  const names = sql.join(
    columns.map(({ name }) => name),
    sql`, `,
  );
  const excluded = sql.join(
    columns.map(({ name }) => sql`excluded.${name}`),
    sql`, `,
  );
  const shape = sql.raw(columns.map(({ field, column }) => `"${field}" ${column.getSQLType()}`).join(", "));
  await db.execute(sql`
    insert into ${table} (${names}) select * from json_to_recordset(${json}) as given(${shape})
    on conflict (${columns.find(({ column }) => column === key)?.name}) do update set (${names}) = (${excluded})`);
}
