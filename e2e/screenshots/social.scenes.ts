import { MS_PER_HOUR } from "@/lib/domain/time";

import { buildDog, buildTrack, buildWalk, buildWeather } from "../../dev/fixtures/records";
import { callApi, createAccount, makeFriends } from "../harness/accounts";
import { expect, test } from "../harness/fixtures";
import { openTab, pressButton } from "../steps/controls";
import { expectResultScreen } from "../steps/result";
import {
  getFriendRow,
  getFriendTrackCard,
  getPostCard,
  importCode,
  openFriendTracks,
  scanPayload,
} from "../steps/social";
import { openTrack } from "../steps/tracks";

const LONG_NAME = "Maximiliane von Hohenzollern-Sigmaringen";
const LONG_DOG_NAME = "Brunhilde vom Alten Forsthaus am Teich";
const LONG_TRACK_NAME = "Behind the old sawmill, over the brook and up the north side";

test("first use", async ({ phone, capture }) => {
  const { page } = phone;
  await openTab(page, "Feed");
  await expect(page.getByText("No walks yet")).toBeVisible();
  await capture(phone, "feed-empty");
  await openTab(page, "Friends");
  await expect(page.getByText("No friends yet")).toBeVisible();
  await capture(phone, "friends-empty");
  await pressButton(page, "Share my code");
  await capture(phone, "my-code");
  await pressButton(page, "Close");
  await pressButton(page, "Add friend");
  await capture(phone, "add-friend");
});

test("scanning and importing", async ({ openPhone, capture }) => {
  const phone = await openPhone({ device: { cameraAccess: "denied" } });
  const { page } = phone;
  await importCode(page, "2222-2222");
  await expect(page.getByText("No trail has that code.")).toBeVisible();
  await capture(phone, "import-refused");
  await page.getByRole("button", { name: "Scan a QR code" }).click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await capture(phone, "scan-denied");
  await pressButton(page, "Type the code");
  await phone.device.configure({ cameraAccess: "granted" });
  await page.getByRole("button", { name: "Scan a QR code" }).click();
  await capture(phone, "scan");
  await scanPayload(phone, "https://example.com");
  await capture(phone, "scan-foreign");
});

test("friends and requests", async ({ phone, capture }) => {
  const { page, account } = phone;
  const [incoming, outgoing, ...friends] = await Promise.all(
    [LONG_NAME, "Per Haugen", "Ola Nordmann", "Ingrid Berg"].map((name) => createAccount(name)),
  );
  for (const friend of friends) await makeFriends(account, friend);
  await callApi(account, "POST", "/friends", { code: outgoing.user.friendCode });
  await callApi(incoming, "POST", "/friends", { code: account.user.friendCode });
  await openTab(page, "Friends, 1 new");
  await capture(phone, "friends");
  await getFriendRow(page, "Ola").click();
  await expect(page.getByText("The trails that your friend lays")).toBeVisible();
  await capture(phone, "friend-tracks-empty");
  await pressButton(page, "Remove friend");
  await capture(phone, "remove-friend");
  await pressButton(page, "Remove");
  await expect(page.getByRole("heading", { name: "1 friend" })).toBeVisible();
  await phone.device.configure({ isOffline: true });
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture(phone, "friends-offline");
});

test("a friend's trails and walks", async ({ phone, openPhone, capture }) => {
  const { page } = phone;
  const dog = buildDog({ name: LONG_DOG_NAME });
  const hiddenTrack = buildTrack({
    name: LONG_TRACK_NAME,
    laidStart: Date.now() - 22 * MS_PER_HOUR,
    hidden: true,
    startNote: "Orange tape, fled north-east",
  });
  const track = buildTrack({ type: "hoof", bloodMl: null, layWeather: buildWeather() });
  const tracks = [hiddenTrack, track];
  const walks = [
    buildWalk(hiddenTrack, dog, {
      outcome: "broken_off",
      events: [
        { id: crypto.randomUUID(), kind: "put_back", t: hiddenTrack.laidEnd + 20 * MS_PER_HOUR },
      ],
    }),
    buildWalk(track, dog),
  ];
  const friend = await openPhone({
    displayName: LONG_NAME,
    records: { dogs: [dog], tracks, walks },
  });
  await makeFriends(phone.account, friend.account);

  await openFriendTracks(page, LONG_NAME);
  await expect(getFriendTrackCard(page, track.name)).toBeVisible();
  await capture(phone, "friend-tracks");
  await getFriendTrackCard(page, track.name).click();
  await expect(page.getByRole("button", { name: "Copy to my tracks" })).toBeVisible();
  await capture(phone, "friend-track");
  await pressButton(page, "Back");
  await getFriendTrackCard(page, LONG_TRACK_NAME).click();
  await expect(page.getByText("Your copy is hidden too")).toBeVisible();
  await capture(phone, "friend-track-hidden");
  await pressButton(page, "Copy to my tracks");
  await expect(page.getByRole("button", { name: "Start walk" })).toBeVisible();

  await phone.restart();
  await openTab(page, "Feed");
  await expect(getPostCard(page, LONG_TRACK_NAME)).toBeVisible();
  await capture(phone, "feed-hidden");
  await getPostCard(page, LONG_TRACK_NAME).click();
  await expect(page.getByText("This shows your hidden trail")).toBeVisible();
  await capture(phone, "post-question");
  await pressButton(page, "Show the result");
  await expectResultScreen(page);
  await capture(phone, "post-result");
  await callApi(friend.account, "DELETE", "/me");
  await expect(page.getByText("No longer shared")).toBeVisible();
  await capture(phone, "post-gone");
});

test("a season's feed", async ({ phone, capture }) => {
  await phone.loadDemoSeason({ hasFriend: true });
  await openTab(phone.page, "Feed");
  await expect(getPostCard(phone.page, "with you").first()).toBeVisible();
  await capture(phone, "feed");
  await phone.device.configure({ isOffline: true });
  await capture(phone, "feed-offline");
});

test("a feed that is slow and then fails", async ({ phone, capture }) => {
  const { page } = phone;
  await page.route("**/feed", () => {});
  await openTab(page, "Feed");
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
  await capture(phone, "feed-loading");
  await page.route("**/feed", (route) => route.fulfill({ status: 500 }));
  await phone.restart();
  await openTab(page, "Feed");
  await expect(page.getByText("This didn't load")).toBeVisible();
  await capture(phone, "feed-error");
});

test("sharing a trail", async ({ openPhone, capture }) => {
  const track = buildTrack({ name: LONG_TRACK_NAME });
  const phone = await openPhone({ records: { tracks: [track] }, device: { isOffline: true } });
  const { page } = phone;
  await openTrack(page, track.name);
  await pressButton(page, "Share code");
  await expect(page.getByText("A code needs a connection")).toBeVisible();
  await capture(phone, "share-offline");
  await phone.device.configure({ isOffline: false });
  await expect(page.getByRole("switch", { name: "Send blind" })).toBeVisible();
  await capture(phone, "share-form");
  await pressButton(page, "Create code");
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  await capture(phone, "share-code");
  await page.getByRole("button", { name: "Send blind instead" }).click();
  await page.getByRole("button", { name: /^Revoke .{4}-/ }).scrollIntoViewIfNeeded();
  await capture(phone, "share-blind");
});
