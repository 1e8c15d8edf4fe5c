// Installs the workspace when it is missing or stale, then runs a package script. Needs only Node and npm.
import { existsSync, readFileSync } from "node:fs";
import { run } from "./run.mjs";

const wanted = "pnpm-lock.yaml";
const installed = "node_modules/.pnpm/lock.yaml";

if (!existsSync(installed) || !readFileSync(installed).equals(readFileSync(wanted))) {
  await run("npx", ["--yes", "pnpm@10.34.11", "install", "--frozen-lockfile", "--prod=false"], { env: { CI: "true" } });
}
const [script, ...rest] = process.argv.slice(2);
await run("npm", ["run", "--silent", script, "--", ...rest]);
