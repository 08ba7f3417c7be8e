import type { Page } from "@playwright/test";

import { MS_PER_DAY } from "@/lib/domain/time";

import { buildDog, buildTrack, buildWalk } from "../dev/fixtures/records";
import { expect, test } from "./harness/fixtures";
import { openTab, pressButton } from "./steps/controls";
import { addDog, getDogCard, openDog, prepareDogPhoto } from "./steps/dogs";

async function expectFigures(page: Page, labels: string[]): Promise<void> {
  for (const name of labels) {
    await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
  }
}

function buildSeries(walkCount: number) {
  const dog = buildDog();
  const track = buildTrack();
  const walks = Array.from({ length: walkCount }, (_, index) =>
    buildWalk(track, dog, { start: track.laidStart + (index + 1) * MS_PER_DAY }),
  );
  return { dogs: [dog], tracks: [track], walks };
}

test("acceptance 12: each dog's statistics count only its own walk", async ({ openPhone }) => {
  const [bella, falk] = [buildDog({ name: "Bella" }), buildDog({ name: "Falk" })];
  const track = buildTrack();
  const walks = [
    buildWalk(track, bella),
    // Holds the first 120 m and 15 m of the second leg, then overruns the corner by 40 m.
    buildWalk(track, falk, { steps: [{ to: [0, 160] }], outcome: "not_found" }),
  ];
  const { page } = await openPhone({ records: { dogs: [bella, falk], tracks: [track], walks } });

  await openDog(page, "Bella");
  await expectFigures(page, [
    "Walks: 1 0 broken off",
    "Found: 100 % 1 of 1",
    "Held: 100 % on average",
    "Max off: 0 m on average",
  ]);
  await expect(page.getByRole("button", { name: "Spruce ridge" })).toHaveCount(1);

  await pressButton(page, "Back");
  await openDog(page, "Falk");
  await expectFigures(page, [
    "Walks: 1 0 broken off",
    "Found: 0 % 0 of 1",
    "Held: 68 % on average",
    "Max off: 40 m on average",
  ]);
  await expect(page.getByRole("button", { name: "Spruce ridge" })).toHaveCount(1);
});

test("a double tap on Save adds one dog with all its details", async ({ phone: { page } }) => {
  await openTab(page, "Dogs");
  await pressButton(page, "Add a dog");
  await page.getByRole("textbox", { name: "Name" }).fill("  Tøyen ");
  await page.getByRole("textbox", { name: "Breed" }).fill("Dachshund");
  await pressButton(page, "Add birth date");
  await page.getByLabel("Birth date", { exact: true }).fill("2021-04-03");
  await page.getByRole("radio", { name: "On a line" }).click();
  await page.getByRole("button", { name: "Save" }).dblclick();

  await openTab(page, "Dogs");
  await expect(getDogCard(page, "Tøyen")).toContainText(/Dachshund · \d+\syears/);
  await openDog(page, "Tøyen");
  await pressButton(page, "Edit dog");
  await expect(page.getByLabel("Birth date", { exact: true })).toHaveValue("2021-04-03");
  await expect(page.getByText(/On a line of 8\sm/)).toBeVisible();
});

test("a photo picked offline reaches a second phone after reconnecting", async ({
  phone,
  openPhone,
}) => {
  const { page, device } = phone;
  await device.configure({ isOffline: true });
  await addDog(page, "Bella");
  await openDog(page, "Bella");
  await pressButton(page, "Edit dog");
  await prepareDogPhoto(phone);
  await pressButton(page, "Add photo");
  await pressButton(page, "Save");
  await expect(page.getByRole("img", { name: "Photo of Bella" })).toBeVisible();

  await device.configure({ isOffline: false });
  const second = await openPhone({ account: phone.account });
  await openDog(second.page, "Bella");
  await expect(second.page.getByRole("img", { name: "Photo of Bella" })).toBeVisible();
});

test("a removed photo leaves the profile", async ({ phone }) => {
  const { page } = phone;
  await openTab(page, "Dogs");
  await pressButton(page, "Add a dog");
  await prepareDogPhoto(phone);
  await pressButton(page, "Add photo");
  await page.getByRole("textbox", { name: "Name" }).fill("Bella");
  await pressButton(page, "Save");
  await openDog(page, "Bella");

  await pressButton(page, "Edit dog");
  await pressButton(page, "Remove photo");
  await pressButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Bella" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo of Bella" })).toBeHidden();
});

test("a dog with walks is archived, and restored with its statistics", async ({ openPhone }) => {
  const { page } = await openPhone({ records: buildSeries(1) });
  await openDog(page, "Bella");
  await pressButton(page, "Edit dog");
  await page.getByRole("button", { name: "Archive dog" }).click();
  await pressButton(page, "Archive");
  await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
  await expect(getDogCard(page, "Bella")).toBeHidden();

  await pressButton(page, "Restore Bella");
  await openDog(page, "Bella");
  await expectFigures(page, ["Found: 100 % 1 of 1"]);
});

test("a dog without walks is deleted", async ({ openPhone }) => {
  const { page } = await openPhone({ records: { dogs: [buildDog()] } });
  await openDog(page, "Bella");
  await pressButton(page, "Edit dog");
  await pressButton(page, "Delete dog");
  await pressButton(page, "Delete");
  await expect(page.getByRole("heading", { name: "No dogs yet" })).toBeVisible();
});

test("progress shows no trend from four walks", async ({ openPhone }) => {
  const { page } = await openPhone({ records: buildSeries(4) });
  await openDog(page, "Bella");
  await pressButton(page, "See all");
  await page.getByRole("tab", { name: "Found" }).click();
  await expect(page.getByText("1 more walk until a trend shows").last()).toBeVisible();
  await expect(page.getByRole("img", { name: /found over time/ })).toBeHidden();
  await expect(page.getByRole("img", { name: /Blood trail: 100%, 4 walks/ })).toBeVisible();
});

test("the history loads earlier walks as it scrolls", async ({ openPhone }) => {
  const { page } = await openPhone({ records: buildSeries(25) });
  await openDog(page, "Bella");
  await page.getByRole("heading", { name: "Progress" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(/^13 Sept? 2026/)).toBeVisible({ timeout: 500 });
  }).toPass();
});
