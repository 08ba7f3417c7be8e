import { readFileSync } from "node:fs";

import { range } from "d3-array";

import { scoreWalk } from "@/lib/analysis/walkAnalysis";
import { MAX_NOTES_LENGTH, MAX_PATH_POINTS, MAX_TRACK_NAME_LENGTH } from "@/lib/domain/limits";
import { quantizePath } from "@/lib/domain/pathCodec";
import { createDog, deleteDog, getDog, updateDog } from "@/lib/storage/dogs";
import { listChangeIds, removeChanges } from "@/lib/storage/outbox";
import { setDogPhoto } from "@/lib/storage/photos";
import { createTrack, getTrack, updateTrack } from "@/lib/storage/tracks";
import { closeWalk, createWalk, getWalk } from "@/lib/storage/walks";

import { DevServerClient } from "../fixtures/accounts";
import { buildDog, buildTrack, buildWalk } from "../fixtures/records";
import { openTestPhone, type TestPhone } from "./testPhone";
import { startTestServer, type TestServer } from "./testServer";

let server: TestServer;
let phone: TestPhone;
let otherPhone: TestPhone;
let dog: ReturnType<typeof buildDog>;
let track: ReturnType<typeof buildTrack>;

beforeAll(async () => {
  server = await startTestServer();
}, 180_000);

afterAll(() => server.stop());

beforeEach(async () => {
  const { apiUrl } = server;
  const account = await new DevServerClient(apiUrl).createAccount("Kari");
  phone = await openTestPhone(account, { apiUrl, fetch });
  otherPhone = await openTestPhone(account, { apiUrl, fetch });
  dog = buildDog();
  track = buildTrack();
  createDog(phone.database, dog);
  createTrack(phone.database, track);
});

async function syncBoth() {
  await phone.sync();
  await otherPhone.sync();
}

function buildScoredWalk(path: typeof track.path) {
  const walk = { ...buildWalk(track, dog), path };
  return { ...walk, ...scoreWalk(track, walk) };
}

test("a walk with no usable fix is backed up", async () => {
  const walk = buildScoredWalk([]);
  createWalk(phone.database, walk);
  await syncBoth();
  expect(getWalk(otherPhone.database, walk.id)?.metrics).toEqual(walk.metrics);
});

test("a path of the largest size, with fractional values, is backed up", async () => {
  const [start] = track.path;
  const points = range(MAX_PATH_POINTS).map((index) => ({
    lat: start.lat + index * 1e-5,
    lon: start.lon + Math.sin(index / 20) * 1e-3,
    t: start.t + index * 850.25,
    accM: 4.73,
    alt: index % 9 === 0 ? undefined : -3.25 + index / 70,
  }));
  const walk = buildScoredWalk(quantizePath(points));
  createWalk(phone.database, walk);
  await syncBoth();
  expect(getWalk(otherPhone.database, walk.id)?.path).toEqual(walk.path);
});

test("the longest name and notes are backed up when they are all emoji", async () => {
  const texts = { name: "🐕".repeat(MAX_TRACK_NAME_LENGTH), notes: "🌲".repeat(MAX_NOTES_LENGTH) };
  updateTrack(phone.database, track.id, texts);
  await syncBoth();
  expect(getTrack(otherPhone.database, track.id)).toMatchObject(texts);
});

test("a dog that a new walk restores keeps its photo", async () => {
  setDogPhoto(phone.database, dog.id, readFileSync("assets/icon.png"));
  await syncBoth();
  deleteDog(otherPhone.database, dog.id);
  await otherPhone.sync();

  createWalk(phone.database, buildWalk(track, dog));
  await syncBoth();

  expect(getDog(otherPhone.database, dog.id)?.photoUrl).toMatch(/^\/photos\//);
});

describe("after the server was restored from a backup that lacks the records", () => {
  function dropUnsentChanges() {
    removeChanges(phone.database, listChangeIds(phone.database));
  }

  test("an edited dog is uploaded again", async () => {
    dropUnsentChanges();
    updateDog(phone.database, dog.id, { name: "Rex" });
    await syncBoth();
    expect(getDog(otherPhone.database, dog.id)?.name).toBe("Rex");
  });

  test("an edited track does not hold up its new walk", async () => {
    dropUnsentChanges();
    const walk = buildWalk(track, dog);
    updateTrack(phone.database, track.id, { name: "Birch bog" });
    createWalk(phone.database, walk);
    await syncBoth();
    expect(getWalk(otherPhone.database, walk.id)?.path).toEqual(walk.path);
  });

  test("a walk that is closed is uploaded again with its track", async () => {
    const walk = buildWalk(track, dog, { state: "review" });
    createWalk(phone.database, walk);
    dropUnsentChanges();
    closeWalk(phone.database, walk.id, { outcome: "found" });
    await syncBoth();
    expect(getWalk(otherPhone.database, walk.id)?.state).toBe("closed");
    expect(getTrack(otherPhone.database, track.id)?.path).toEqual(track.path);
  });
});
