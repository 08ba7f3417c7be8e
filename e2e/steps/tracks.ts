import { expect, type Page } from "@playwright/test";

/** Opens a trail from the Tracks tab. */
export async function openTrack(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name }).first().click();
  await expect(page.getByRole("button", { name: "Start walk" })).toBeVisible();
}

export async function chooseTrackAction(page: Page, action: string): Promise<void> {
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("dialog").getByRole("button", { name: action }).click();
}

export async function openStartFinder(page: Page, trackName: string): Promise<void> {
  await openTrack(page, trackName);
  await page.getByRole("button", { name: "Find the start" }).click();
  await expect(page.getByText("GPS waiting")).toBeVisible();
}
