import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { StartError } from "../platform/errors";
import { bundledPath } from "../bundled-path";
import type { Db } from "./engine";
import { rows } from "./queries";

export async function applyMigrations(db: Db): Promise<void> {
  const config = { migrationsFolder: bundledPath("migrations") };
  const newestKnown = Math.max(...readMigrationFiles(config).map((migration) => migration.folderMillis));
  if ((await newestApplied(db)) > newestKnown) {
    throw new StartError("This database was written by a newer Larder. Upgrade the program; nothing was changed.");
  }
  // Drizzle's migrator is the same for every PostgreSQL driver.
  await migrate(db as NodePgDatabase, config);
}

async function newestApplied(db: Db): Promise<number> {
  const [journal] = await rows<{ name: string | null }>(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations')::text as name`,
  );
  if (!journal?.name) {
    return 0;
  }
  const [newest] = await rows<{ at: number | null }>(
    db,
    sql`select max(created_at) as at from drizzle.__drizzle_migrations`,
  );
  return newest?.at ?? 0;
}
