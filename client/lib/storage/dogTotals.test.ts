import type { Dog, Walk } from "@/lib/domain/records";

import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { openTestDatabase } from "../../../dev/storage/testDatabase";
import type { AccountDatabase } from "./database";
import { getDogStatistics } from "./dogTotals";
import { deleteTrack } from "./tracks";
import { createWalk, updateWalk } from "./walks";

const track = buildTrack();
const dog = buildDog();
let database: AccountDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
});

function addWalk(walkDog: Dog, fields: Partial<Walk>, heldPct = 100, maxDevM = 0) {
  const walk = buildWalk(track, walkDog, fields);
  createWalk(database, { ...walk, metrics: { ...walk.metrics, heldPct, maxDevM } });
  return walk.id;
}

test("the found rate and the means are over all closed walks", () => {
  addWalk(dog, { outcome: "found" }, 90, 10);
  addWalk(dog, { outcome: "broken_off" }, 40, 50);
  expect(getDogStatistics(database, dog.id)).toEqual({
    walkCount: 2,
    foundCount: 1,
    brokenOffCount: 1,
    foundPct: 50,
    meanHeldPct: 65,
    meanMaxDevM: 30,
  });
});

test("a walk with no GPS counts for the found rate and not for the means", () => {
  addWalk(dog, { outcome: "not_found" }, 90, 10);
  const walk = buildWalk(track, dog, { outcome: "found" });
  createWalk(database, { ...walk, metrics: { ...walk.metrics, heldPct: 0, distanceM: 0 } });
  expect(getDogStatistics(database, dog.id)).toMatchObject({ foundPct: 50, meanHeldPct: 90 });
});

test("a walk in review does not count", () => {
  addWalk(dog, { state: "review" });
  expect(getDogStatistics(database, dog.id)).toMatchObject({ walkCount: 0, foundPct: null });
});

test("another dog's walk does not count", () => {
  addWalk(buildDog(), {});
  expect(getDogStatistics(database, dog.id).walkCount).toBe(0);
});

test("an edited outcome changes the found rate", () => {
  updateWalk(database, addWalk(dog, { outcome: "found" }), { outcome: "not_found" });
  expect(getDogStatistics(database, dog.id)).toMatchObject({ walkCount: 1, foundPct: 0 });
});

test("deleting a track takes its walks out", () => {
  addWalk(dog, {});
  deleteTrack(database, track.id);
  expect(getDogStatistics(database, dog.id)).toMatchObject({ walkCount: 0, meanHeldPct: null });
});
