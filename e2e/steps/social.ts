import { expect, type Locator, type Page } from "@playwright/test";
import type jsQR from "jsqr";

import { COLORS } from "@/constants/theme";
import type { Track } from "@/lib/domain/records";
import type { ShareCode } from "@/lib/social/types";

import type { Account } from "../../dev/fixtures/accounts";
import { callApi } from "../harness/accounts";
import type { Phone } from "../harness/phone";
import { waitForStableRendering } from "../harness/rendering";
import { openTab, pressButton } from "./controls";

const FORMATTED_CODE = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;

export async function decodeQrImage(page: Page, png: Uint8Array): Promise<string | undefined> {
  await page.addScriptTag({ path: require.resolve("jsqr") });
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext("2d")!;
    context.drawImage(image, 0, 0);
    const decoder = window as unknown as { jsQR: typeof jsQR };
    return decoder.jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
  }, Buffer.from(png).toString("base64"));
}

/** Decodes the pixels of the QR code that is on screen. */
export async function readQrPayload(page: Page): Promise<string> {
  const picture = await page.getByRole("img", { name: "QR code" }).screenshot();
  const payload = await decodeQrImage(page, picture);
  expect(payload, "the decoded QR code").toBeDefined();
  return payload!;
}

/** Waits for the scanner to open, and then shows it `payload`. */
export async function scanPayload({ device }: Phone, payload: string): Promise<void> {
  await expect.poll(() => device.scanQrCode(payload), "an open scanner").toBe(true);
}

/** Starts on any tab. */
export async function sendFriendRequest(page: Page, code: string): Promise<void> {
  await openTab(page, "Friends");
  await pressButton(page, "Add friend");
  await page.getByRole("textbox", { name: "Friend's code" }).fill(code);
  await pressButton(page, "Send request");
}

export function getFriendRow(page: Page, name: string): Locator {
  return page.getByRole("button", { name }).filter({ hasText: "See trails" });
}

/** Starts on any tab. */
export async function openFriendTracks(page: Page, name: string): Promise<void> {
  await openTab(page, "Friends");
  await getFriendRow(page, name).click();
}

export function getFriendTrackCard(page: Page, trackName: string): Locator {
  return page.getByRole("button", { name: trackName }).filter({ hasText: "Laid " });
}

export function getPostCard(page: Page, trackName: string): Locator {
  return page.getByRole("button", { name: trackName }).filter({ hasText: "Trail age" });
}

/** Starts on Track detail, ends on the code's card and returns the code as it is shown. */
export async function createShareCode(page: Page, { isBlind = false } = {}): Promise<string> {
  await pressButton(page, "Share code");
  if (isBlind) await page.getByRole("switch", { name: "Send blind" }).click();
  await pressButton(page, "Create code");
  return page.getByText(FORMATTED_CODE).filter({ visible: true }).innerText();
}

/** Retries until the account's phone has synced `track`. */
export async function createShareCodeByApi(
  account: Account,
  track: Track,
  { isBlind = false } = {},
): Promise<string> {
  let code = "";
  await expect(async () => {
    const body = { trackId: track.id, blind: isBlind };
    ({ code } = await callApi<ShareCode>(account, "POST", "/share-codes", body));
  }).toPass();
  return code;
}

/** Starts on a Tracks tab that has no trails. */
export async function importCode(page: Page, code: string): Promise<void> {
  await pressButton(page, "Import code");
  await page.getByRole("textbox", { name: "Trail code" }).fill(code);
  await pressButton(page, "Import trail");
}

/** The lines in the trail's colour, on maps and thumbnails. */
export function getTrailLines(scope: Page | Locator): Locator {
  return scope.locator(`path[stroke="${COLORS.light.trail}"]`);
}

/** Checks every mounted screen, also those beneath the current one. */
export async function expectNoRoute(page: Page, secretTexts: RegExp): Promise<void> {
  await waitForStableRendering(page);
  expect(await getTrailLines(page).count(), "trail lines").toBe(0);
  expect(await page.locator("body").ariaSnapshot()).not.toMatch(secretTexts);
}
