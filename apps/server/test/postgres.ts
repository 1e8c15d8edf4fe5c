import { randomUUID } from "node:crypto";
import pg from "pg";

/** An empty database of its own on the PostgreSQL server at `adminUrl`. */
export async function createDatabase(adminUrl: string) {
  const name = `larder_${randomUUID().replaceAll("-", "")}`;
  async function run(statement: string) {
    const admin = new pg.Client(adminUrl);
    await admin.connect();
    await admin.query(statement).finally(() => admin.end());
  }
  await run(`create database ${name}`);
  return { url: new URL(`/${name}`, adminUrl).href, drop: () => run(`drop database ${name} with (force)`) };
}
