import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/domain/time";

import { buildDog, buildTrack, buildWalk, type MarkerPlan } from "../../dev/fixtures/records";
import { createRoute, createStray, type RouteStep } from "../../dev/fixtures/routes";
import { expect, test } from "../harness/fixtures";
import type { Phone } from "../harness/phone";
import { openTab } from "../steps/controls";
import { openDog, prepareDogPhoto } from "../steps/dogs";
import { chooseNewestWalkAction } from "../steps/files";

const LAID_START = Date.now() - 3 * MS_PER_DAY;
const LONG_NAME = "Waldmeister Wilhelmine vom Wolfsbergmoor";

const TRAIL_STEPS: RouteStep[] = [
  { to: [40, 170] },
  { to: [230, 200] },
  { to: [260, 70] },
  { to: [400, 110] },
];
const MARKER_PLANS: MarkerPlan[] = [
  { kind: "corner", at: [40, 170] },
  { kind: "wound", at: [140, 186] },
  { kind: "corner", at: [260, 70] },
  { kind: "stop", at: [400, 110] },
];
const GOOD_STEPS: RouteStep[] = [
  { to: [40, 170] },
  { to: [140, 186] },
  { pauseS: 12 },
  ...createStray([230, 200], [268, 212], [240, 160]),
  ...TRAIL_STEPS.slice(2),
  { pauseS: 12 },
];
const POOR_STEPS: RouteStep[] = [
  ...createStray([40, 170], [50, 240], [110, 181]),
  { to: [230, 200] },
  ...createStray([260, 70], [270, 20], [330, 90]),
];

function buildScene(dogName: string) {
  const dogs = [buildDog({ name: dogName }), buildDog({ name: "Rex" })];
  const path = createRoute(TRAIL_STEPS, { start: LAID_START, noiseM: 2 });
  const track = buildTrack({ path, markerPlans: MARKER_PLANS });
  const recordWalk = (steps: RouteStep[], ageH: number) =>
    createRoute(steps, {
      start: LAID_START + ageH * MS_PER_HOUR,
      noiseM: 3,
      seed: ageH,
      speedMps: 0.7,
    });
  const walks = [
    buildWalk(track, dogs[0], { path: recordWalk(GOOD_STEPS, 20) }),
    buildWalk(track, dogs[1], { path: recordWalk(POOR_STEPS, 4), outcome: "broken_off" }),
  ];
  return { dogs, tracks: [track], walks };
}

async function addPhoto(phone: Phone, dogName: string) {
  const { page } = phone;
  await openDog(page, dogName);
  await page.getByRole("button", { name: "Edit dog" }).click();
  await prepareDogPhoto(phone);
  await page.getByRole("button", { name: "Add photo" }).click();
  await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("img", { name: `Photo of ${dogName}` })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await openTab(page, "Tracks");
}

test("comparison", async ({ openPhone, capture }) => {
  const { dogs, tracks, walks } = buildScene("Bella");
  const phone = await openPhone({ records: { dogs, tracks, walks: [walks[0]] } });
  const { page } = phone;
  await chooseNewestWalkAction(page, "Spruce ridge", "Compare");
  await expect(page.getByText("Nothing to compare yet")).toBeVisible();
  await capture(phone, "compare-empty");

  const otherDog = buildDog({ name: LONG_NAME });
  const hiddenTrack = buildTrack({
    name: "Club test beyond the old charcoal kiln, second attempt",
    type: "hoof",
    hidden: true,
    laidStart: LAID_START - 400 * MS_PER_DAY,
  });
  const otherWalk = buildWalk(hiddenTrack, otherDog, { corridorM: 25 });
  await phone.seed({ dogs: [otherDog], tracks: [hiddenTrack], walks: [walks[1], otherWalk] });
  await expect(page.getByRole("button", { name: /Rex Same trail/ })).toBeVisible();
  await capture(phone, "compare-choice");

  await page.getByRole("button", { name: /Rex Same trail/ }).click();
  await expect(page.getByRole("img", { name: /both walks/ })).toBeVisible();
  await capture(phone, "compare");
  await page.getByRole("group", { name: /^Rain while ageing/ }).scrollIntoViewIfNeeded();
  await capture(phone, "compare-figures");

  await page.getByRole("button", { name: "Change the second walk" }).click();
  await page.getByRole("button", { name: /Club test/ }).click();
  await expect(page.getByText("The corridors differ")).toBeVisible();
  await capture(phone, "compare-hidden");
});

for (const [name, dogName, colors] of [
  ["image", "Bella", "Forest"],
  ["image-long-name", LONG_NAME, "Daylight"],
]) {
  test(`shared ${name}`, async ({ openPhone, capture }) => {
    const phone = await openPhone({ records: buildScene(dogName) });
    const { page } = phone;
    await addPhoto(phone, dogName);
    await chooseNewestWalkAction(page, "Spruce ridge", "Share image");
    await page.getByRole("radio", { name: colors }).click();
    await expect(page.getByText("Weather data by").filter({ visible: true })).toBeVisible();
    await capture(phone, name);
  });
}
