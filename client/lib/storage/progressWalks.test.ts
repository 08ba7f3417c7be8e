import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { openTestDatabase } from "../../../dev/storage/testDatabase";
import { createDog } from "./dogs";
import { listProgressWalks } from "./progressWalks";
import { createTrack } from "./tracks";
import { createWalk } from "./walks";

const [DOG, OTHER_DOG] = [buildDog(), buildDog()];
const TRACK = buildTrack();

async function storeWalks(walks) {
  const database = await openTestDatabase();
  for (const { photoUrl, ...dog } of [DOG, OTHER_DOG]) createDog(database, dog);
  createTrack(database, TRACK);
  for (const walk of walks) createWalk(database, walk);
  return database;
}

test("lists only the dog's closed walks", async () => {
  const closed = buildWalk(TRACK, DOG);
  const others = [buildWalk(TRACK, DOG, { state: "review" }), buildWalk(TRACK, OTHER_DOG)];
  const database = await storeWalks([closed, ...others]);
  expect(listProgressWalks(database, DOG.id)).toMatchObject([{ id: closed.id }]);
});

test("reads the figures of the walk and its track", async () => {
  const events = [{ id: "event", kind: "put_back", t: 0 }];
  const database = await storeWalks([buildWalk(TRACK, DOG, { events, wasHidden: true })]);
  expect(listProgressWalks(database, DOG.id)).toMatchObject([
    { heldPct: 100, ageH: 20, putBackCount: 1, isBlind: true, trackLengthM: TRACK.lengthM },
  ]);
});

test("maxCount keeps the newest walks, in ascending time", async () => {
  const database = await storeWalks([3, 1, 2].map((start) => buildWalk(TRACK, DOG, { start })));
  expect(listProgressWalks(database, DOG.id, 2).map((walk) => walk.start)).toEqual([2, 3]);
});
