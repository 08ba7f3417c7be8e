import { MS_PER_HOUR } from "@/lib/domain/time";

import { buildDog, buildTrack, buildWalk } from "../dev/fixtures/records";
import { createRoute } from "../dev/fixtures/routes";
import { callApi, makeFriends } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import type { OpenPhone } from "./harness/phone";
import { openTab, pressButton, readFigure } from "./steps/controls";
import { waitForSharedFile } from "./steps/files";
import { startWalk, stopWalk, walkTrail } from "./steps/recording";
import {
  createShareCode,
  createShareCodeByApi,
  expectNoRoute,
  getFriendTrackCard,
  getPostCard,
  getTrailLines,
  importCode,
  openFriendTracks,
  readQrPayload,
} from "./steps/social";
import { openTrack } from "./steps/tracks";

/** The trail's notes, its marker list and its length. */
const ROUTE_TEXTS = /brook|\d\. (Blood|Corner|Wound bed)|\b(199|200)\sm\b/;

function buildLaidTrack() {
  return buildTrack({
    laidStart: Date.now() - 20 * MS_PER_HOUR,
    notes: "Turns east at the brook",
    startNote: "Orange tape",
  });
}

async function openLayerPhone(openPhone: OpenPhone) {
  const track = buildLaidTrack();
  const layer = await openPhone({ displayName: "Ola", records: { tracks: [track] } });
  await openTrack(layer.page, track.name);
  return { layer, track };
}

test("acceptance 10: a shared code gives a second account a copy that can be walked", async ({
  phone,
  openPhone,
}) => {
  const { layer, track } = await openLayerPhone(openPhone);
  await phone.seed({ dogs: [buildDog()] });

  await importCode(phone.page, await createShareCode(layer.page));
  await expect(phone.page.getByRole("heading", { name: track.name })).toBeVisible();
  await expect(phone.page.getByRole("group", { name: "Markers: 3" })).toBeVisible();
  await walkTrail(phone);

  expect(await readFigure(phone.page, "Held")).toBeGreaterThanOrEqual(95);
});

test("a trail sent blind to a friend shows only its start until the result", async ({
  phone,
  openPhone,
}) => {
  const { page } = phone;
  const { layer, track } = await openLayerPhone(openPhone);
  await createShareCode(layer.page, { isBlind: true });
  const layersDog = buildDog({ name: "Rex" });
  await layer.seed({ dogs: [layersDog], walks: [buildWalk(track, layersDog)] });
  await makeFriends(phone.account, layer.account);
  await phone.seed({ dogs: [buildDog()] });

  await test.step("the layer's post and trail", async () => {
    await openTab(page, "Feed");
    await expect(getPostCard(page, track.name)).toContainText("Hidden trail");
    await openFriendTracks(page, "Ola");
    await getFriendTrackCard(page, track.name).click();
    await expect(page.getByText("Orange tape")).toBeVisible();
    await expectNoRoute(page, ROUTE_TEXTS);
    await pressButton(page, "Back");
    await expectNoRoute(page, ROUTE_TEXTS);
    await pressButton(page, "Back");
  });

  await test.step("the copy", async () => {
    await phone.device.openLink(await readQrPayload(layer.page));
    await pressButton(page, "Import trail");
    await expect(page.getByText("This trail is hidden")).toBeVisible();
    await expectNoRoute(page, ROUTE_TEXTS);
    await pressButton(page, "Back");
  });

  await test.step("opening the post", async () => {
    await openTab(page, "Feed");
    await expectNoRoute(page, ROUTE_TEXTS);
    await getPostCard(page, track.name).click();
    await expect(page.getByText("This shows your hidden trail")).toBeVisible();
    await expectNoRoute(page, ROUTE_TEXTS);
    await pressButton(page, "Keep it hidden");
  });

  await test.step("the walk", async () => {
    await openTab(page, "Tracks");
    await expectNoRoute(page, ROUTE_TEXTS);
    await openTrack(page, track.name);
    await startWalk(phone);
    await phone.device.followRoute(createRoute([{ to: [0, 80] }]));
    await expectNoRoute(page, ROUTE_TEXTS);
    await stopWalk(page);
  });

  await expect(getTrailLines(page).first()).toBeAttached();
});

test("the text that sends a code can be pasted whole", async ({ phone, openPhone }) => {
  const { layer, track } = await openLayerPhone(openPhone);
  await createShareCode(layer.page);
  await pressButton(layer.page, "Send text");
  const { sharedTexts } = await layer.device.getState();

  await importCode(phone.page, sharedTexts[0]);

  await expect(phone.page.getByRole("heading", { name: track.name })).toBeVisible();
});

test("a revoked code imports nothing", async ({ phone, openPhone }) => {
  const { layer } = await openLayerPhone(openPhone);
  const code = await createShareCode(layer.page);

  await pressButton(layer.page, "Revoke code");
  await pressButton(layer.page, "Revoke");
  await expect(layer.page.getByRole("button", { name: "Create code" })).toBeVisible();
  await importCode(phone.page, code);

  await expect(phone.page.getByText("No trail has that code.")).toBeVisible();
});

test("the server's reason for a 410 shows beside the code", async ({ phone: { page } }) => {
  const json = { code: "gone", message: "This code has expired." };
  await page.route("**/share-codes/*/import", (route) => route.fulfill({ status: 410, json }));

  await importCode(page, "K7M2-9XQP");

  await expect(page.getByRole("alert")).toHaveText(json.message);
});

test("an import that is retried after a lost reply makes one copy", async ({
  phone: { page, account },
  openPhone,
}) => {
  const { layer, track } = await openLayerPhone(openPhone);
  const code = await createShareCodeByApi(layer.account, track);
  await page.route(
    "**/share-codes/*/import",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await importCode(page, code);
  await expect(page.getByText("Can't reach Spoorline")).toBeVisible();
  await pressButton(page, "Import trail");

  await expect(page.getByRole("button", { name: "Start walk" })).toBeVisible();
  expect(await callApi(account, "GET", "/sync")).toMatchObject({
    tracks: [{ copiedFromId: track.id }],
  });
});

test("a trail laid offline is offered as a file, and as a code once online", async ({
  openPhone,
}) => {
  const track = buildLaidTrack();
  const layer = await openPhone({ records: { tracks: [track] }, device: { isOffline: true } });
  await openTrack(layer.page, track.name);
  await pressButton(layer.page, "Share code");

  await pressButton(layer.page, "Send as file");
  await pressButton(layer.page, "Send blind");
  await waitForSharedFile(layer);

  await layer.device.configure({ isOffline: false });
  await pressButton(layer.page, "Create code");
  await expect(layer.page.getByRole("img", { name: "QR code" })).toBeVisible();
});
