import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const chromium = ["chromium", "chromium-browser", "google-chrome"]
  .flatMap((name) => (process.env.PATH ?? "").split(path.delimiter).map((folder) => path.join(folder, name)))
  .find((file) => existsSync(file));

export default defineConfig({
  outputDir: "test-results",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Number(process.env.WORKERS ?? 2),
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: { actionTimeout: 20_000, launchOptions: { executablePath: chromium } },
});
