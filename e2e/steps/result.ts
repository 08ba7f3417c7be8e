import { expect, type Page } from "@playwright/test";

interface Closure {
  outcome?: "Found" | "Not found" | "Broken off";
  notes?: string;
  isPosted?: boolean;
}

export async function expectResultScreen(page: Page) {
  await expect(page.getByRole("tablist", { name: "Result sections" })).toBeVisible();
}

export async function showSegment(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function chooseWalkAction(page: Page, name: string) {
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("dialog", { name: "This walk" }).getByRole("button", { name }).click();
}

export async function writeNotes(page: Page, notes: string) {
  await page.getByRole("button", { name: /^(Add notes|Notes)/ }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill(notes);
  await page.getByRole("button", { name: "Done" }).click();
}

/** Starts and ends on the result's Overview. */
export async function closeWalk(
  page: Page,
  { outcome = "Found", notes, isPosted = true }: Closure = {},
) {
  if (notes !== undefined) await writeNotes(page, notes);
  if (!isPosted) await page.getByRole("switch", { name: "Post to feed" }).click();
  await page.getByRole("radio", { name: outcome, exact: true }).click();
  await page.getByRole("button", { name: "Close walk" }).click();
  await expect(page.getByText("Closed", { exact: true })).toBeVisible();
}

/** Opens the newest walk that is waiting for review, from the Tracks tab. */
export async function openWalkInReview(page: Page) {
  await page
    .getByRole("button", { name: /^\S.* on / })
    .first()
    .click();
  await expectResultScreen(page);
}
