// Runs the API tests on a throwaway PostgreSQL. Arguments go to Vitest.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startCluster } from "./postgres-cluster";
import { checkout } from "./server-process";

// Nothing here outlives the run, so nothing needs to reach the disk.
const cluster = await startCluster(["fsync=off", "max_connections=400"]);
const vitest = spawn(process.execPath, ["node_modules/vitest/vitest.mjs", "run", ...process.argv.slice(2)], {
  cwd: checkout,
  stdio: "inherit",
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
for (const signal of ["SIGINT", "SIGTERM"] as const) {
  process.on(signal, () => vitest.kill(signal));
}
const [status] = await once(vitest, "exit");
await cluster.remove();
process.exit(status ?? 1);
