import { sql } from "drizzle-orm";
import type { Db } from "./engine";
import { only, rows } from "./queries";

const keys = { schema: 7_252_337, mediaFiles: 7_252_338 };

/** Waits for a lock that all servers share, and holds it until the transaction ends, however long that takes. */
export async function holdLock(db: Db, name: keyof typeof keys): Promise<void> {
  await db.execute(sql`set local statement_timeout = 0`);
  await db.execute(sql`select pg_advisory_xact_lock(${keys[name]})`);
}

/** Fails the calling job, which is then tried again later, while a backup is copying media files. */
export async function yieldToBackup(db: Db): Promise<void> {
  const asked = sql`select pg_try_advisory_xact_lock_shared(${keys.mediaFiles}) as free`;
  if (!only(await rows<{ free: boolean }>(db, asked)).free) {
    throw new Error("A backup is copying the media files.");
  }
}
