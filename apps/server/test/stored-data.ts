import { sql } from "drizzle-orm";
import { rows } from "../src/db/queries";

/** Every row of every table as text, by table name. */
export async function dumpTables(server, except: string[] = []) {
  const { db } = server.newWork();
  const tables = await rows<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const dumps = tables
    .filter(({ name }) => !except.includes(name))
    .map(
      ({ name }) =>
        sql`select ${name}::text as name, string_agg(t::text, E'\n' order by t::text) as text from ${sql.identifier(name)} t`,
    );
  const dumped = await rows<{ name: string; text: string | null }>(db, sql.join(dumps, sql` union all `));
  return Object.fromEntries(dumped.map(({ name, text }) => [name, text ?? ""]));
}
