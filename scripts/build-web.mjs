import path from "node:path";
import { run } from "./run.mjs";

export async function buildWeb(outdir) {
  await run("npx", ["expo", "export", "--platform", "web", "--output-dir", path.resolve(outdir)], {
    cwd: "apps/mobile",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
