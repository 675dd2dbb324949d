import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  globalSetup: "./test/browser/support/globalSetup.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Long enough that only a fault reaches them, however busy the machine is.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 30_000, screenshot: "only-on-failure" },
});
