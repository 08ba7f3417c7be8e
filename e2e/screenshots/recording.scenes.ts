import { MS_PER_DAY, MS_PER_SECOND } from "@/lib/domain/time";

import { buildDog } from "../../dev/fixtures/records";
import { createRoute, type RouteStep } from "../../dev/fixtures/routes";
import { expect, test } from "../harness/fixtures";
import { getButton, pressButton } from "../steps/controls";
import {
  type LayLeg,
  layLegs,
  openLaySetup,
  openPhoneAtTrack,
  startLaying,
  startWalk,
} from "../steps/recording";

const STANDING = createRoute([{ pauseS: 5 }]);
const LEGS: LayLeg[] = [
  { to: [10, 50], marker: "blood" },
  { to: [5, 110], marker: "corner" },
  { to: [50, 125], marker: "wound" },
  { to: [75, 130], marker: "corner" },
  { to: [82, 162] },
];
const WALK_STEPS: RouteStep[] = [
  { to: [3, 30] },
  { to: [-4, 70] },
  { to: [2, 128] },
  { to: [14, 131] },
  { to: [26, 118] },
];

test("laying by a template", async ({ openPhone, capture }) => {
  const phone = await openPhone({ records: { dogs: [buildDog()] } });
  const { page, device } = phone;
  await openLaySetup(page);
  await device.followRoute(STANDING);
  await capture(phone, "lay-setup");

  await page.getByRole("button", { name: "Use a template" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture(phone, "lay-templates");
  await page.getByRole("button", { name: "MEJÄ AVO" }).click();
  await page.getByText("A guide only").scrollIntoViewIfNeeded();
  await capture(phone, "lay-setup-template");

  await startLaying(phone);
  await layLegs(phone, LEGS);
  await capture(phone, "lay-live-template");
  await pressButton(page, "Finish");
  await expect(getButton(page, "Save trail")).toBeVisible();
  await capture(phone, "lay-summary");
  await pressButton(page, "Trim");
  for (let count = 0; count < 4; count++) await pressButton(page, "Decrease end");
  await capture(phone, "lay-summary-trim");
});

test("laying", async ({ phone, capture }) => {
  const { page } = phone;
  await openLaySetup(page);
  await startLaying(phone);
  await capture(phone, "lay-live-waiting");

  await layLegs(phone, [{ to: [0, 30] }]);
  await pressButton(page, "Finish");
  await expect(page.getByText("Too short to save")).toBeVisible();
  await capture(phone, "lay-summary-too-short");

  await pressButton(page, "Continue laying");
  await expect(getButton(page, "Finish")).toBeVisible();
  await layLegs(phone, LEGS, [0, 30]);
  await capture(phone, "lay-live");
  await pressButton(page, "Add a note");
  await page.getByRole("textbox", { name: "Note" }).fill("Turns at the fallen birch");
  await capture(phone, "lay-marker-note");
  await pressButton(page, "Done");
  await pressButton(page, "Lock the screen");
  await capture(phone, "lay-live-locked");
});

test("an interrupted lay", async ({ phone, capture }) => {
  const { page, device } = phone;
  await openLaySetup(page);
  await startLaying(phone);
  await layLegs(phone, LEGS);
  await device.configure({ isForeground: false });
  await device.advanceClock(40 * MS_PER_SECOND);
  await device.configure({ isForeground: true });
  await layLegs(phone, [{ to: [110, 195] }], [105, 185]);
  await expect(page.getByText("The last recorded spot")).toBeVisible();
  await capture(phone, "lay-live-paused");

  await phone.restart();
  await expect(getButton(page, "Continue")).toBeVisible();
  await capture(phone, "recovery");
  await pressButton(page, "Back");
  await capture(phone, "banner");
  await getButton(page, "Lay a trail").first().click();
  await expect(page.getByText("One recording at a time")).toBeVisible();
  await capture(phone, "one-at-a-time");
});

test("location refused", async ({ openPhone, capture }) => {
  const phone = await openPhone({ device: { foregroundAccess: "denied" } });
  await openLaySetup(phone.page);
  await expect(phone.page.getByText("Location is not allowed")).toBeVisible();
  await capture(phone, "lay-setup-denied");
});

test("walking", async ({ openPhone, capture }) => {
  const dog = buildDog({ lineLengthM: 8 });
  const phone = await openPhoneAtTrack(
    openPhone,
    { dogId: dog.id, startNote: "Orange tape, fled north" },
    { dogs: [dog, buildDog({ name: "Rex" })] },
  );
  const { page, device } = phone;
  await pressButton(page, "Start walk");
  await expect(page.getByText("GPS waiting")).toBeVisible();
  await device.followRoute(STANDING);
  await capture(phone, "walk-setup");
  await page.getByRole("switch", { name: "Speak the distance" }).click();
  await page.getByRole("radio", { name: "Laid again" }).click();
  await page.getByText("counted from this time").scrollIntoViewIfNeeded();
  await capture(phone, "walk-setup-options");

  await pressButton(page, "Start");
  await expect(getButton(page, "Hold to stop")).toBeVisible();
  await device.followRoute(createRoute(WALK_STEPS, { noiseM: 1 }));
  await pressButton(page, "Dog indicated");
  await capture(phone, "walk-live");
  await device.configure({ isDiskFull: true });
  await device.followRoute(createRoute([{ to: [32, 119] }], { from: [26, 118] }));
  await capture(phone, "walk-live-disk-full");
  await device.configure({ isDiskFull: false });
  await device.advanceClock(20 * MS_PER_SECOND);
  await expect(page.getByText("No GPS signal")).toBeVisible();
  await capture(phone, "walk-live-gps-lost");
});

test("walking blind with the screen on", async ({ openPhone, capture }) => {
  const phone = await openPhoneAtTrack(
    openPhone,
    { hidden: true },
    {
      dogs: [buildDog({ name: "Freiherr Anton vom Schwarzen Hirschgrund" })],
      device: { backgroundAccess: "denied" },
      units: "mi",
    },
  );
  await startWalk(phone);
  await phone.device.followRoute(createRoute([{ to: [4, 20] }, { to: [-3, 38] }]));
  await capture(phone, "walk-live-hidden");
  await pressButton(phone.page, "Lock the screen");
  await capture(phone, "walk-live-locked");
});

test("walking an old trail with no dog", async ({ openPhone, capture }) => {
  const phone = await openPhoneAtTrack(
    openPhone,
    {
      name: "The long way round the northern bog and back over the ridge",
      laidStart: Date.now() - 300 * MS_PER_DAY,
    },
    { dogs: [], device: { backgroundAccess: "undetermined" } },
  );
  await pressButton(phone.page, "Start walk");
  await expect(phone.page.getByText("Who is walking it?")).toBeVisible();
  await capture(phone, "walk-setup-first-use");
});
