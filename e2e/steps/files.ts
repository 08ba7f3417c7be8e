import { expect, type Page } from "@playwright/test";

import type { Phone } from "../harness/phone";
import { openTab, pressButton } from "./controls";
import { chooseWalkAction, expectResultScreen } from "./result";
import { openTrack } from "./tracks";

/** Picks a file with `content` from the Tracks tab. */
export async function importFile({ page, device }: Phone, content: string, name = "track.gpx") {
  await device.addFile(name, content);
  await pressButton(page, "Import");
  await page.getByRole("dialog").getByRole("button", { name: "Import file" }).click();
}

/** Waits for the share sheet to receive its first file. */
export async function waitForSharedFile({ device }: Phone) {
  const getSharedFiles = async () => (await device.getState()).sharedFiles;
  await expect.poll(getSharedFiles).toHaveLength(1);
  return (await getSharedFiles())[0];
}

export async function openDataExport(page: Page) {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Export my data" }).click();
}

/** From the Tracks tab, opens the newest walk of a trail and chooses `action` from its menu. */
export async function chooseNewestWalkAction(page: Page, trackName: string, action: string) {
  await openTrack(page, trackName);
  await page
    .getByRole("button", { name: /% held/ })
    .first()
    .click();
  await expectResultScreen(page);
  await chooseWalkAction(page, action);
}
