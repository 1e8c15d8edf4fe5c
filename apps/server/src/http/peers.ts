import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyBaseLogger } from "fastify";
import type { Pool, PoolClient } from "pg";
import { second } from "../platform/clock";
import type { LiveServer } from "../platform/live";

/**
 * Carries live events between the servers on one PostgreSQL, and resolves once this one listens. PostgreSQL keeps no
 * events for a listener that was away, so after any gap `catchUp` is called as soon as the database answers again.
 */
export function joinPeers(io: LiveServer, pool: Pool, log: FastifyBaseLogger, catchUp: () => void): Promise<void> {
  let listening = false;
  let recovery: NodeJS.Timeout | undefined;

  function noteGap(error?: Error): void {
    if (!recovery) {
      log.warn({ err: error }, "Live events are not crossing between servers");
      recovery = setTimeout(recover, second).unref();
    }
  }

  async function recover(): Promise<void> {
    if (listening && (await pool.query("select 1").catch(() => false))) {
      recovery = undefined;
      log.warn("Live events cross again, and clients are told to catch up");
      catchUp();
    } else if (!pool.ending) {
      recovery?.refresh();
    }
  }

  return new Promise((resolve) => {
    /** The adapter connects only to listen, and its first statement is LISTEN. */
    async function connect(): Promise<PoolClient> {
      const client = await pool.connect();
      client.once("drain", () => {
        listening = true;
        resolve();
      });
      client.once("end", () => {
        listening = false;
        // The adapter never gives a lost connection back, which would shrink the pool with each outage.
        client.release(true);
        noteGap();
      });
      return client;
    }
    io.adapter(createAdapter({ connect, query: pool.query.bind(pool) } as Pool, { errorHandler: noteGap }));
  });
}
