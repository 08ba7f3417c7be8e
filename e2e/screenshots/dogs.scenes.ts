import type { Page } from "@playwright/test";

import { buildDog, buildLog, buildTrack, buildWalk } from "../../dev/fixtures/records";
import { expect, test } from "../harness/fixtures";
import { openTab, pressButton } from "../steps/controls";
import { openDog, prepareDogPhoto } from "../steps/dogs";
import { chooseWalkAction } from "../steps/result";
import { chooseTrackAction } from "../steps/tracks";

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

test("first dog", async ({ phone, capture }) => {
  const { page } = phone;
  await openTab(page, "Dogs");
  await expect(page.getByText("No dogs yet")).toBeVisible();
  await capture(phone, "list-empty");

  await page.getByRole("button", { name: "Add a dog" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Enter the dog's name.")).toBeVisible();
  await capture(phone, "form-error");

  await page.getByRole("textbox", { name: "Name" }).fill("Bella");
  await page.getByRole("button", { name: "Save" }).click();
  await openDog(page, "Bella");
  await expect(page.getByText("No walks yet")).toBeVisible();
  await capture(phone, "detail-no-walks");
});

test("one walk, long names and an archived dog", async ({ openPhone, capture }) => {
  const name = "Waldmann von der Hohen Schwarzwaldtanne";
  const breed = "Alpenländische Dachsbracke and Hanoverian scent hound cross";
  const dog = buildDog({ name, breed, birthDate: "2025-11-02" });
  const track = buildTrack({ name: "From the old sawmill over the ridge to the far beaver pond" });
  const walk = buildWalk(track, dog, { steps: [{ to: [0, 160] }], outcome: "not_found" });
  const dogs = [dog, buildDog({ name: "Old Rex", archived: true })];
  const phone = await openPhone({ units: "mi", records: { dogs, tracks: [track], walks: [walk] } });
  const { page } = phone;
  await openTab(page, "Dogs");
  await expect(page.getByText("Old Rex")).toBeVisible();
  await capture(phone, "list-long-name");

  await openDog(page, name);
  await capture(phone, "detail-one-walk");
  await page.getByRole("button", { name: "See all" }).click();
  await expect(page.getByText("Held by trail age")).toBeVisible();
  await capture(phone, "progress-one-walk");
});

test("progress after the only walk is deleted", async ({ openPhone, capture }) => {
  const phone = await openPhone({ records: buildLog() });
  const { page } = phone;
  await openDog(page, "Bella");
  await pressButton(page, "See all");
  await page.getByRole("button", { name: /^Oldest trail/ }).click();
  await chooseWalkAction(page, "Open trail");
  await chooseTrackAction(page, "Delete");
  await pressButton(page, "Delete trail");
  await pressButton(page, "Go back");
  await expect(page.getByText("No closed walks yet")).toBeVisible();
  await capture(phone, "progress-empty");
});

test("demo season", async ({ phone, capture }) => {
  const { page } = phone;
  await phone.loadDemoSeason();
  await openDog(page, "Bella");
  await page.getByRole("button", { name: "Edit dog" }).click();
  await prepareDogPhoto(phone);
  await page.getByRole("button", { name: "Add photo" }).click();
  await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
  await capture(phone, "form");

  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("img", { name: "Photo of Bella" })).toBeVisible();
  await capture(phone, "detail");
  await scrollToHeading(page, "Progress");
  await capture(phone, "detail-history");

  await page.getByRole("button", { name: "See all" }).click();
  await expect(page.getByText("Held by trail age")).toBeVisible();
  await capture(phone, "progress");
  await page.getByRole("tab", { name: "Unaided" }).click();
  await capture(phone, "progress-unaided");
  await page.getByRole("tab", { name: "Max off" }).click();
  await scrollToHeading(page, "Best finds");
  await capture(phone, "progress-best-finds");

  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await capture(phone, "list");
});
