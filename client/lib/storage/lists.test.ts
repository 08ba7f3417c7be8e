import * as fc from "fast-check";

import { MS_PER_DAY } from "@/lib/domain/time";

import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { openTestDatabase } from "../../../dev/storage/testDatabase";
import type { AccountDatabase } from "./database";
import { createDog } from "./dogs";
import { iteratePages } from "./paging";
import { getPeriodTotals } from "./periodTotals";
import { listAgeingTracks, listTracks } from "./trackLists";
import { createTrack } from "./tracks";
import { listWalks } from "./walkLists";
import { createWalk } from "./walks";

const dog = buildDog();
const baseTrack = buildTrack();
let database: AccountDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
  createDog(database, dog);
});

function addTrack(fields = {}) {
  const track = { ...baseTrack, id: database.createId(), ...fields };
  createTrack(database, track);
  return track;
}

function getNames(items: { name: string }[]) {
  return items.map((item) => item.name).sort();
}

test("pages hold every track once, newest first, also when times are equal", async () => {
  const laidStarts = fc.array(fc.integer({ min: 0, max: 3 }), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(laidStarts, fc.integer({ min: 1, max: 5 }), async (times, pageSize) => {
      database = await openTestDatabase();
      const ids = times.map((laidStart) => addTrack({ laidStart }).id);
      const items = [...iteratePages((cursor) => listTracks(database, {}, cursor, pageSize))];
      expect(items.map((item) => item.id).sort()).toEqual(ids.sort());
      expect(items.map((item) => item.laidStart)).toEqual([...times].sort().reverse());
    }),
    { seed: 1, numRuns: 20 },
  );
});

test("the dog filter matches tracks laid for the dog or walked by it", () => {
  addTrack({ name: "Laid", dogId: dog.id });
  createWalk(database, buildWalk(addTrack({ name: "Walked" }), dog));
  createWalk(database, buildWalk(addTrack({ name: "Other dog" }), buildDog()));
  expect(getNames(listTracks(database, { dogId: dog.id }).items)).toEqual(["Laid", "Walked"]);
});

test("the type filter matches that type only", () => {
  addTrack({ name: "Drag", type: "drag" });
  addTrack({ name: "Blood", type: "blood" });
  expect(getNames(listTracks(database, { type: "drag" }).items)).toEqual(["Drag"]);
});

test("a track counts all its walks, and shows the outcome of the newest closed one", () => {
  const track = addTrack();
  const getStart = (day: number) => track.laidStart + day * MS_PER_DAY;
  const events = (["put_back", "indicated"] as const).map((kind) => ({ id: kind, kind, t: 0 }));
  createWalk(database, buildWalk(track, dog, { start: getStart(2), outcome: "not_found", events }));
  createWalk(database, buildWalk(track, dog, { start: getStart(1), outcome: "found" }));
  createWalk(database, buildWalk(track, dog, { start: getStart(3), state: "review" }));
  expect(listTracks(database).items).toMatchObject([
    { walkCount: 3, lastOutcome: "not_found", lastPutBackCount: 1 },
  ]);
});

test("only recent tracks without a walk are ageing", () => {
  addTrack({ name: "Ageing" });
  addTrack({ name: "Old", laidStart: baseTrack.laidStart - 1 });
  createWalk(database, buildWalk(addTrack({ name: "Walked" }), dog));
  expect(getNames(listAgeingTracks(database, baseTrack.laidStart))).toEqual(["Ageing"]);
});

test("a listed walk names its dog and its track", () => {
  createWalk(database, buildWalk(addTrack({ name: "Birch bog" }), dog));
  expect(listWalks(database, { dogId: dog.id }).items).toMatchObject([
    { dogName: dog.name, trackName: "Birch bog" },
  ]);
});

test("period totals count the closed walks that start inside the period", () => {
  const track = addTrack();
  const period = { start: track.laidStart, end: track.laidStart + MS_PER_DAY };
  const walk = buildWalk(track, dog);
  createWalk(database, walk);
  createWalk(database, buildWalk(track, dog, { state: "review" }));
  createWalk(database, buildWalk(track, dog, { start: period.end }));
  expect(getPeriodTotals(database, period)).toMatchObject({
    walkCount: 1,
    foundCount: 1,
    distanceM: expect.closeTo(walk.metrics.distanceM),
  });
});
