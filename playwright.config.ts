import { defineConfig } from "@playwright/test";
import { CHROMIUM } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/support/buildWeb.ts",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: CHROMIUM,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/Berlin",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
