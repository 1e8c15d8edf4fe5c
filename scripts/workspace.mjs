import { existsSync, readFileSync } from "node:fs";
import { run } from "./run.mjs";

const wanted = "pnpm-lock.yaml";
const installed = "node_modules/.pnpm/lock.yaml";

/** Installs the workspace when it is missing or stale. Needs only Node and npm. */
export async function install() {
  if (!existsSync(installed) || !readFileSync(installed).equals(readFileSync(wanted))) {
    const flags = ["--frozen-lockfile", "--prod=false", "--ignore-scripts"];
    await run("npx", ["--yes", "pnpm@10.34.11", "install", ...flags], { env: { CI: "true" } });
  }
}

export async function installAndBuild() {
  await install();
  await run("node", ["scripts/build.mjs"]);
}
