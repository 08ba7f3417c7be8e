import { createEmail, readSignInCode } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import { enterCode, getWrongCode, requestCode, signUp } from "./steps/auth";
import { openSettings } from "./steps/settings";

const SIGNED_OUT = { isSignedIn: false };

test("a new user signs up with a code, a name and units", async ({ openPhone }) => {
  const { page } = await openPhone(SIGNED_OUT);
  await signUp(page, { displayName: "Ingrid", units: "mi" });
  await openSettings(page);
  await expect(page.getByRole("button", { name: "Edit profile: Ingrid" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Miles" })).toBeChecked();
});

test("case and spaces in the address and the code do not matter", async ({ openPhone }) => {
  const { page } = await openPhone(SIGNED_OUT);
  const email = createEmail();
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(email);
  await enterCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(page.getByRole("heading", { name: "Set up your profile" })).toBeVisible();
});

test("offline, sign-in says so and keeps the typed address", async ({ openPhone }) => {
  const { page } = await openPhone({ ...SIGNED_OUT, device: { isOffline: true } });
  await page.getByRole("textbox", { name: "Email" }).fill("kari@example.com");
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("alert")).toHaveText("Can't sign in offline");
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue("kari@example.com");
});

test("a wrong code is refused, and five of them lock the address", async ({ openPhone }) => {
  const { page } = await openPhone(SIGNED_OUT);
  const email = createEmail();
  await requestCode(page, email);
  const code = await readSignInCode(email);
  for (const offset of [1, 2, 3, 4, 5]) {
    await enterCode(page, getWrongCode(code, offset));
    await expect(page.getByRole("alert")).toHaveText("Wrong or expired code");
  }
  await enterCode(page, code);
  await expect(page.getByRole("alert")).toContainText("minutes");
});

test("Resend is offered after 30 s", async ({ openPhone }) => {
  const { page, device } = await openPhone(SIGNED_OUT);
  await device.setClockRunning(false);
  await requestCode(page, createEmail());
  await expect(page.getByRole("button", { name: "Resend" })).toBeHidden();
  await device.advanceClock(30_000);
  await expect(page.getByRole("button", { name: "Resend" })).toBeVisible();
});

test("the code screen survives a restart", async ({ openPhone }) => {
  const phone = await openPhone(SIGNED_OUT);
  const email = createEmail();
  await requestCode(phone.page, email);
  await phone.restart();
  await enterCode(phone.page, await readSignInCode(email));
  await expect(phone.page.getByRole("heading", { name: "Set up your profile" })).toBeVisible();
});

test("asking again right away leads back to the code that was sent", async ({ openPhone }) => {
  const { page } = await openPhone(SIGNED_OUT);
  const email = createEmail();
  await requestCode(page, email);
  await page.getByRole("button", { name: "Use another email" }).click();
  await requestCode(page, email);
  await enterCode(page, await readSignInCode(email));
  await expect(page.getByRole("heading", { name: "Set up your profile" })).toBeVisible();
});
