import { sql } from "drizzle-orm";
import type { Db } from "../db/engine";
import { rows } from "../db/queries";

export type Table = { name: string; columns: { name: string; type: string }[] };

/** Every table that the database has, with its stored columns. Nothing is listed by hand, so none can be forgotten. */
export function listTables(db: Db): Promise<Table[]> {
  return rows<Table>(
    db,
    sql`select relname as name,
          json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );
}

export function listSequences(db: Db): Promise<{ name: string; value: string }[]> {
  return rows(
    db,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = 'public' and last_value is not null order by 1`,
  );
}

/** The statements that take each foreign key and trigger away for a load, and bring it back. */
export function listLoadObstacles(db: Db): Promise<{ remove: string; restore: string }[]> {
  return rows(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
        union all
        select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
          format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
        from pg_trigger where not tgisinternal`,
  );
}
