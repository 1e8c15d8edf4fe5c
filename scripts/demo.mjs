// Serves the demo market, filling it first if need be. DEMO_DIR names another folder for it.
import path from "node:path";
import { run } from "./run.mjs";

const dataDir = process.env.DEMO_DIR || "data-demo";
// Whatever this shell has set for a real install, the demo keeps to its own folder and sends no mail.
const env = { DATA_DIR: path.resolve(dataDir), MEDIA_DIR: "", DATABASE_URL: "", SMTP_URL: "" };

await run("npx", ["tsx", "demo/prepare.ts", dataDir]);
await run("npm", ["run", "--silent", "serve"], { env });
