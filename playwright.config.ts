import { defineConfig } from "@playwright/test";
import { CHROMIUM_OPTIONS } from "./e2e/chromium";

export default defineConfig({
  timeout: 240_000,
  reporter: "list",
  use: {
    baseURL: "http://localhost:8081",
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_OPTIONS,
  },
  expect: { timeout: 10_000 },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**", workers: 1 },
    { name: "screenshots", testDir: "e2e/screenshots", fullyParallel: true },
  ],
  webServer: {
    command: "npm run dev",
    url: "http://localhost:8081/status",
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
