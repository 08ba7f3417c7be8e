import { MS_PER_HOUR } from "@/lib/domain/time";
import { buildDog, buildTrack } from "../dev/fixtures/records";
import { readSignInCode } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import type { Phone } from "./harness/phone";
import { enterCode, signIn } from "./steps/auth";
import { openTab, readFigure } from "./steps/controls";
import { addDog, getDogCard } from "./steps/dogs";
import { layTrail, walkTrail } from "./steps/recording";
import { closeWalk } from "./steps/result";
import { expireToken, openSettingsRow, refusePushes, waitForBackup } from "./steps/settings";
import { openTrack } from "./steps/tracks";

async function openClosedWalk({ page }: Phone, trackName: string) {
  await openTrack(page, trackName);
  await page.getByRole("button", { name: /Bella.*Found/ }).click();
}

test("a closed walk is there after signing in on a second device", async ({ openPhone }) => {
  const track = buildTrack();
  const first = await openPhone({ records: { dogs: [buildDog()], tracks: [track] } });
  await openTrack(first.page, track.name);
  await walkTrail(first);
  await closeWalk(first.page, { notes: "Steady on the corner" });
  const heldPct = await readFigure(first.page, "Held");

  const second = await openPhone({ isSignedIn: false });
  await signIn(second.page, first.account.email);
  await openClosedWalk(second, track.name);
  await expect(second.page.getByText("Steady on the corner")).toBeVisible();
  expect(await readFigure(second.page, "Held")).toBe(heldPct);
});

test("a day offline reaches a second device after reconnecting", async ({ openPhone }) => {
  test.slow();
  const first = await openPhone({ device: { isOffline: true } });
  await addDog(first.page, "Bella");
  await openTab(first.page, "Tracks");
  await layTrail(first, { name: "No signal" });
  await expect(first.page.getByText("Saved on this phone")).toBeVisible();
  await first.device.advanceClock(20 * MS_PER_HOUR);
  await walkTrail(first);
  await closeWalk(first.page, { notes: "Worked it in the rain" });
  await first.restart();
  await first.device.configure({ isOffline: false });
  await waitForBackup(first.page);

  const second = await openPhone({ account: first.account });
  await openClosedWalk(second, "No signal");
  await expect(second.page.getByText("Worked it in the rain")).toBeVisible();
});

test("an edit appears on another open device by itself", async ({ phone, openPhone }) => {
  const second = await openPhone({ account: phone.account });
  await openTab(second.page, "Dogs");
  await addDog(phone.page, "Rex");
  await expect(getDogCard(second.page, "Rex")).toBeVisible();
});

test("what is saved with an expired token is backed up after signing in again", async ({
  phone,
}) => {
  const { page, account } = phone;
  await expireToken(phone);
  await addDog(page, "Rex");
  await openSettingsRow(page, "Backup Saved on this phone");
  await page.getByRole("button", { name: "Sign in again" }).click();
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("textbox", { name: "Code" })).toBeVisible();
  await enterCode(page, await readSignInCode(account.email));
  await expect(page.getByRole("heading", { name: "Backed up" })).toBeVisible();
});

test("a refused record shows its reason, and Retry backs it up", async ({ phone }) => {
  const { page } = phone;
  const acceptPushes = await refusePushes(page, "The name is not allowed.");
  await phone.seed({ dogs: [buildDog()] });
  await page.getByRole("button", { name: "See why" }).click();
  await expect(page.getByText("The name is not allowed.")).toBeVisible();
  await acceptPushes();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByRole("heading", { name: "Backed up" })).toBeVisible();
});
