import { MS_PER_DAY } from "@/lib/domain/time";

import { buildDog, buildTrack, buildWalk, STRAY_STEPS } from "../dev/fixtures/records";
import { expect, test } from "./harness/fixtures";
import { chooseNewestWalkAction } from "./steps/files";

const LAID_START = Date.now() - 2 * MS_PER_DAY;
const LAST_SEASON = LAID_START - 365 * MS_PER_DAY;

test("two dogs' walks of one trail share a map and stand side by side", async ({ openPhone }) => {
  const dogs = [buildDog(), buildDog({ name: "Rex" })];
  const track = buildTrack({ laidStart: LAST_SEASON });
  const walks = [
    buildWalk(track, dogs[0], { start: LAID_START }),
    buildWalk(track, dogs[1], { steps: STRAY_STEPS }),
  ];
  const { page } = await openPhone({ records: { dogs, tracks: [track], walks } });
  await chooseNewestWalkAction(page, track.name, "Compare");
  await page.getByRole("button", { name: /Rex Same trail/ }).click();

  await expect(page.getByRole("img", { name: /both walks: Bella and Rex/ })).toBeVisible();
  await expect(page.getByRole("group", { name: "Excursions: 0 (better) against 1" })).toBeVisible();
  await expect(page.getByText("The corridors differ")).toBeHidden();
});

test("a walk from an earlier page can be chosen, and its corridor is noted", async ({
  openPhone,
}) => {
  const dog = buildDog();
  const track = buildTrack({ laidStart: LAST_SEASON });
  const oldTrack = buildTrack({ name: "First bog", laidStart: LAST_SEASON - 9 * MS_PER_DAY });
  const walks = [
    ...Array.from({ length: 25 }, (_, index) =>
      buildWalk(track, dog, { start: LAID_START - index * MS_PER_DAY }),
    ),
    buildWalk(oldTrack, dog, { corridorM: 30 }),
  ];
  const { page } = await openPhone({ records: { dogs: [dog], tracks: [track, oldTrack], walks } });
  await chooseNewestWalkAction(page, track.name, "Compare");
  const oldWalk = page.getByRole("button", { name: /Bella First bog/ });
  await expect(async () => {
    await page
      .getByRole("button", { name: /% held/ })
      .last()
      .scrollIntoViewIfNeeded();
    await expect(oldWalk).toBeVisible({ timeout: 500 });
  }).toPass();
  await oldWalk.click();

  await expect(page.getByText(/15\sm against 30\sm on each side/)).toBeVisible();
});

test("a hidden trail shows in a comparison only after confirmation", async ({ openPhone }) => {
  const dog = buildDog();
  const track = buildTrack({ laidStart: LAID_START });
  const hiddenTrack = buildTrack({ name: "Secret", laidStart: LAST_SEASON, hidden: true });
  const tracks = [track, hiddenTrack];
  const walks = tracks.map((item) => buildWalk(item, dog));
  const { page } = await openPhone({ records: { dogs: [dog], tracks, walks } });
  await chooseNewestWalkAction(page, track.name, "Compare");
  await page.getByRole("button", { name: /Bella Secret/ }).click();
  await expect(page.getByRole("group", { name: /^Length: .* against Hidden/ })).toBeVisible();

  await page.getByRole("button", { name: "Show here" }).click();
  await page.getByRole("button", { name: "Show trail" }).click();
  await expect(page.getByRole("group", { name: /^Length: .* against \d+\sm/ })).toBeVisible();
});
