import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/scripts/chromium";
import type { HarnessOptions } from "./e2e/harness/fixtures";
import { PREVIEW_URL, TEST_SERVERS } from "./e2e/harness/servers";

const sceneFiles = "screenshots/*.scenes.ts";

export default defineConfig<HarnessOptions>({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: "50%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  webServer: TEST_SERVERS,
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "UTC",
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: [
    { name: "flows", testMatch: "*.spec.ts" },
    { name: "accessibility", testMatch: sceneFiles },
    {
      name: "screenshots",
      testMatch: sceneFiles,
      timeout: 600_000,
      use: { isWritingScreenshots: true, deviceScaleFactor: 2 },
    },
  ],
});
