import { MS_PER_DAY } from "@/lib/domain/time";

import { buildDog, buildTrack, buildWalk } from "../dev/fixtures/records";
import { makeFriends } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import type { OpenPhone, Phone } from "./harness/phone";
import { openTab, pressButton } from "./steps/controls";
import { closeWalk, expectResultScreen } from "./steps/result";
import { getPostCard, getTrailLines, readQrPayload, scanPayload } from "./steps/social";
import { chooseTrackAction, openTrack } from "./steps/tracks";

function buildWalkRecords(state: "review" | "closed") {
  const [dog, track] = [buildDog({ name: "Rex" }), buildTrack()];
  return { dogs: [dog], tracks: [track], walks: [buildWalk(track, dog, { state })] };
}

/** Opens the phone of a friend with one posted walk, and shows the post on `phone`'s feed. */
async function followPostedWalk(phone: Phone, openPhone: OpenPhone) {
  const records = buildWalkRecords("closed");
  const [track] = records.tracks;
  const author = await openPhone({ displayName: "Ola", records });
  await makeFriends(phone.account, author.account);
  await openTab(phone.page, "Feed");
  const post = getPostCard(phone.page, track.name);
  await expect(post).toBeVisible();
  return { author, track, post };
}

async function openOnlyWalk({ page }: Phone, trackName: string) {
  await openTrack(page, `${trackName} Blood trail`);
  await page.getByRole("button", { name: "Rex" }).click();
  await expectResultScreen(page);
}

test("acceptance 11: a friend added by QR sees a posted walk without refreshing", async ({
  phone,
  openPhone,
}) => {
  const records = buildWalkRecords("review");
  const ola = await openPhone({ displayName: "Ola", records });
  await openTab(ola.page, "Friends");

  await openTab(phone.page, "Friends");
  await pressButton(phone.page, "Scan a code");
  await scanPayload(phone, await readQrPayload(ola.page));
  await pressButton(phone.page, "Send request");
  await pressButton(ola.page, "Accept Kari");
  await expect(phone.page.getByText("1 friend")).toBeVisible();
  await openTab(phone.page, "Feed");
  await expect(phone.page.getByText("No walks yet")).toBeVisible();

  await openTab(ola.page, "Tracks");
  await openOnlyWalk(ola, records.tracks[0].name);
  await closeWalk(ola.page, { outcome: "Found" });

  const post = getPostCard(phone.page, records.tracks[0].name);
  await expect(post).toContainText(/Rex.*with Ola.*Found.*Blood trail.*100%/);
  await expect(getTrailLines(post)).toHaveCount(1);
});

test("a post opens the walk's result without its controls", async ({ phone, openPhone }) => {
  const { post } = await followPostedWalk(phone, openPhone);

  await post.click();

  await expectResultScreen(phone.page);
  await expect(phone.page.getByText("Walked by Ola")).toBeVisible();
  await expect(phone.page.getByRole("switch", { name: "Post to feed" })).toBeHidden();
  await expect(phone.page.getByRole("radio", { name: "Not found" })).toBeHidden();
});

test("a post follows its walk's outcome and Post to feed", async ({ phone, openPhone }) => {
  const { author, track, post } = await followPostedWalk(phone, openPhone);
  await openOnlyWalk(author, track.name);

  await author.page.getByRole("radio", { name: "Broken off" }).click();
  await expect(post).toContainText("Broken off");

  await author.page.getByRole("switch", { name: "Post to feed" }).click();
  await expect(phone.page.getByText("No walks yet")).toBeVisible();
});

test("an open post closes when its trail is deleted", async ({ phone, openPhone }) => {
  const { author, track, post } = await followPostedWalk(phone, openPhone);
  await post.click();
  await expectResultScreen(phone.page);

  await openTrack(author.page, track.name);
  await chooseTrackAction(author.page, "Delete");
  await author.page
    .getByRole("button", { name: /^Delete/ })
    .last()
    .click();

  await expect(phone.page.getByText("No longer shared")).toBeVisible();
  await pressButton(phone.page, "Go back");
  await expect(phone.page.getByText("No walks yet")).toBeVisible();
});

test("the last feed page is readable after a restart offline", async ({ phone, openPhone }) => {
  const { post } = await followPostedWalk(phone, openPhone);

  await phone.device.configure({ isOffline: true });
  await phone.restart();
  await openTab(phone.page, "Feed");

  await expect(phone.page.getByText("You're offline")).toBeVisible();
  await expect(post).toBeVisible();
});

test("a hidden copy that has not synced hides the post's route", async ({ phone, openPhone }) => {
  const { track, post } = await followPostedWalk(phone, openPhone);
  await expect(getTrailLines(post)).toHaveCount(1);

  await phone.device.configure({ isOffline: true });
  await phone.seed({ tracks: [buildTrack({ originId: track.id, hidden: true })] });

  await expect(post).toContainText("Hidden trail");
  await expect(getTrailLines(post)).toHaveCount(0);
});

test("scrolling the feed loads its older pages", async ({ openPhone }) => {
  const dog = buildDog();
  const tracks = Array.from({ length: 25 }, (_, index) =>
    buildTrack({ name: `Trail ${index + 1}`, laidStart: Date.now() - (index + 2) * MS_PER_DAY }),
  );
  const walks = tracks.map((track) => buildWalk(track, dog));
  const { page } = await openPhone({ records: { dogs: [dog], tracks, walks } });
  await openTab(page, "Feed");
  await expect(getPostCard(page, "Trail ").first()).toContainText(/Trail 1\D/);

  await expect(async () => {
    await getPostCard(page, "Trail ").last().scrollIntoViewIfNeeded();
    expect(await getPostCard(page, "Trail 25").count()).toBe(1);
  }).toPass({ intervals: [100] });
});
