import { MS_PER_HOUR } from "@/lib/domain/time";
import { buildDog, buildTrack, buildWalk } from "../dev/fixtures/records";
import { expect, test } from "./harness/fixtures";
import { pressButton } from "./steps/controls";
import { chooseTrackAction, openTrack } from "./steps/tracks";

test("acceptance 1: a fresh account shows the empty Tracks tab", async ({ phone }) => {
  await expect(phone.page.getByText("No trails yet")).toBeVisible();
  await expect(phone.page.getByRole("button", { name: "Lay a trail" })).toBeVisible();
});

test("the type filter lists only trails of that type", async ({ openPhone }) => {
  const tracks = [buildTrack({ name: "Ridge" }), buildTrack({ name: "Meadow", type: "drag" })];
  const { page } = await openPhone({ records: { tracks } });
  await page.getByRole("checkbox", { name: "Drag trail" }).click();
  await expect(page.getByText("Meadow")).toBeVisible();
  await expect(page.getByText("Ridge")).toBeHidden();
});

test("the dog filter lists trails laid for the dog or walked by it", async ({ openPhone }) => {
  const dog = buildDog({ name: "Bella" });
  const walkedTrack = buildTrack({ name: "Ridge" });
  const tracks = [
    walkedTrack,
    buildTrack({ name: "Meadow", dogId: dog.id }),
    buildTrack({ name: "Quarry" }),
  ];
  const walks = [buildWalk(walkedTrack, dog)];
  const { page } = await openPhone({ records: { dogs: [dog], tracks, walks } });
  await page.getByRole("checkbox", { name: "Bella" }).click();
  await expect(page.getByText("Quarry")).toBeHidden();
  await expect(page.getByText("Ridge")).toBeVisible();
  await expect(page.getByText("Meadow")).toBeVisible();
});

test("a renamed trail shows its new name in the list", async ({ openPhone }) => {
  const { page } = await openPhone({ records: { tracks: [buildTrack({ name: "Ridge" })] } });
  await openTrack(page, "Ridge");
  await chooseTrackAction(page, "Edit");
  await page.getByLabel("Trail name").fill("  Østre myr 🦌 ");
  await page.getByRole("button", { name: "Save" }).click();
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: "Østre myr 🦌 Blood trail" })).toBeVisible();
});

test("leaving an edited trail asks first and keeps the text", async ({ openPhone }) => {
  const { page } = await openPhone({ records: { tracks: [buildTrack({ name: "Ridge" })] } });
  await openTrack(page, "Ridge");
  await chooseTrackAction(page, "Edit");
  await page.getByLabel("Notes").fill("Wet moss");
  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByLabel("Notes")).toHaveValue("Wet moss");
});

test("deleting a trail names its walks and removes it", async ({ openPhone }) => {
  const dog = buildDog();
  const track = buildTrack({ name: "Ridge" });
  const walks = [buildWalk(track, dog)];
  const { page } = await openPhone({ records: { dogs: [dog], tracks: [track], walks } });
  await openTrack(page, "Ridge");
  await chooseTrackAction(page, "Delete");
  await expect(page.getByText("with its 1 walk")).toBeVisible();
  await page.getByRole("button", { name: "Delete trail" }).click();
  await expect(page.getByText("No trails yet")).toBeVisible();
});

test("a hidden trail shows its markers and notes only after a confirmation", async ({
  openPhone,
}) => {
  const track = buildTrack({ name: "Ridge", hidden: true, notes: "Left at the brook" });
  const { page } = await openPhone({ records: { tracks: [track] } });
  await openTrack(page, "Ridge");
  await page.getByRole("button", { name: "Show trail" }).click();
  await expect(page.getByText(/Left at the brook|Wound bed/)).toHaveCount(0);
  await page.getByRole("dialog").getByRole("button", { name: "Show trail" }).click();
  await expect(page.getByText("Left at the brook")).toBeVisible();
  await expect(page.getByText("3. Wound bed")).toBeVisible();
});

test.describe("a trail with a target age", () => {
  function buildAgeingTrack() {
    return buildTrack({ name: "Ridge", laidStart: Date.now() - 15 * MS_PER_HOUR, targetAgeH: 20 });
  }

  test("counts down on its card", async ({ openPhone }) => {
    const { page } = await openPhone({ records: { tracks: [buildAgeingTrack()] } });
    await expect(page.getByText("Ready in 5 h")).toBeVisible();
  });

  test("has a reminder until it is deleted", async ({ openPhone }) => {
    const track = buildAgeingTrack();
    const { page, device } = await openPhone({ records: { tracks: [track] } });
    const listReminders = async () => (await device.getState()).scheduledNotifications;
    await expect.poll(listReminders).toMatchObject([{ t: track.laidStart + 20 * MS_PER_HOUR }]);
    await openTrack(page, "Ridge");
    await chooseTrackAction(page, "Delete");
    await page.getByRole("button", { name: "Delete trail" }).click();
    await expect.poll(listReminders).toEqual([]);
  });

  test("opens from its reminder", async ({ openPhone }) => {
    const { page, device } = await openPhone({ records: { tracks: [buildAgeingTrack()] } });
    const listReminders = async () => (await device.getState()).scheduledNotifications;
    await expect.poll(listReminders).toHaveLength(1);
    await device.openNotification((await listReminders())[0].id);
    await expect(page.getByRole("button", { name: "Start walk" })).toBeVisible();
  });
});
