const { execFileSync } = require("node:child_process");
const path = require("node:path");

/** One real server for the whole run. Tests stay apart by making their own companies. */
module.exports = async function start() {
  const root = path.join(__dirname, "../../..");
  execFileSync(process.execPath, ["scripts/build.mjs", "server"], { cwd: root, stdio: "inherit" });
  const { startServer } = require("../../../e2e/support/server");
  globalThis.larderServer = await startServer(root);
  process.env.EXPO_PUBLIC_SERVER_URL = globalThis.larderServer.url;
  process.env.LARDER_TEST_DATA_DIR = globalThis.larderServer.dataDir;
};
