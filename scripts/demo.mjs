// Serves the demo market, filling it first if need be. DEMO_DIR names another folder for it.
import { pathToFileURL } from "node:url";
import { run } from "./run.mjs";
import { installAndBuild } from "./workspace.mjs";

// Whatever this shell has set for a real install, the demo keeps to its own folder and sends no mail.
const DATA_DIR = process.env.DEMO_DIR || "data-demo";
Object.assign(process.env, { DATA_DIR, MEDIA_DIR: "", DATABASE_URL: "", SMTP_URL: "" });

await installAndBuild();
await run("npx", ["tsx", "demo/prepare.ts", DATA_DIR]);
await import(pathToFileURL("dist/server/larder.js").href);
