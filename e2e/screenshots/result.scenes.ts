import { buildDog, buildTrack, buildWalk, buildWeather } from "../../dev/fixtures/records";
import { createRoute, type Offset, type RouteStep } from "../../dev/fixtures/routes";
import { buildPath } from "@/lib/analysis/path";
import type { Track, Walk } from "@/lib/domain/records";
import { MS_PER_HOUR, MS_PER_SECOND } from "@/lib/domain/time";

import { expect, test } from "../harness/fixtures";
import { dragAcross } from "../steps/controls";
import { chooseWalkAction, closeWalk, openWalkInReview, showSegment } from "../steps/result";

const WALK_START = Date.now() - 2 * MS_PER_HOUR;
const LAID_START = WALK_START - 20 * MS_PER_HOUR;

const TRAIL_STEPS: RouteStep[] = [
  { to: [30, 70] },
  { to: [62, 150] },
  { to: [140, 128] },
  { to: [215, 100] },
  { to: [250, 190] },
  { to: [330, 168] },
];

const WALK_STEPS: RouteStep[] = [
  { to: [30, 70] },
  { pauseS: 9 },
  { to: [62, 150] },
  { to: [72, 182], speedMps: 1.3 },
  { to: [92, 176], speedMps: 0.6 },
  { to: [96, 142], speedMps: 0.7 },
  { to: [140, 128] },
  { pauseS: 14 },
  { to: [215, 100], speedMps: 1.1 },
  { to: [232, 145] },
  { to: [250, 190], speedMps: 0.7 },
  { to: [330, 168], speedMps: 1.2 },
];

function recordPath(steps: RouteStep[], start: number, noiseM: number) {
  const getAltitude = ([east, north]: Offset) => 210 + north / 9 + 4 * Math.sin(east / 40);
  const options = { start, noiseM, seed: noiseM * 10, speedMps: 0.9, getAltitude };
  return buildPath(createRoute(steps, options), start);
}

function buildRecords(walkFields: Partial<Walk> = {}, trackFields: Partial<Track> = {}) {
  const dog = buildDog();
  const track = buildTrack({
    path: recordPath(TRAIL_STEPS, LAID_START, 0.8),
    markerPlans: [
      { kind: "blood", at: [30, 70] },
      { kind: "corner", at: [62, 150] },
      { kind: "wound", at: [140, 128], note: "Under the fallen spruce" },
      { kind: "corner", at: [215, 100] },
      { kind: "blood", at: [232, 145] },
      { kind: "corner", at: [250, 190] },
      { kind: "stop", at: [330, 168] },
    ],
    layWeather: buildWeather({ tempC: 12 }),
    ...trackFields,
  });
  const walk = buildWalk(track, dog, {
    state: "review",
    path: recordPath(WALK_STEPS, WALK_START, 2),
    walkWeather: buildWeather(),
    events: [{ id: crypto.randomUUID(), kind: "put_back", t: WALK_START + 255 * MS_PER_SECOND }],
    ...walkFields,
  });
  return {
    dogs: [dog, buildDog({ name: "Rex", breed: "Dachshund" })],
    tracks: [track],
    walks: [walk],
  };
}

test("result in review", async ({ openPhone, capture }) => {
  const phone = await openPhone({ records: buildRecords() });
  const { page } = phone;
  await openWalkInReview(page);
  await capture(phone, "review");

  await page.getByRole("button", { name: /to the left/ }).click();
  await capture(phone, "excursion");
  await page.getByRole("button", { name: "Show whole walk" }).click();
  await page.getByRole("button", { name: "Add Put back on" }).scrollIntoViewIfNeeded();
  await capture(phone, "calls");
});

test("result segments", async ({ openPhone, capture }) => {
  const phone = await openPhone({ records: buildRecords() });
  const { page } = phone;
  await openWalkInReview(page);

  await showSegment(page, "Charts");
  await dragAcross(page, page.getByRole("img", { name: /^Drift/ }), 0.2, 0.45);
  await capture(phone, "charts");

  await showSegment(page, "Markers");
  await capture(phone, "markers");

  await showSegment(page, "Conditions");
  await capture(phone, "conditions");
  await page.getByText("Leg 3", { exact: true }).scrollIntoViewIfNeeded();
  await capture(phone, "legs");
  await page.getByRole("group", { name: "When laid" }).scrollIntoViewIfNeeded();
  await capture(phone, "ageing-weather");
});

test("closed result", async ({ openPhone, capture }) => {
  const phone = await openPhone({ records: buildRecords() });
  const { page } = phone;
  await openWalkInReview(page);
  await closeWalk(page, {
    notes: "Overshot the first corner in the wind, sure from the wound bed on.",
  });
  await showSegment(page, "Overview");
  await capture(phone, "closed");

  await page.getByRole("button", { name: "Enlarge map" }).click();
  await capture(phone, "large-map");
});

test("result sheets", async ({ openPhone, capture }) => {
  const phone = await openPhone({ records: buildRecords() });
  const { page } = phone;
  await openWalkInReview(page);

  await page.getByRole("button", { name: /^Add notes/ }).click();
  await expect(page.getByRole("textbox", { name: "Notes" })).toBeVisible();
  await capture(phone, "notes");
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "More actions" }).click();
  await expect(page.getByRole("button", { name: "Share image" })).toBeVisible();
  await capture(phone, "menu");

  await page.getByRole("button", { name: "Move to another dog" }).click();
  await expect(page.getByRole("button", { name: /Rex/ })).toBeVisible();
  await capture(phone, "move");
});

test("trimming", async ({ openPhone, capture }) => {
  const steps: RouteStep[] = [...WALK_STEPS, { to: [310, 40], speedMps: 1.4 }, { to: [60, -20] }];
  const phone = await openPhone({
    records: buildRecords({ path: recordPath(steps, WALK_START, 2) }),
  });
  await openWalkInReview(phone.page);
  await capture(phone, "trim-suggested");

  await chooseWalkAction(phone.page, "Trim walk");
  await expect(phone.page.getByRole("button", { name: "Save trim" })).toBeVisible();
  await capture(phone, "trim");
});

test("a GPS gap, long names and yards", async ({ openPhone, capture }) => {
  const steps = WALK_STEPS.map((step, index) => (index === 8 ? { ...step, isGap: true } : step));
  const records = buildRecords(
    { path: recordPath(steps, WALK_START, 2), wasHidden: true },
    { name: "The long way round the bog below the old summer farm at Åsen", hidden: true },
  );
  records.dogs[0].name = "Skogvokterens Baronesse von Hirschgraben";
  const phone = await openPhone({ records, units: "mi" });
  await openWalkInReview(phone.page);
  await capture(phone, "gap-long-names");
});

test("a walk with no usable fix", async ({ openPhone, capture }) => {
  const walk = { path: [], start: WALK_START, end: WALK_START + 600_000, events: [] };
  const phone = await openPhone({ records: buildRecords(walk), device: { isOffline: true } });
  await openWalkInReview(phone.page);
  await capture(phone, "no-gps");

  await showSegment(phone.page, "Charts");
  await capture(phone, "no-gps-charts");
});
