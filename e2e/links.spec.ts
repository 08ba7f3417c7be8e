import { createAccount, readSignInCode } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import { enterCode, requestCode } from "./steps/auth";

test("a link that is opened before sign-in is followed after it", async ({ openPhone }) => {
  const { email } = await createAccount("Kari");
  const { page, device } = await openPhone({ isSignedIn: false });
  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  await device.openLink("spoorline://track/ABCD2345");
  await requestCode(page, email);
  await enterCode(page, await readSignInCode(email));
  await expect(page.getByRole("textbox", { name: "Trail code" })).toHaveValue("ABCD-2345");
});
