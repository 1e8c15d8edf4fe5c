import { defineConfig } from "vitest/config";

// These tests run the built program as an operator would, and break things around it.
export default defineConfig({
  test: {
    include: ["operations/*.test.ts"],
    globalSetup: "operations/support/global-setup.ts",
    maxWorkers: 3,
    testTimeout: 600_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 90_000, interval: 100 } },
  },
});
