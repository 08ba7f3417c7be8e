import type { Page } from "@playwright/test";

import { buildDog, buildTrack, buildWalk } from "../dev/fixtures/records";
import { expect, test } from "./harness/fixtures";
import type { Phone } from "./harness/phone";
import { getButton, pressButton, readFigure } from "./steps/controls";
import { openDog } from "./steps/dogs";
import { layLegs, openLaySetup, openPhoneAtTrack, startLaying, startWalk } from "./steps/recording";
import { chooseWalkAction } from "./steps/result";
import { chooseTrackAction, openTrack } from "./steps/tracks";

/** Leaves a 100 m trail with one marker on the live screen. */
async function layShortTrail(phone: Phone): Promise<void> {
  await openLaySetup(phone.page);
  await startLaying(phone);
  await layLegs(phone, [{ to: [0, 40], marker: "blood" }, { to: [0, 100] }]);
}

/** Taps the button `name`, and the same position again as soon as `nextName` has appeared. */
async function doubleTapAcrossScreens(page: Page, name: string, nextName: string): Promise<void> {
  await getButton(page, name).hover();
  // Both taps run in the page, so that a slow machine cannot stretch the interval between them.
  await getButton(page, name).evaluate((button: HTMLElement, nextLabel) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    const observer = new MutationObserver(() => {
      if (!document.querySelector(`[aria-label="${nextLabel}"]`)) return;
      observer.disconnect();
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
    });
    observer.observe(document.body, { childList: true, subtree: true });
    button.click();
  }, nextName);
}

test("a double tap on Start walk stops at the walk setup", async ({ openPhone }) => {
  const dogs = [buildDog({ lineLengthM: 8 })];
  const { page, device } = await openPhoneAtTrack(openPhone, {}, { dogs });

  await doubleTapAcrossScreens(page, "Start walk", "Start");

  await page.getByRole("switch", { name: "Speak the distance" }).click();
  expect((await device.getState()).isBackgroundUpdating).toBe(false);
});

test("a lay's trim and end marker survive a kill on the summary", async ({ phone }) => {
  const { page } = phone;
  await layShortTrail(phone);
  await pressButton(page, "Finish");
  await pressButton(page, "Trim");
  for (let count = 0; count < 3; count++) await pressButton(page, "Decrease end");
  await page.getByRole("switch", { name: "Add an end marker" }).click();
  const lengthM = await readFigure(page, "Length");

  await phone.restart();

  await expect(page.getByRole("switch", { name: "Add an end marker" })).toBeChecked();
  expect(await readFigure(page, "Length")).toBe(lengthM);
});

test("starting a walk leads back to a lay that is not saved", async ({ openPhone }) => {
  const phone = await openPhone({ records: { tracks: [buildTrack({ name: "Ridge" })] } });
  const { page } = phone;
  await layShortTrail(phone);
  await pressButton(page, "Finish");
  await pressButton(page, "Back");
  await openTrack(page, "Ridge");

  await pressButton(page, "Start walk");
  await pressButton(page, "Back to the new trail");

  await expect(getButton(page, "Save trail")).toBeVisible();
});

test("a trail's reminder is cancelled when its walk starts", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone, { targetAgeH: 21 });
  const listReminders = async () => (await phone.device.getState()).scheduledNotifications;
  await expect.poll(listReminders).toHaveLength(1);

  await startWalk(phone);

  await expect.poll(listReminders).toEqual([]);
});

test("a trail that is being walked leads back to the walk", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone);
  await startWalk(phone);
  await pressButton(phone.page, "Back");

  await pressButton(phone.page, "Back to the walk");

  await expect(getButton(phone.page, "Hold to stop")).toBeVisible();
});

test("a dog that is added from the walk setup is chosen", async ({ openPhone }) => {
  const { page } = await openPhoneAtTrack(openPhone);
  await pressButton(page, "Start walk");

  await pressButton(page, "Add a dog");
  await page.getByRole("textbox", { name: "Name" }).fill("Rex");
  await pressButton(page, "Save");

  await expect(page.getByRole("radio", { name: "Rex" })).toBeChecked();
});

test("a walk with an outcome that was not closed is listed as to review", async ({ openPhone }) => {
  const [dog, track] = [buildDog(), buildTrack()];
  const walk = { ...buildWalk(track, dog, { state: "review" }), outcome: "found" } as const;
  const { page } = await openPhone({ records: { dogs: [dog], tracks: [track], walks: [walk] } });

  await openDog(page, dog.name);

  await expect(page.getByRole("button", { name: /% held/ })).toContainText("To review");
});

test("a result whose trail was deleted from it says so", async ({ openPhone }) => {
  const [dog, track] = [buildDog(), buildTrack()];
  const records = { dogs: [dog], tracks: [track], walks: [buildWalk(track, dog)] };
  const { page } = await openPhone({ records });
  await openDog(page, dog.name);
  await page.getByRole("button", { name: /% held/ }).click();
  await chooseWalkAction(page, "Open trail");

  await chooseTrackAction(page, "Delete");
  await pressButton(page, "Delete trail");

  await expect(page.getByText("This walk is gone")).toBeVisible();
});
