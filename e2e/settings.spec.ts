import { buildDog, buildTrack } from "../dev/fixtures/records";
import { callApi, deleteAccount, readSignInCode } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import { enterCode, signIn, signUp } from "./steps/auth";
import {
  confirmDialog,
  expireToken,
  openSettings,
  openSettingsRow,
  waitForBackup,
} from "./steps/settings";

test("the name, units and default corridor reach another device", async ({ phone, openPhone }) => {
  const { page } = phone;
  await openSettingsRow(page, "Edit profile");
  await page.getByRole("textbox", { name: "Display name" }).fill("  Kari Ø  ");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Increase default corridor" }).click();
  await page.getByRole("radio", { name: "Miles" }).click();

  const second = await openPhone({ account: phone.account });
  await openSettings(second.page);
  await expect(second.page.getByRole("button", { name: "Edit profile: Kari Ø," })).toBeVisible();
  await expect(second.page.getByText("22 yd each side")).toBeVisible();
});

test("the appearance survives a restart", async ({ phone }) => {
  await openSettings(phone.page);
  await phone.page.getByRole("radio", { name: "Dark" }).click();
  await phone.restart();
  await openSettings(phone.page);
  await expect(phone.page.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("signing out revokes the token on the server", async ({ phone }) => {
  await openSettingsRow(phone.page, "Sign out");
  await confirmDialog(phone.page, "Sign out");
  await expect(phone.page.getByRole("textbox", { name: "Email" })).toBeVisible();
  await expect.poll(() => callApi(phone.account, "GET", "/sync").catch(String)).toContain("401");
});

test("unsent records stay with their account through a sign-out", async ({ openPhone }) => {
  const track = buildTrack();
  const { page, device, account } = await openPhone({
    device: { isOffline: true },
    records: { tracks: [track] },
  });
  await openSettingsRow(page, "Sign out");
  await expect(page.getByRole("dialog")).toContainText("1 item is not backed up yet");
  await confirmDialog(page, "Sign out anyway");
  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  await device.configure({ isOffline: false });

  await signUp(page, { displayName: "Ola" });
  await expect(page.getByText("No trails yet")).toBeVisible();
  await waitForBackup(page);
  await openSettingsRow(page, "Sign out");
  await confirmDialog(page, "Sign out");

  await signIn(page, account.email);
  await expect(page.getByText(track.name)).toBeVisible();
  await waitForBackup(page);
});

test("deleting the account wipes the phone and the server", async ({ openPhone }) => {
  const { page, device, account } = await openPhone({
    records: { dogs: [buildDog()], tracks: [buildTrack()] },
  });
  await waitForBackup(page);
  await openSettingsRow(page, "Delete account");
  await page.getByRole("button", { name: "Delete my account" }).click();
  await confirmDialog(page, "Delete for good");
  await expect(page.getByText("Your account and data have been deleted.")).toBeVisible();
  expect(await device.listDatabaseNames()).toEqual([]);

  await signUp(page, { email: account.email });
  await expect(page.getByText("No trails yet")).toBeVisible();
});

test("a phone offers to erase an account that was deleted elsewhere", async ({ phone }) => {
  const { page, device, account } = phone;
  await callApi(account, "DELETE", "/me");
  await phone.seed({ dogs: [buildDog()] });
  await page.getByRole("button", { name: "Erase from this phone" }).click();
  await confirmDialog(page, "Erase it and start again");
  await expect.poll(() => device.listDatabaseNames()).toEqual([]);
});

test("signing out of a deleted account erases its copy", async ({ phone }) => {
  const { page, device, account } = phone;
  await callApi(account, "DELETE", "/me");
  await phone.seed({ dogs: [buildDog()] });
  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  await openSettingsRow(page, "Sign out");
  await confirmDialog(page, "Erase it and start again");
  await expect.poll(() => device.listDatabaseNames()).toEqual([]);
});

test("signing in again after an unnoticed deletion starts a new account", async ({ phone }) => {
  const { page, device, account } = phone;
  await expireToken(phone);
  await openSettingsRow(page, "Backup");
  await page.getByRole("button", { name: "Sign in again" }).click();
  await deleteAccount(account);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("textbox", { name: "Code" })).toBeVisible();
  await enterCode(page, await readSignInCode(account.email));
  await confirmDialog(page, "Erase it and start again");
  await expect(page.getByRole("heading", { name: "Set up your profile" })).toBeVisible();
  expect(String(await device.listDatabaseNames())).not.toContain(account.user.id);
});
