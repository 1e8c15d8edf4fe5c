import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Engine, EngineOptions } from "./engine";
import { applyMigrations } from "./migrate";
import { queryThrough } from "./pooled";

const migrationLock = 7_252_337;

export async function openPostgres(url: string, options: EngineOptions): Promise<Engine> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 12,
    connectionTimeoutMillis: 10_000,
    // Keeps each connection's prepared statements through a quiet spell.
    idleTimeoutMillis: 600_000,
    // Compiling a query takes longer than any query here runs.
    options: "-c jit=off -c statement_timeout=60s -c timezone=UTC -c datestyle=ISO",
  });
  // A lost connection fails the query that was using it; unheard, it would also end the process.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));

  try {
    const client = await pool.connect();
    try {
      await client.query(`set statement_timeout = 0; select pg_advisory_lock(${migrationLock})`);
      await applyMigrations(drizzle(client));
    } finally {
      // Ending the connection frees the lock.
      client.release(true);
    }
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { ...queryThrough(pool, options), pool, close: () => pool.end() };
}
