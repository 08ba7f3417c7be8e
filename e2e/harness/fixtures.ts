import path from "node:path";

import { test as base, expect, type BrowserContext } from "@playwright/test";

import { expectAccessibleInBothSchemes } from "./accessibility";
import { launchPhone, type OpenPhone, type Phone } from "./phone";
import { writeScreenshots } from "./screenshots";

export interface HarnessOptions {
  isWritingScreenshots: boolean;
}

interface HarnessFixtures {
  /** Starts the app on another phone, with its own storage. */
  openPhone: OpenPhone;
  /** A phone that is signed in to a new account. */
  phone: Phone;
  /** Checks the current screen's accessibility and, under `npm run screenshots`, pictures it. */
  capture: (phone: Phone, name: string) => Promise<void>;
}

export const test = base.extend<HarnessFixtures & HarnessOptions>({
  isWritingScreenshots: [false, { option: true }],

  openPhone: async ({ browser }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    const consoleErrors: string[] = [];

    await provide(async (options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on("weberror", (event) => uncaughtErrors.push(String(event.error().stack)));
      context.on("console", (message) => {
        if (message.type() === "error") consoleErrors.push(message.text());
      });
      return launchPhone(context, options);
    });

    await Promise.all(contexts.map((context) => context.close()));
    if (testInfo.errors.length > 0 && consoleErrors.length > 0) {
      await testInfo.attach("console errors", { body: consoleErrors.join("\n") });
    }
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),

  capture: async ({ isWritingScreenshots }, provide, testInfo) => {
    const area = path.basename(testInfo.file, ".scenes.ts");
    await provide(async ({ page }, name) => {
      if (isWritingScreenshots) await writeScreenshots(page, area, name);
      await expectAccessibleInBothSchemes(page, name);
    });
  },
});

export { expect };
