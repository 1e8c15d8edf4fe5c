import { spawn } from "node:child_process";
import { once } from "node:events";

/** Runs a command in this terminal, and ends this process with the command's status if it fails. */
export async function run(command, args, { env, cwd } = {}) {
  const child = spawn(command, args, {
    cwd,
    stdio: "inherit",
    env: { ...process.env, ...env },
    // npm and npx are batch files on Windows.
    shell: process.platform === "win32",
  });
  const forward = (signal) => child.kill(signal);
  process.on("SIGINT", forward).on("SIGTERM", forward);
  const [status] = await once(child, "exit");
  process.off("SIGINT", forward).off("SIGTERM", forward);
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
