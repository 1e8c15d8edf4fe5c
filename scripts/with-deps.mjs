// Runs a package script, on a fresh clone too.
import { run } from "./run.mjs";
import { install } from "./workspace.mjs";

await install();
const [script, ...rest] = process.argv.slice(2);
await run("npm", ["run", "--silent", script, "--", ...rest]);
