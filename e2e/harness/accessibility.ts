import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { waitForStableRendering } from "./rendering";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];

/** Rules about the preview's document and a keyboard's tab order, which a phone does not have. */
const BROWSER_ONLY_RULES = [
  "aria-hidden-focus",
  "document-title",
  "html-has-lang",
  "meta-viewport",
  "scrollable-region-focusable",
];

/** Checks roles, labels and contrast. A violation fails the test without stopping it. */
async function expectAccessible(page: Page, screenName: string): Promise<void> {
  await waitForStableRendering(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility of ${screenName}`).toEqual([]);
}

export async function expectAccessibleInBothSchemes(page: Page, screenName: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page, `${screenName} (${colorScheme})`);
  }
}
