import { createEmail, readSignInCode } from "../harness/accounts";
import { expect, test } from "../harness/fixtures";
import { enterCode, getWrongCode, requestCode } from "../steps/auth";

test("signing up", async ({ openPhone, capture }) => {
  const phone = await openPhone({ isSignedIn: false });
  const { page, device } = phone;
  const email = createEmail();
  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  await capture(phone, "email");

  await device.configure({ isOffline: true });
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(phone, "email-offline");

  await device.configure({ isOffline: false });
  await requestCode(page, email);
  await capture(phone, "code");

  const code = await readSignInCode(email);
  await device.advanceClock(30_000);
  await enterCode(page, getWrongCode(code));
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(page.getByRole("button", { name: "Resend" })).toBeVisible();
  await capture(phone, "code-wrong");

  await enterCode(page, code);
  await expect(page.getByRole("heading", { name: "Set up your profile" })).toBeVisible();
  await capture(phone, "profile-setup");
});

test("a log that cannot be opened", async ({ phone, capture }) => {
  const { page, device } = phone;
  await expect(page.getByRole("tab", { name: "Tracks" })).toBeVisible();
  // A database that does not exist yet must be migrated, which the full disk refuses.
  await page.evaluate(() =>
    window.spoorlinePhone!.device.services.keyValue.setItem("account.userId", "unmigrated"),
  );
  await device.configure({ isDiskFull: true });
  await phone.restart();
  await expect(page.getByText("Your log didn't open")).toBeVisible();
  await capture(phone, "restore-failed");
});
