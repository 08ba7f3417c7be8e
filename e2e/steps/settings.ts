import { expect, type Page } from "@playwright/test";

import { callApi } from "../harness/accounts";
import type { Phone } from "../harness/phone";
import { API_URL } from "../harness/servers";
import { openTab } from "./controls";

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, "Settings");
}

/** Starts on any tab. `name` is the start of the row's text. */
export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openSettings(page);
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}

/** Starts on any tab and ends on Settings, once the server has every change. */
export async function waitForBackup(page: Page): Promise<void> {
  await openSettings(page);
  await expect(page.getByRole("button", { name: "Backup Backed up" })).toBeVisible();
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name: label }).click();
}

/** Makes the server refuse the phone's token, as it does once the token has expired. */
export async function expireToken({ account, device }: Phone): Promise<void> {
  await callApi(account, "POST", "/auth/sign-out");
  await device.configure({ isOffline: true });
  await device.configure({ isOffline: false });
}

/** Answers every push with a refusal for `message`, until the returned function is called. */
export async function refusePushes(page: Page, message: string): Promise<() => Promise<void>> {
  const url = `${API_URL}/sync`;
  await page.route(url, (route) =>
    route.request().method() === "POST"
      ? route.fulfill({
          status: 422,
          json: { code: "invalid_input", message, field: null },
          headers: { "Access-Control-Allow-Origin": "*" },
        })
      : route.fallback(),
  );
  return () => page.unroute(url);
}
