import { max, pairs } from "d3-array";

import { COLORS } from "@/constants/theme";
import { decodePath } from "@/lib/domain/pathCodec";
import { MS_PER_DAY, MS_PER_SECOND } from "@/lib/domain/time";

import { buildDog, DEFAULT_STEPS } from "../dev/fixtures/records";
import { createRoute, createStray } from "../dev/fixtures/routes";
import { callApi } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import type { Phone } from "./harness/phone";
import { getButton, pressButton, readFigure } from "./steps/controls";
import { openPhoneAtTrack, startWalk, stopWalk, walkTrail } from "./steps/recording";
import { expectResultScreen } from "./steps/result";

async function getSyncedWalk({ account }: Phone) {
  const listWalks = async () => (await callApi(account, "GET", "/sync")).walks;
  await expect.poll(listWalks).toHaveLength(1);
  return (await listWalks())[0];
}

/** What the visible map draws: its pins' labels, and its lines in the trail's colour. */
async function readMap({ page }: Phone) {
  const map = page.getByRole("img", { name: /^Map/ }).filter({ visible: true });
  const trailLines = map.locator(`path[stroke="${COLORS.light.trail}" i]`);
  return {
    markerNumbers: (await map.getByText(/^\d$/).allTextContents()).sort(),
    trailLineCount: await trailLines.count(),
  };
}

test("acceptance 4: five minutes with the screen off leave no gap", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone);
  await startWalk(phone);

  await phone.device.configure({ isForeground: false });
  await phone.device.followRoute(createRoute(DEFAULT_STEPS, { speedMps: 2 / 3 }), 5);
  await phone.device.configure({ isForeground: true });
  await stopWalk(phone.page);

  const path = decodePath((await getSyncedWalk(phone)).recording.path);
  expect(path.at(-1)!.t - path[0].t).toBe(300 * MS_PER_SECOND);
  expect(max(pairs(path, (from, to) => to.t - from.t))).toBeLessThanOrEqual(10 * MS_PER_SECOND);
  expect((await phone.device.getState()).isBackgroundUpdating).toBe(false);
});

test("acceptance 5: a walk exactly on the trail holds it", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone);
  await walkTrail(phone);

  expect(await readFigure(phone.page, "Held")).toBeGreaterThanOrEqual(95);
  expect(await readFigure(phone.page, "Excursions")).toBe(0);
  await pressButton(phone.page, "Back");
  await expect(getButton(phone.page, "Start walk")).toBeVisible();
});

test("acceptance 6: straying 30 m once is one excursion", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone);
  await walkTrail(phone, {
    steps: [...createStray([0, 30], [-30, 60], [0, 90]), ...DEFAULT_STEPS],
  });

  expect(await readFigure(phone.page, "Excursions")).toBe(1);
  expect(Math.abs((await readFigure(phone.page, "Max off")) - 30)).toBeLessThanOrEqual(1);
});

test("acceptance 7: auto-end at the last marker opens the result", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone);
  await startWalk(phone, { autoEnd: true, isVoiceOn: true });
  await pressButton(phone.page, "Lock the screen");

  await phone.device.followRoute(createRoute(DEFAULT_STEPS));

  await expectResultScreen(phone.page);
  expect(await phone.device.getState()).toMatchObject({
    isBackgroundUpdating: false,
    spokenTexts: ["one hundred metres", "End of the trail"],
  });
});

test("acceptance 8: a hidden trail shows only its start until the result", async ({
  openPhone,
}) => {
  const phone = await openPhoneAtTrack(openPhone, { hidden: true });
  await startWalk(phone);
  await phone.device.followRoute(createRoute(DEFAULT_STEPS));

  await expect(phone.page.getByText("Trail hidden")).toBeVisible();
  expect(await readMap(phone)).toEqual({ markerNumbers: [], trailLineCount: 0 });

  await stopWalk(phone.page);
  await expect
    .poll(() => readMap(phone))
    .toEqual({ markerNumbers: ["1", "2", "3"], trailLineCount: 1 });
  await expect(phone.page.getByText("Walked blind")).toBeVisible();
});

test("showing a hidden trail during the walk asks first and is noted", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone, { hidden: true });
  const { page } = phone;
  await startWalk(phone);
  await phone.device.followRoute(createRoute([{ to: [0, 59] }]));

  await pressButton(page, "Show");
  await pressButton(page, "Show trail");
  await expect.poll(async () => (await readMap(phone)).trailLineCount).toBe(1);

  await stopWalk(page);
  await expect(page.getByText(/Trail shown after 1\smin/)).toBeVisible();
});

test("a tap on Stop does nothing, and the handler's buttons are kept", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone);
  const { page } = phone;
  await startWalk(phone);
  await phone.device.followRoute(createRoute([{ to: [0, 60] }]));

  await pressButton(page, "Hold to stop");
  await pressButton(page, "Dog indicated");
  await pressButton(page, "Put back on");
  await stopWalk(page);

  const { events } = await getSyncedWalk(phone);
  expect(events).toMatchObject([{ kind: "indicated" }, { kind: "put_back" }]);
});

test("a killed app reopens on the walk, which can be finished", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone);
  await startWalk(phone);
  await phone.device.followRoute(createRoute(DEFAULT_STEPS));

  await phone.restart();
  await expect(phone.page.getByRole("heading", { name: "Unfinished walk" })).toBeVisible();
  await pressButton(phone.page, "Finish");

  await expectResultScreen(phone.page);
  expect(await readFigure(phone.page, "Held")).toBe(100);
});

test("without background access the walk runs with the screen on", async ({ openPhone }) => {
  const device = { backgroundAccess: "undetermined", backgroundAnswer: "denied" } as const;
  const phone = await openPhoneAtTrack(openPhone, {}, { device });
  await startWalk(phone);
  await phone.device.followRoute(createRoute([{ to: [0, 40] }]));

  await expect(phone.page.getByText("Keep the screen on")).toBeVisible();
  expect(await readFigure(phone.page, "Distance")).toBe(40);
  expect(await phone.device.getState()).toMatchObject({ isKeepingAwake: true });
});

test("access that is withdrawn during the walk is reported", async ({ openPhone }) => {
  const phone = await openPhoneAtTrack(openPhone);
  await startWalk(phone);

  await phone.device.configure({ foregroundAccess: "denied" });

  await expect(phone.page.getByRole("alert")).toContainText("Location is not allowed");
});

test("Walk setup asks about the line and an old trail before it starts", async ({ openPhone }) => {
  const laidStart = Date.now() - 30 * MS_PER_DAY;
  const dogs = [buildDog({ lineLengthM: null })];
  const phone = await openPhoneAtTrack(openPhone, { laidStart }, { dogs });
  const { page } = phone;
  await pressButton(page, "Start walk");

  await pressButton(page, "Start");
  await expect(page.getByText("Say whether the trail was laid again.")).toBeVisible();
  await page.getByRole("radio", { name: "On a line" }).click();
  await page.getByRole("radio", { name: "Laid again" }).click();
  await pressButton(page, "Start");
  await stopWalk(page);

  expect(await getSyncedWalk(phone)).toMatchObject({
    lineLengthM: 8,
    relaidAt: expect.any(Number),
  });
});
