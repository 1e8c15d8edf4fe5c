import { cp, mkdtemp, readFile, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "drizzle-orm";
import { inject, onTestFinished } from "vitest";
import { openEngine } from "../../apps/server/src/db/open-engine";
import { rows } from "../../apps/server/src/db/queries";
import { readSettings } from "../../apps/server/src/platform/settings";
import { createDatabase } from "../../apps/server/test/postgres";
import { checkout, startServerProcess, unlimitedRates } from "../../apps/server/test/server-process";

export const engines = ["embedded", "postgres"] as const;

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "larder-operations-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty installation, which is removed after the test. */
export async function emptyPlace(engine: (typeof engines)[number]) {
  const DATA_DIR = await scratchFolder();
  const database = engine === "postgres" ? await createDatabase(inject("postgresUrl")) : undefined;
  onTestFinished(async () => void (await database?.drop()));
  return { ...unlimitedRates, DATA_DIR, DATABASE_URL: database?.url };
}

/** A server that does not outlive the test. */
export async function serve(...args: Parameters<typeof startServerProcess>) {
  const server = await startServerProcess(...args);
  // SIGKILL to npm would leave its server running.
  onTestFinished(async () => void (await server.stop(args[1]?.cwd ? "SIGTERM" : "SIGKILL")));
  return server;
}

/** Runs SQL behind the program's back. An embedded database must not be in use. */
export async function inspect<Result>(place, act: (query: (text: string) => Promise<unknown[]>) => Promise<Result>) {
  const engine = await openEngine(readSettings(place), { migrate: false });
  return act((text) => rows(engine.db, sql.raw(text))).finally(engine.close);
}

/** Every row of every table, by table. */
export function allRows(place) {
  return inspect(place, async (query) => {
    const contents = {};
    for (const { tablename } of await query("select tablename from pg_tables where schemaname = 'public'")) {
      const found = await query(`select to_jsonb(t)::text as row from "${tablename}" t`);
      contents[tablename] = found.map(({ row }) => row).sort();
    }
    return contents;
  });
}

/** How to launch a copy of the program that has one more migration, as a later release would. */
export async function laterRelease(migration: string) {
  const root = await scratchFolder();
  for (const part of ["server", "migrations"]) {
    await cp(path.join(checkout, "dist", part), path.join(root, part), { recursive: true });
  }
  await symlink(path.join(checkout, "node_modules"), path.join(root, "node_modules"));
  await writeFile(path.join(root, "package.json"), '{ "type": "module" }');
  await writeFile(path.join(root, "migrations/later.sql"), migration);
  const journalFile = path.join(root, "migrations/meta/_journal.json");
  const journal = JSON.parse(await readFile(journalFile, "utf8"));
  const last = journal.entries.at(-1);
  journal.entries.push({ ...last, idx: last.idx + 1, when: last.when + 1, tag: "later" });
  await writeFile(journalFile, JSON.stringify(journal));
  return { command: [process.execPath, path.join(root, "server/larder.js")] };
}
