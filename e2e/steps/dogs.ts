import { expect, type Locator, type Page } from "@playwright/test";

export async function openDogsTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Dogs" }).click();
}

export function getDogCard(page: Page, name: string): Locator {
  return page.getByRole("button", { name }).filter({ hasText: "Walks" });
}

/** Starts on any tab and ends on the Dogs tab. */
export async function addDog(page: Page, name: string): Promise<void> {
  await openDogsTab(page);
  await page.getByRole("button", { name: "Add a dog" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(getDogCard(page, name)).toBeVisible();
}

/** Starts on any tab and ends on the dog's detail screen. */
export async function openDog(page: Page, name: string): Promise<void> {
  await openDogsTab(page);
  await getDogCard(page, name).click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}
