import { readFileSync } from "node:fs";

import { createDog, deleteDog, getDog } from "@/lib/storage/dogs";
import { listChangeHeaders } from "@/lib/storage/outbox";
import { setDogPhoto } from "@/lib/storage/photos";
import { createTrack, deleteTrack, getTrack, updateTrack } from "@/lib/storage/tracks";
import { closeWalk, createWalk, discardWalk, getWalk, updateWalk } from "@/lib/storage/walks";
import { loadDogPhoto } from "@/lib/sync/photos";

import { DevServerClient } from "../fixtures/accounts";
import { buildDog, buildTrack, buildWalk } from "../fixtures/records";
import { openTestPhone } from "./testPhone";
import { startTestServer, type TestServer } from "./testServer";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
}, 180_000);

afterAll(() => server.stop());

/** Two phones of one account that both hold a dog and a track. */
async function openSyncedPhones() {
  const { apiUrl } = server;
  const account = await new DevServerClient(apiUrl).createAccount("Kari");
  const firstNetwork = { dropsPushReplies: false };
  const first = await openTestPhone(account, {
    apiUrl,
    async fetch(request, init) {
      const response = await fetch(request, init);
      const isPush = (request as Request).method === "POST";
      if (isPush && firstNetwork.dropsPushReplies) throw new TypeError("Network request failed");
      return response;
    },
  });
  const second = await openTestPhone(account, { apiUrl, fetch });
  const dog = buildDog();
  const track = buildTrack();
  createDog(first.database, dog);
  createTrack(first.database, track);
  async function syncBoth() {
    for (const phone of [first, second, first]) await phone.sync();
  }
  await syncBoth();
  return { first, second, dog, track, firstNetwork, syncBoth };
}

test("a walk arrives on the other phone with its path and metrics unchanged", async () => {
  const { first, second, dog, track, syncBoth } = await openSyncedPhones();
  const { walkWeather, ageingWeather, ...walk } = buildWalk(track, dog, { notes: "Ørret <&> 🐕" });
  createWalk(first.database, { ...walk, walkWeather, ageingWeather });
  await syncBoth();
  expect(getWalk(second.database, walk.id)).toMatchObject(walk);
});

test("edits of different fields on two phones are both kept", async () => {
  const { first, second, track, syncBoth } = await openSyncedPhones();
  updateTrack(first.database, track.id, { name: "Birch bog", notes: track.notes });
  updateTrack(second.database, track.id, { name: track.name, notes: "Dry ground" });
  await syncBoth();
  expect(getTrack(first.database, track.id)).toMatchObject({
    name: "Birch bog",
    notes: "Dry ground",
  });
});

test("a change whose reply was lost does not hide a later edit from the other phone", async () => {
  const { first, second, track, firstNetwork } = await openSyncedPhones();
  updateTrack(first.database, track.id, { name: "Earlier" });
  firstNetwork.dropsPushReplies = true;
  await first.runSync();
  firstNetwork.dropsPushReplies = false;
  updateTrack(second.database, track.id, { name: "Later" });
  await second.sync();
  await first.runSync({ dueBy: 0 });
  await first.sync();
  expect(getTrack(first.database, track.id)?.name).toBe("Later");
});

test("a delete wins over an edit", async () => {
  const { first, second, track, syncBoth } = await openSyncedPhones();
  deleteTrack(first.database, track.id);
  updateTrack(second.database, track.id, { name: "Too late" });
  await syncBoth();
  expect(getTrack(second.database, track.id)).toBeNull();
});

test("a track survives its delete when it has a walk that the user did not see", async () => {
  const { first, second, dog, track, syncBoth } = await openSyncedPhones();
  createWalk(first.database, buildWalk(track, dog));
  deleteTrack(second.database, track.id);
  await syncBoth();
  expect(getTrack(second.database, track.id)).not.toBeNull();
});

test("a new walk restores the track and the dog that the other phone deleted", async () => {
  const { first, second, dog, track, syncBoth } = await openSyncedPhones();
  deleteTrack(first.database, track.id);
  deleteDog(first.database, dog.id);
  createWalk(second.database, buildWalk(track, dog));
  await syncBoth();
  expect(getTrack(first.database, track.id)?.markers).toEqual(track.markers);
  expect(getDog(first.database, dog.id)).toEqual(dog);
});

test("a walk that was moved to another dog does not restore its deleted first dog", async () => {
  const { first, second, dog, track, syncBoth } = await openSyncedPhones();
  const otherDog = buildDog({ name: "Rex" });
  const walk = buildWalk(track, dog, { state: "review" });
  deleteDog(first.database, dog.id);
  createWalk(second.database, walk);
  createDog(second.database, otherDog);
  updateWalk(second.database, walk.id, { dogId: otherDog.id });
  await syncBoth();
  expect(getWalk(first.database, walk.id)?.dogId).toBe(otherDog.id);
  expect(getDog(second.database, dog.id)).toBeNull();
});

test("a discard does not remove a walk that the other phone has closed", async () => {
  const { first, second, dog, track, syncBoth } = await openSyncedPhones();
  const walk = buildWalk(track, dog, { state: "review" });
  createWalk(first.database, walk);
  await syncBoth();
  closeWalk(first.database, walk.id, { outcome: "found" });
  discardWalk(second.database, walk.id);
  await syncBoth();
  expect(getWalk(second.database, walk.id)?.state).toBe("closed");
});

test("a queued photo reaches the other phone and stays readable offline", async () => {
  const { first, second, dog, syncBoth } = await openSyncedPhones();
  setDogPhoto(first.database, dog.id, readFileSync("assets/icon.png"));
  await syncBoth();
  const source = { photoUrl: getDog(second.database, dog.id)!.photoUrl };
  await loadDogPhoto(second, source, 0);
  second.device.configure({ isOffline: true });
  const jpegBase64 = await loadDogPhoto(second, source, 0);
  expect(Buffer.from(jpegBase64!, "base64").toString("hex", 0, 3)).toBe("ffd8ff");
});

test("a photo that the server refuses does not hold up the dog's walk", async () => {
  const { first, dog, track } = await openSyncedPhones();
  setDogPhoto(first.database, dog.id, new Uint8Array([1, 2, 3]));
  createWalk(first.database, buildWalk(track, dog));
  await first.sync();
  const unsentChanges = listChangeHeaders(first.database);
  expect(unsentChanges.map((change) => change.kind)).toEqual(["dog.photo"]);
  expect(Object.keys(first.status.failures)).toEqual([unsentChanges[0].id]);
});

test("of two edits of one field, the last to arrive wins", async () => {
  const { first, second, track, syncBoth } = await openSyncedPhones();
  updateTrack(second.database, track.id, { name: "Arrives last" });
  updateTrack(first.database, track.id, { name: "Arrives first" });
  await syncBoth();
  expect(getTrack(first.database, track.id)?.name).toBe("Arrives last");
});

test("a deleted dog is archived when it has a walk that the user did not see", async () => {
  const { first, second, dog, track, syncBoth } = await openSyncedPhones();
  createWalk(first.database, buildWalk(track, dog));
  deleteDog(second.database, dog.id);
  await syncBoth();
  expect(getDog(second.database, dog.id)?.archived).toBe(true);
});

test("the metrics of a closed walk survive a later trim on the other phone", async () => {
  const { first, second, dog, track, syncBoth } = await openSyncedPhones();
  const walk = buildWalk(track, dog, { state: "review" });
  createWalk(first.database, walk);
  await syncBoth();
  closeWalk(first.database, walk.id, { outcome: "found" });
  const trim = { start: walk.start, end: walk.path[9].t };
  updateWalk(second.database, walk.id, { trim, metrics: { ...walk.metrics, heldPct: 9 } });
  await syncBoth();
  expect(getWalk(second.database, walk.id)).toMatchObject({ trim: null, metrics: walk.metrics });
});

test("an edit of a walk's notes does not skip the other phone's earlier edit", async () => {
  const { first, second, dog, track, syncBoth } = await openSyncedPhones();
  const walk = buildWalk(track, dog);
  createWalk(first.database, walk);
  await syncBoth();
  updateTrack(second.database, track.id, { name: "Birch bog" });
  await second.sync();

  updateWalk(first.database, walk.id, { notes: "Wet ground" });
  await first.sync();

  expect(getTrack(first.database, track.id)?.name).toBe("Birch bog");
});
