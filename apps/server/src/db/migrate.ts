import { sql } from "drizzle-orm";
import { readMigrationFiles, type MigrationMeta } from "drizzle-orm/migrator";
import { bundledPath } from "../bundled-path";
import { StartError } from "../platform/errors";
import { holdLock } from "./advisory-locks";
import type { Db, EngineOptions } from "./engine";
import { only, rows } from "./queries";

/** Backup and restore open an engine with `migrate: false`. */
export type OpenOptions = EngineOptions & { migrate?: false };

const journal = "drizzle.__drizzle_migrations";

export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: bundledPath("migrations") });
}

/** How many migrations the database has had. Refuses one whose history this program does not share. */
export async function countApplied(db: Db): Promise<number> {
  if (!only(await rows<{ found: boolean }>(db, sql`select to_regclass(${journal}) is not null as found`)).found) {
    return 0;
  }
  const applied = await rows<{ at: number }>(db, sql`select created_at as at from ${sql.raw(journal)} order by id`);
  const known = knownMigrations();
  if (applied.length > known.length) {
    throw new StartError("This database was written by a newer Larder. Upgrade the program; nothing was changed.");
  }
  if (applied.some(({ at }, index) => at !== known[index]?.folderMillis)) {
    throw new StartError("This database was written by a newer or different Larder. Nothing was changed.");
  }
  return applied.length;
}

/** Call in a transaction that holds the schema lock. Unlike Drizzle's migrator it can stop half way, for a restore. */
export async function migrateUpTo(db: Db, count?: number): Promise<void> {
  const applied = await countApplied(db);
  if (applied === 0) {
    await db.execute(sql`create schema if not exists drizzle`);
    await db.execute(
      sql`create table if not exists ${sql.raw(journal)} (id serial primary key, hash text not null, created_at bigint)`,
    );
  }
  for (const migration of knownMigrations().slice(applied, count)) {
    for (const statement of migration.sql) {
      await db.execute(sql.raw(statement));
    }
    await db.execute(
      sql`insert into ${sql.raw(journal)} (hash, created_at) values (${migration.hash}, ${migration.folderMillis})`,
    );
  }
}

/** Of servers that start together, one migrates and the others wait for it. */
export function applyMigrations(db: Db): Promise<void> {
  return db.transaction(async (inner) => {
    await holdLock(inner, "schema");
    await migrateUpTo(inner);
  });
}
