// Serves Larder and Expo's development server on the local network. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { phonePlan } from "./phone-plan.mjs";
import { installAndBuild } from "./workspace.mjs";

const plan = phonePlan(networkInterfaces(), process.env);
if (!plan) {
  console.error("This computer is on no local network. Join the phone's Wi-Fi, or set PHONE_HOST to its address.");
  process.exit(1);
}
await installAndBuild();
console.log("Traffic on the local network is not encrypted. Use a network that you trust, and no real data.");

const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
const children = [
  spawn(process.execPath, ["dist/server/larder.js"], {
    env: { ...process.env, ...plan.server },
    stdio: ["ignore", "inherit", "inherit"],
  }),
  spawn(process.execPath, [expo, "start", ...process.argv.slice(2)], {
    cwd: "apps/mobile",
    env: { ...process.env, ...plan.expo },
    stdio: "inherit",
  }),
];

function stopBoth() {
  children.forEach((child) => child.kill());
}

process.on("SIGINT", stopBoth).on("SIGTERM", stopBoth);
for (const child of children) {
  child.on("exit", (status) => {
    process.exitCode ||= status ?? 0;
    stopBoth();
  });
}
