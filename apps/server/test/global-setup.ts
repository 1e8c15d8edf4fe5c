import { createHash } from "node:crypto";
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";
import { bundledPath } from "../src/bundled-path";
import { openEmbedded } from "../src/db/embedded";

/** Makes one migrated data folder for every test file to copy, and keeps it until the migrations change. */
export default async function setup(project) {
  const migrations = bundledPath("migrations");
  const hash = createHash("sha256");
  for (const file of readdirSync(migrations, { recursive: true, encoding: "utf8" }).filter((name) =>
    name.includes("."),
  )) {
    hash.update(readFileSync(path.join(migrations, file)));
  }
  const cache = path.resolve("node_modules/.cache/larder");
  const folder = path.join(cache, hash.digest("hex"));
  if (!existsSync(folder) && !process.env.TEST_DATABASE_URL) {
    mkdirSync(cache, { recursive: true });
    const draft = mkdtempSync(`${folder}-`);
    await (await openEmbedded(draft, {})).close();
    renameSync(draft, folder);
  }
  project.provide("emptyDataDir", folder);
}
