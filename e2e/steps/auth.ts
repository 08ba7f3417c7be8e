import { expect, type Page } from "@playwright/test";

import { createEmail, readSignInCode } from "../harness/accounts";

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("heading", { name: "Check your mail" })).toBeVisible();
}

/** The app submits a code as soon as it has six digits. */
export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Code" }).fill(code);
}

async function expectSignedIn(page: Page): Promise<void> {
  await expect(page.getByRole("tab", { name: "Tracks" })).toBeVisible();
}

/** Signs in to an existing account, from the sign-in screen. */
export async function signIn(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await enterCode(page, await readSignInCode(email));
  await expectSignedIn(page);
}

/** Creates an account, from the sign-in screen. */
export async function signUp(
  page: Page,
  { email = createEmail(), displayName = "Kari", units = "km" } = {},
): Promise<{ email: string; displayName: string }> {
  await requestCode(page, email);
  await enterCode(page, await readSignInCode(email));
  await page.getByRole("textbox", { name: "Display name" }).fill(displayName);
  await page.getByRole("radio", { name: units === "km" ? "Kilometres" : "Miles" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await expectSignedIn(page);
  return { email, displayName };
}

export function getWrongCode(code: string, offset = 1): string {
  return `${(Number(code[0]) + offset) % 10}${code.slice(1)}`;
}
