import { buildLog } from "../../dev/fixtures/records";
import { createPullPage } from "../../dev/sync/fakeSyncServer";
import { expect, test } from "../harness/fixtures";
import { API_URL } from "../harness/servers";
import { pressButton } from "../steps/controls";
import {
  confirmDialog,
  expireToken,
  openSettings,
  openSettingsRow,
  refusePushes,
  waitForBackup,
} from "../steps/settings";

test("settings when all is backed up", async ({ openPhone, capture }) => {
  const phone = await openPhone({ displayName: "Kari Nordmann", records: buildLog() });
  const { page } = phone;
  await waitForBackup(page);
  await capture(phone, "settings");

  await openSettingsRow(page, "Edit profile");
  await expect(page.getByRole("textbox", { name: "Display name" })).toBeVisible();
  await capture(phone, "profile");
  await pressButton(page, "Back");

  await openSettingsRow(page, "Backup");
  await expect(page.getByRole("heading", { name: "Backed up" })).toBeVisible();
  await capture(phone, "backup");
  await pressButton(page, "Back");

  await openSettingsRow(page, "Delete account");
  await expect(page.getByText("1 trail, 1 walk")).toBeVisible();
  await capture(phone, "delete-account");
});

test("settings offline with long names", async ({ openPhone, capture }) => {
  const phone = await openPhone({
    displayName: "Maximiliane von Hohenzollern-Sigmaringen",
    device: { isOffline: true },
    records: buildLog({ name: "The long way round the northern bog and up the spruce ridge" }),
  });
  const { page } = phone;
  await openSettings(page);
  await capture(phone, "settings-offline");

  await openSettingsRow(page, "Sign out");
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture(phone, "sign-out-unsent");
  await confirmDialog(page, "Cancel");

  await openSettingsRow(page, "Backup");
  await expect(page.getByText(/^Walk on/)).toBeVisible();
  await capture(phone, "backup-offline");
  await pressButton(page, "Back");

  await openSettingsRow(page, "Delete account");
  await page.getByRole("button", { name: "Delete my account" }).click();
  await confirmDialog(page, "Delete for good");
  await expect(page.getByText("Not deleted yet")).toBeVisible();
  await capture(phone, "delete-account-offline");
});

test("a failed backup", async ({ phone, capture }) => {
  const { page } = phone;
  await refusePushes(page, "This record doesn't belong to your account.");
  await phone.seed(buildLog());
  await expect(page.getByRole("button", { name: "See why" })).toBeVisible();
  await capture(phone, "tracks-backup-failed");
  await page.getByRole("button", { name: "See why" }).click();
  await expect(page.getByText(/^Walk on/)).toBeVisible();
  await capture(phone, "backup-failed");
});

test("an expired sign-in", async ({ phone, capture }) => {
  const { page } = phone;
  await expireToken(phone);
  await expect(page.getByRole("button", { name: "Sign in again" })).toBeVisible();
  await capture(phone, "tracks-sign-in-expired");
  await page.getByRole("button", { name: "Sign in again" }).click();
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  await capture(phone, "sign-in-again");
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("textbox", { name: "Code" })).toBeVisible();
  await capture(phone, "sign-in-again-code");
});

test("a long first sync", async ({ openPhone, capture }) => {
  const phone = await openPhone({ device: { isOffline: true } });
  const tombstones = Array.from({ length: 120 }, () => ({
    entity: "walk" as const,
    id: crypto.randomUUID(),
  }));
  await phone.page.route(`${API_URL}/sync?*`, () => {});
  await phone.page.route(`${API_URL}/sync`, (route) =>
    route.fulfill({
      json: createPullPage({ cursor: "120", hasMore: true, remainingCount: 220, tombstones }),
      headers: { "Access-Control-Allow-Origin": "*" },
    }),
  );
  await phone.device.configure({ isOffline: false });
  await expect(phone.page.getByRole("progressbar", { name: "Fetching your log" })).toBeVisible();
  await capture(phone, "tracks-first-sync");
});
