import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, expect, test, vi } from "vitest";
import { openEmbedded } from "../src/db/embedded";
import { rows, sqlState } from "../src/db/queries";
import { vacuumEmbedded } from "../src/platform/housekeeping";

const dataDir = fs.mkdtempSync(path.join(tmpdir(), "larder-test-"));
// What a first start leaves when it is killed half way.
fs.mkdirSync(path.join(dataDir, "database.new"));
fs.writeFileSync(path.join(dataDir, "database.new", "PG_VERSION"), "18");
const engine = await openEmbedded(dataDir, {});

afterAll(async () => {
  await engine.close();
  fs.rmSync(dataDir, { recursive: true });
});

test("a killed first start is begun again", async () => {
  expect(await rows(engine.db, sql`select count(*) from users`)).toEqual([{ count: 0 }]);
  expect(fs.existsSync(path.join(dataDir, "database.new"))).toBe(false);
});

test("a commit syncs the write-ahead log before it returns", async () => {
  const log = path.join(dataDir, "database", "pg_wal");
  const logFiles = fs.readdirSync(log).map((name) => fs.statSync(path.join(log, name)).ino);
  const synced = [];
  const fsyncSync = fs.fsyncSync;
  const spy = vi.spyOn(fs, "fsyncSync").mockImplementation((descriptor) => {
    synced.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  await engine.transaction((db) => db.execute(sql`insert into chores values ('sync', now())`));
  spy.mockRestore();
  expect(synced.filter((file) => logFiles.includes(file))).not.toEqual([]);
});

test("the vacuum gives back the space of dead rows", async () => {
  const size = async () => (await rows(engine.db, sql`select pg_relation_size('allowances') as bytes`))[0].bytes;
  await engine.db.execute(sql`insert into allowances select n::text, 1, now() from generate_series(1, 5000) n`);
  await engine.db.execute(sql`delete from allowances`);
  expect(await size()).toBeGreaterThan(0);
  await vacuumEmbedded.run({ db: engine.db });
  expect(await size()).toBe(0);
});

test("each of many waiting statements gets its own answer or error", async () => {
  const divisors = Array.from({ length: 60 }, (_, index) => index % 3);
  const answers = await Promise.all(
    divisors.map((divisor) =>
      rows(engine.db, sql`select 6 / ${divisor}::int as result`).then(([row]) => row.result, sqlState),
    ),
  );
  expect(answers).toEqual(divisors.map((divisor) => (divisor === 0 ? "22012" : 6 / divisor)));
});

test("a transaction that swallowed an error is not reported as committed", async () => {
  const swallowing = engine.transaction((db) => db.execute(sql`select 1 / 0`).catch(() => "carried on"));
  await expect(swallowing).rejects.toThrow("rolled back");
});
