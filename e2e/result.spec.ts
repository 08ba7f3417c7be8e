import type { Page } from "@playwright/test";

import type { Walk } from "@/lib/domain/records";
import { MS_PER_DAY } from "@/lib/domain/time";

import { buildDog, buildTrack, buildWalk, DEFAULT_STEPS } from "../dev/fixtures/records";
import { createStray, type RouteStep } from "../dev/fixtures/routes";
import { expect, test } from "./harness/fixtures";
import type { OpenPhone, Phone } from "./harness/phone";
import { dragAcross, pressButton, readFigure } from "./steps/controls";
import {
  chooseWalkAction,
  closeWalk,
  expectResultScreen,
  openWalkInReview,
  showSegment,
  writeNotes,
} from "./steps/result";
import { openTrack } from "./steps/tracks";

const STRAY_STEPS = [...createStray([0, 20], [-30, 50], [0, 80]), ...DEFAULT_STEPS];
const BACK_TO_CAR_STEPS: RouteStep[] = [...STRAY_STEPS, { to: [200, -40] }];

async function openReview(
  openPhone: OpenPhone,
  walkFields: Partial<Walk> & { steps?: RouteStep[] } = {},
) {
  const dog = buildDog();
  const track = buildTrack({ laidStart: Date.now() - MS_PER_DAY });
  const walk = buildWalk(track, dog, { state: "review", ...walkFields });
  const dogs = [dog, buildDog({ name: "Rex" })];
  const phone = await openPhone({ records: { dogs, tracks: [track], walks: [walk] } });
  await openWalkInReview(phone.page);
  return phone;
}

async function reopenWalk(phone: Phone) {
  await phone.restart();
  await openTrack(phone.page, "Spruce ridge");
  await phone.page.getByRole("button", { name: /^Bella/ }).click();
  await expectResultScreen(phone.page);
}

async function readReplaySeconds(page: Page) {
  const slider = page.getByRole("slider", { name: "Replay position" });
  return Number(await slider.getAttribute("aria-valuenow"));
}

test("acceptance 9: Close stays disabled until an outcome is chosen", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  const closeButton = page.getByRole("button", { name: "Close walk" });
  await expect(closeButton).toBeDisabled();

  await writeNotes(page, "Notes are not an outcome");
  await expect(closeButton).toBeDisabled();

  await page.getByRole("radio", { name: "Broken off" }).click();
  await expect(closeButton).toBeEnabled();
});

test("a double tap on Close closes the walk and changes nothing else", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  await page.getByRole("radio", { name: "Not found" }).click();

  await page.getByRole("button", { name: "Close walk" }).dblclick();

  await expect(page.getByText("Closed", { exact: true })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Not found" })).toBeChecked();
});

test("outcome, notes and posting stay editable after closing", async ({ openPhone }) => {
  const phone = await openReview(openPhone);
  const { page } = phone;
  await closeWalk(page, { outcome: "Found", notes: "Steady" });

  await page.getByRole("radio", { name: "Broken off" }).click();
  await writeNotes(page, "Called off for a moose 🫎");
  await page.getByRole("switch", { name: "Post to feed" }).click();
  await reopenWalk(phone);

  await expect(page.getByRole("radio", { name: "Broken off" })).toBeChecked();
  await expect(page.getByText("Called off for a moose 🫎")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Post to feed" })).not.toBeChecked();
});

test("notes survive the app being killed while their sheet is open", async ({ openPhone }) => {
  const phone = await openReview(openPhone);
  const { page } = phone;
  await page.getByRole("button", { name: /^Add notes/ }).click();
  await page.getByRole("textbox", { name: "Notes" }).pressSequentially("Fast on the first leg");
  await expect(page.getByRole("button", { name: /^Notes Fast on the first leg/ })).toBeAttached();

  await phone.restart();
  await openWalkInReview(page);

  await expect(page.getByText("Fast on the first leg")).toBeVisible();
});

test("notes that could not be saved are kept, and Back asks first", async ({ openPhone }) => {
  const phone = await openReview(openPhone);
  const { page } = phone;
  await phone.device.configure({ isDiskFull: true });
  await writeNotes(page, "Worth keeping");

  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Keep editing" }).click();
  await page.getByRole("button", { name: /^Add notes/ }).click();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Worth keeping");
});

test("trimming the way back to the car restores the largest deviation", async ({ openPhone }) => {
  const { page } = await openReview(openPhone, { steps: BACK_TO_CAR_STEPS });
  expect(await readFigure(page, "Max off")).toBeGreaterThan(150);

  await expect(page.getByText("The recording ran on after the end")).toBeVisible();
  await page.getByRole("button", { name: "Trim walk" }).click();
  await page.getByRole("button", { name: "Save trim" }).click();

  await expect(page.getByRole("button", { name: "Undo trim" })).toBeVisible();
  expect(await readFigure(page, "Max off")).toBeCloseTo(30, -0.5);
  expect(await readFigure(page, "Excursions")).toBe(1);
});

test("a dragged trim updates the figures, and can be undone", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  await chooseWalkAction(page, "Trim walk");
  await expect(page.getByRole("button", { name: "Save trim" })).toBeVisible();

  await dragAcross(page, page.getByTestId("trim-bar"), 0.97, 0.5);
  await expect.poll(() => readFigure(page, "Held")).toBeLessThan(65);
  await page.getByRole("button", { name: "Save trim" }).click();
  await page.getByRole("button", { name: "Undo trim" }).click();

  await expect.poll(() => readFigure(page, "Held")).toBe(100);
});

test("one tap corrects a marker's verdict, and another takes it back", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  await showSegment(page, "Markers");
  const verdict = page.getByRole("checkbox", { name: "Blood 1 worked" });

  await verdict.click();
  await expect(verdict).toBeChecked();
  await expect(page.getByText("Corrected by the handler")).toBeVisible();
  expect(await readFigure(page, "Worked")).toBe(1);

  await verdict.click();
  await expect(verdict).not.toBeChecked();
  await expect(page.getByText("Corrected by the handler")).toBeHidden();
});

test("an indication added in replay credits the marker beside it", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  await showSegment(page, "Markers");
  await page.getByRole("button", { name: /^No.\s1 at/ }).click();
  await showSegment(page, "Overview");

  await page.getByRole("button", { name: "Add Dog indicated" }).click();
  await expect.poll(() => readFigure(page, "Worked")).toBe(1);

  await page.getByRole("button", { name: "Remove Dog indicated" }).click();
  await expect.poll(() => readFigure(page, "Worked")).toBe(0);
});

test("help that is added in replay shows with the outcome", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  await dragAcross(page, page.getByRole("slider", { name: "Replay position" }), 0.1, 0.5);

  await page.getByRole("button", { name: "Add Put back on" }).click();
  await closeWalk(page);

  await expect(page.getByText("Found, put back once").last()).toBeVisible();
});

test("the replay plays to the end of the walk and stops", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  await page.getByRole("button", { name: "Replay speed: 10×" }).click();
  await page.getByRole("button", { name: "Replay speed: 30×" }).click();

  await page.getByRole("button", { name: "Play replay" }).click();

  await expect.poll(() => readReplaySeconds(page)).toBe(200);
  await expect(page.getByRole("button", { name: "Play replay" })).toBeVisible();
});

test("dragging one chart moves the cursor of the others and the replay", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  await showSegment(page, "Charts");

  await dragAcross(page, page.getByRole("img", { name: /^Speed along/ }), 0.3, 0.7);

  // At 1 m/s along the trail, seconds and metres are the same number.
  const seconds = await readReplaySeconds(page);
  expect(seconds).toBeGreaterThan(110);
  const reading = new RegExp(`at ${seconds}\\sm`);
  await expect(page.getByRole("group", { name: "Drift" })).toContainText(reading);
  await expect(page.getByRole("group", { name: "Speed" })).toContainText(reading);
  await expect(page.getByRole("img", { name: /^Map of the walk/ })).toBeInViewport({ ratio: 1 });
});

test("tapping an excursion shows its furthest point on the map", async ({ openPhone }) => {
  const { page } = await openReview(openPhone, { steps: STRAY_STEPS });

  await page.getByRole("button", { name: /30\sm to the left.*came back/ }).click();

  await expect(page.getByRole("button", { name: "Show whole walk" })).toBeVisible();
  expect(await readReplaySeconds(page)).toBe(62);
});

test("a panned map offers to re-centre", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);
  const map = page.getByRole("img", { name: /^Map of the walk/ });
  const pin = map.getByText("2", { exact: true });
  const fittedBox = await pin.boundingBox();

  await dragAcross(page, map, 0.3, 0.6);
  await expect.poll(() => pin.boundingBox()).not.toEqual(fittedBox);
  await page.getByRole("button", { name: "Re-centre map" }).click();

  await expect.poll(() => pin.boundingBox()).toEqual(fittedBox);
});

test("a walk in review can be moved to another dog", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);

  await chooseWalkAction(page, "Move to another dog");
  await page.getByRole("dialog").getByRole("button", { name: "Rex" }).click();
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: /^Rex on Spruce ridge/ })).toBeVisible();
});

test("a walk in review is discarded after confirmation", async ({ openPhone }) => {
  const { page } = await openReview(openPhone);

  await chooseWalkAction(page, "Discard walk");
  await expect(page.getByText("Discard this walk?")).toBeVisible();
  await page.getByRole("button", { name: "Discard walk" }).click();

  await openTrack(page, "Spruce ridge");
  await expect(page.getByText("No dog has worked this trail yet.")).toBeVisible();
});

test("a walk with no usable fix shows no figures against the dog", async ({ openPhone }) => {
  const { page } = await openReview(openPhone, { path: [] });

  await expect(page.getByText("No GPS on this walk")).toBeVisible();
  await expect(page.getByRole("group", { name: "Held: not recorded" })).toBeVisible();
  await showSegment(page, "Markers");
  await expect(page.getByText("Not recorded, the GPS was out")).toHaveCount(3);
});
