import { MS_PER_SECOND } from "@/lib/domain/time";

import { buildDog } from "../dev/fixtures/records";
import { expect, test } from "./harness/fixtures";
import { getButton, holdButton, pressButton, readFigure } from "./steps/controls";
import { layLegs, layTrail, openLaySetup, startLaying } from "./steps/recording";

test("acceptance 2: a 200 m drag trail is saved with its 3 markers in order", async ({ phone }) => {
  const { page } = phone;
  await layTrail(phone, { name: "Bog edge", type: "drag" });

  await expect(page.getByRole("heading", { name: "Bog edge" })).toBeVisible();
  await expect(page.getByText("Drag trail").filter({ visible: true })).toBeVisible();
  expect(await readFigure(page, "Length")).toBeCloseTo(200, -1);
  await expect(page.getByText(/^\d\. /)).toHaveText(["1. Blood", "2. Corner", "3. Wound bed"]);
  await pressButton(page, "Back");
  await expect(page.getByRole("tab", { name: "Tracks" })).toBeVisible();
});

test("acceptance 3: a 30 m trail cannot be saved, and can be discarded", async ({ phone }) => {
  const { page, device } = phone;
  await openLaySetup(page);
  await startLaying(phone);
  await layLegs(phone, [{ to: [0, 30], marker: "wound" }]);
  await pressButton(page, "Finish");

  await expect(page.getByText(/A trail must be at least 50\sm long/)).toBeVisible();
  await expect(getButton(page, "Save trail")).toBeDisabled();

  await pressButton(page, "Discard trail");
  await pressButton(page, "Discard");
  await expect(page.getByText("No trails yet")).toBeVisible();
  expect(await device.getState()).toMatchObject({ positionWatcherCount: 0, isKeepingAwake: false });
});

test("a template presets the trail and counts towards its targets", async ({ openPhone }) => {
  const phone = await openPhone({
    records: { dogs: [buildDog()] },
    device: { notificationAccess: "undetermined" },
  });
  const { page, device } = phone;
  await openLaySetup(page);
  await page.getByRole("button", { name: "Use a template" }).click();
  await page.getByRole("button", { name: "Blodspor, open class" }).click();
  await expect(page.getByLabel("Blood used")).toHaveValue("300");
  await expect(page.getByLabel("Target age")).toHaveValue("12");
  await pressButton(page, "Decrease corners");
  await page.getByRole("radio", { name: "Bella" }).click();

  await startLaying(phone);
  await layLegs(phone);
  await expect(page.getByRole("group", { name: "Checklist" })).toHaveText(
    /200\/600\sm1\/3 corners.*1\/1 bed/,
  );

  await pressButton(page, "Finish");
  await pressButton(page, "Save trail");
  await expect(page.getByText("Blodspor, open class", { exact: true })).toBeVisible();
  await expect(page.getByText("For Bella").filter({ visible: true })).toBeVisible();
  await expect.poll(async () => (await device.getState()).scheduledNotifications).toHaveLength(1);
});

test("a killed app reopens on the lay, with its route and markers", async ({ phone }) => {
  const { page } = phone;
  await openLaySetup(page);
  await startLaying(phone);
  await layLegs(phone, [{ to: [0, 60], marker: "blood" }]);
  await pressButton(page, "Add a note");
  await page.getByRole("textbox", { name: "Note" }).fill(" On the rock ");
  await pressButton(page, "Done");

  await phone.restart();
  await expect(page.getByRole("heading", { name: "Unfinished trail" })).toBeVisible();
  await pressButton(page, "Continue");
  await expect(getButton(page, "Corner")).toBeVisible();
  await layLegs(phone, [{ to: [0, 100], marker: "wound" }], [0, 60]);
  await pressButton(page, "Finish");
  await pressButton(page, "Save trail");

  await expect(getButton(page, "Start walk")).toBeVisible();
  expect(await readFigure(page, "Length")).toBeCloseTo(100, -1);
  await expect(page.getByText(/^\d\. /)).toHaveText(["1. Blood", "2. Wound bed"]);
  await expect(page.getByText("On the rock")).toBeVisible();
});

test("under the touch lock, only a long press places a marker", async ({ phone }) => {
  const { page } = phone;
  await openLaySetup(page);
  await startLaying(phone);
  await layLegs(phone, [{ to: [0, 20] }]);
  await pressButton(page, "Lock the screen");

  await pressButton(page, "Blood");
  await holdButton(page, "Corner", page.getByText("1. Corner"));
  await expect(getButton(page, "Finish")).toBeHidden();

  await holdButton(page, "Hold to unlock", getButton(page, "Finish"));
  await pressButton(page, "Undo last marker");
  await expect(page.getByText("No markers yet")).toBeVisible();
});

test("leaving the app pauses the lay, and returning points back", async ({ phone }) => {
  const { page, device } = phone;
  await openLaySetup(page);
  await startLaying(phone);
  await layLegs(phone, [{ to: [0, 60] }]);

  await device.configure({ isForeground: false });
  await expect.poll(async () => (await device.getState()).positionWatcherCount).toBe(0);
  await device.advanceClock(40 * MS_PER_SECOND);
  await device.configure({ isForeground: true });
  await expect.poll(async () => (await device.getState()).positionWatcherCount).toBe(1);
  await layLegs(phone, [{ to: [0, 105] }], [0, 100]);

  await expect(page.getByText(/last recorded spot is 45\sm to the south/)).toBeVisible();
});

test("a trail is trimmed and given an end marker before it is saved", async ({ phone }) => {
  const { page } = phone;
  await openLaySetup(page);
  await startLaying(phone);
  await layLegs(phone, [{ to: [0, 40], marker: "blood" }, { to: [0, 100] }]);
  await pressButton(page, "Finish");

  await pressButton(page, "Trim");
  for (let count = 0; count < 4; count++) await pressButton(page, "Decrease end");
  await page.getByRole("switch", { name: "Add an end marker" }).click();
  await pressButton(page, "Save trail");

  await expect(getButton(page, "Start walk")).toBeVisible();
  expect(await readFigure(page, "Length")).toBeCloseTo(82, -1);
  await expect(page.getByText("End of the trail")).toBeVisible();
});

test("notes typed on the summary survive leaving it", async ({ phone }) => {
  const { page } = phone;
  await openLaySetup(page);
  await startLaying(phone);
  await layLegs(phone, [{ to: [0, 60], marker: "wound" }]);
  await pressButton(page, "Finish");
  await page.getByLabel("Start note").fill("Orange tape");

  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Trail not saved yet" }).click();

  await expect(page.getByLabel("Start note")).toHaveValue("Orange tape");
});

test("refused location is explained, with a link to the settings", async ({ openPhone }) => {
  const phone = await openPhone({
    device: { foregroundAccess: "undetermined", foregroundAnswer: "denied" },
  });
  const { page, device } = phone;
  await openLaySetup(page);
  await pressButton(page, "Start laying");

  await pressButton(page, "Open settings");
  expect(await device.getState()).toMatchObject({ settingsOpenCount: 1, positionWatcherCount: 0 });

  await device.configure({ foregroundAccess: "granted", isPrecise: false });
  await expect(page.getByText("Precise location is needed")).toBeVisible();
  await device.configure({ isPrecise: true });
  await startLaying(phone);
});
