import { buildDog, buildTrack, buildWalk } from "../dev/fixtures/records";
import { callApi, createAccount, makeFriends } from "./harness/accounts";
import { expect, test } from "./harness/fixtures";
import { openTab, pressButton } from "./steps/controls";
import { waitForSharedFile } from "./steps/files";
import {
  decodeQrImage,
  getFriendRow,
  getFriendTrackCard,
  getPostCard,
  openFriendTracks,
  scanPayload,
  sendFriendRequest,
} from "./steps/social";

test("a code typed in lower case with spaces sends a request that can be cancelled", async ({
  phone: { page },
}) => {
  const ola = await createAccount("Ola");

  await sendFriendRequest(page, ` ${[...ola.user.friendCode.toLowerCase()].join(" ")} `);
  await pressButton(page, "Cancel request to Ola");

  await expect(page.getByText("No friends yet")).toBeVisible();
  expect(await callApi(ola, "GET", "/friends")).toEqual([]);
});

test("an incoming request is badged on the tab and can be declined", async ({ phone }) => {
  const ola = await createAccount("Ola");
  await callApi(ola, "POST", "/friends", { code: phone.account.user.friendCode });

  await openTab(phone.page, "Friends, 1 new");
  await pressButton(phone.page, "Decline Ola");

  await expect(phone.page.getByText("No friends yet")).toBeVisible();
  expect(await callApi(ola, "GET", "/friends")).toEqual([]);
});

test("a refused code names its cause and stays in the field", async ({ phone }) => {
  const { page, account } = phone;
  const field = page.getByRole("textbox", { name: "Friend's code" });

  await sendFriendRequest(page, account.user.friendCode);
  await expect(page.getByText("That's your own friend code.")).toBeVisible();

  await field.fill("2222-2222");
  await pressButton(page, "Send request");
  await expect(page.getByText("Nobody has that friend code.")).toBeVisible();
  await expect(field).toHaveValue("2222-2222");
});

test("a repeated request makes no second one", async ({ phone: { page, account } }) => {
  const ola = await createAccount("Ola");
  await callApi(account, "POST", "/friends", { code: ola.user.friendCode });

  await sendFriendRequest(page, ola.user.friendCode);

  await expect(page.getByText("You have already asked Ola")).toBeVisible();
  await expect(page.getByRole("button", { name: "Cancel request to Ola" })).toHaveCount(1);
});

test("two people who add each other at once become friends", async ({ phone, openPhone }) => {
  const ola = await openPhone({ displayName: "Ola" });

  await Promise.all([
    sendFriendRequest(phone.page, ola.account.user.friendCode),
    sendFriendRequest(ola.page, phone.account.user.friendCode),
  ]);

  await expect(getFriendRow(phone.page, "Ola")).toBeVisible();
  await expect(getFriendRow(ola.page, "Kari")).toBeVisible();
});

test("a friend link fills the field and sends nothing by itself", async ({ phone }) => {
  const ola = await createAccount("Ola");
  const { friendCode } = ola.user;
  await openTab(phone.page, "Friends");

  await phone.device.openLink(`spoorline://friend/${friendCode}`);

  await expect(phone.page.getByRole("textbox", { name: "Friend's code" })).toHaveValue(
    `${friendCode.slice(0, 4)}-${friendCode.slice(4)}`,
  );
  expect(await callApi(ola, "GET", "/friends")).toEqual([]);
});

test("the image of my code holds a QR code that can be read", async ({ phone }) => {
  const { page, device, account } = phone;
  await openTab(page, "Friends");
  await pressButton(page, "Share my code");

  await pressButton(page, "Send image");

  const { uri } = await waitForSharedFile(phone);
  expect(await decodeQrImage(page, await device.readFile(uri))).toBe(
    `spoorline://friend/${account.user.friendCode}`,
  );
});

test("the scanner names a foreign QR code and keeps scanning", async ({ phone }) => {
  await openTab(phone.page, "Friends");
  await pressButton(phone.page, "Scan a code");

  await scanPayload(phone, "https://example.com/menu");
  await expect(phone.page.getByText("That isn't a Spoorline code")).toBeVisible();

  await scanPayload(phone, "spoorline://track/K7M29XQP");
  await expect(phone.page.getByRole("textbox", { name: "Trail code" })).toHaveValue("K7M2-9XQP");
});

test("many frames of one QR code count as one scan", async ({ phone }) => {
  await openTab(phone.page, "Friends");
  await pressButton(phone.page, "Scan a code");
  await scanPayload(phone, "not a code");

  await phone.page.evaluate(() => {
    for (let frame = 0; frame < 10; frame++) {
      window.spoorlinePhone!.device.scanQrCode("spoorline://friend/K7M29XQP");
    }
  });

  await expect(phone.page.getByRole("textbox", { name: "Friend's code" })).toBeVisible();
  const { haptics } = await phone.device.getState();
  expect(haptics.filter((kind) => kind === "success")).toHaveLength(1);
});

test("the scanner starts on return from allowing the camera in settings", async ({ openPhone }) => {
  const phone = await openPhone({ device: { cameraAccess: "denied" } });
  await openTab(phone.page, "Friends");
  await pressButton(phone.page, "Scan a code");

  await pressButton(phone.page, "Open settings");
  await phone.device.configure({ isForeground: false, cameraAccess: "granted" });
  await phone.device.configure({ isForeground: true });

  await expect(phone.page.getByText("inside the frame")).toBeVisible();
});

test("a friend's trail can be viewed and copied", async ({ phone, openPhone }) => {
  const track = buildTrack({ notes: "Wet moss on the second leg" });
  const ola = await openPhone({ displayName: "Ola", records: { tracks: [track] } });
  await makeFriends(phone.account, ola.account);
  await openFriendTracks(phone.page, "Ola");

  await getFriendTrackCard(phone.page, track.name).click();
  await expect(phone.page.getByText("Wet moss on the second leg")).toBeVisible();
  await pressButton(phone.page, "Copy to my tracks");

  await expect(phone.page.getByRole("button", { name: "Start walk" })).toBeVisible();
  await expect(phone.page.getByRole("group", { name: "Markers: 3" })).toBeVisible();
});

test("removing a friend ends access on both phones, offline copies included", async ({
  phone,
  openPhone,
}) => {
  const [dog, track] = [buildDog(), buildTrack()];
  const records = { dogs: [dog], tracks: [track], walks: [buildWalk(track, dog)] };
  const ola = await openPhone({ displayName: "Ola", records });
  await makeFriends(phone.account, ola.account);
  await openTab(phone.page, "Feed");
  await expect(getPostCard(phone.page, track.name)).toBeVisible();
  await openFriendTracks(phone.page, "Ola");
  await getFriendTrackCard(phone.page, track.name).click();
  await expect(phone.page.getByRole("button", { name: "Copy to my tracks" })).toBeVisible();
  // With the feed unreachable, only the phone's own purge can remove the post.
  await phone.page.route("**/feed", (route) => route.abort());

  await openFriendTracks(ola.page, "Kari");
  await pressButton(ola.page, "Remove friend");
  await pressButton(ola.page, "Remove");

  await expect(ola.page.getByText("No friends yet")).toBeVisible();
  await expect(phone.page.getByRole("heading", { name: "No longer shared" })).toBeVisible();
  await expect(phone.page.getByText("You are no longer friends. Trails")).toBeAttached();
  await phone.restart();
  await openTab(phone.page, "Feed");
  await expect(phone.page.getByText("No connection")).toBeVisible();
  await expect(getPostCard(phone.page, track.name)).toBeHidden();
});
