import { buildDog, buildTrack } from "../../dev/fixtures/records";
import { expect, test } from "../harness/fixtures";
import { getButton, pressButton } from "../steps/controls";
import { startWalk } from "../steps/recording";
import { openTrack } from "../steps/tracks";

test("a screen that crashes leaves the recording running", async ({ openPhone, capture }) => {
  // The start finder throws on a track without an outline, which the app itself never stores.
  const track = { ...buildTrack({ name: "Ridge", laidStart: Date.now() }), outline: [] };
  const phone = await openPhone({
    device: { isOffline: true },
    records: { dogs: [buildDog()], tracks: [track] },
  });
  const { page, device } = phone;
  await openTrack(page, "Ridge");
  await startWalk(phone);
  await pressButton(page, "Back");
  await pressButton(page, "Find the start");

  await expect(page.getByText("This screen stopped working")).toBeVisible();
  expect((await device.getState()).isBackgroundUpdating).toBe(true);
  await capture(phone, "crash");
  await pressButton(page, "Back to the app");
  await expect(getButton(page, "Hold to stop")).toBeVisible();
});
