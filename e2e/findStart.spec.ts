import { buildTrack } from "../dev/fixtures/records";
import { createRoute } from "../dev/fixtures/routes";
import { expect, test } from "./harness/fixtures";
import { pressButton } from "./steps/controls";
import { openStartFinder } from "./steps/tracks";

const HIDDEN_TRACK = { name: "Ridge", hidden: true, startNote: "Orange tape" };

test("the start of a hidden trail is found with no network", async ({ openPhone }) => {
  const { page, device } = await openPhone({ records: { tracks: [buildTrack(HIDDEN_TRACK)] } });
  await device.configure({ isOffline: true });
  await openStartFinder(page, "Ridge");
  await device.followRoute(createRoute([{ pauseS: 2 }], { from: [-120, 0] }));
  await expect(page.getByText("120 m")).toBeVisible();
  await expect(page.getByText("Head east")).toBeVisible();
  await device.followRoute(createRoute([{ pauseS: 2 }], { from: [-2, 0] }));
  await expect(page.getByText("You are at the start")).toBeVisible();
});

test("location stops when the start finder closes", async ({ openPhone }) => {
  const { page, device } = await openPhone({ records: { tracks: [buildTrack(HIDDEN_TRACK)] } });
  const countWatchers = async () => (await device.getState()).positionWatcherCount;
  await openStartFinder(page, "Ridge");
  await expect.poll(countWatchers).toBe(1);
  await pressButton(page, "Back");
  await expect.poll(countWatchers).toBe(0);
});
