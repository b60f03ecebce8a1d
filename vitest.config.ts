import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages}/*/test/**/*.test.ts", "test/integration/**/*.test.ts"],
    // These need React Native, so Jest runs them.
    exclude: ["apps/mobile/test/phone/**"],
    env: { TZ: "Europe/Berlin" },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
