import { createSimulatedDevice } from "../../../dev/device/simulatedDevice";
import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";
import { openDatabase } from "./database";
import { createDog } from "./dogs";
import { findDuplicateTrack, findOverlappingWalk, listTracksNearPath } from "./importQueries";
import { createTrack } from "./tracks";
import { createWalk } from "./walks";

const OTHER_STEPS = [{ to: [90, 0] }];

let database, track, walk;

beforeEach(async () => {
  database = await openDatabase((await createSimulatedDevice()).services, "user");
  const dog = buildDog();
  track = buildTrack();
  walk = buildWalk(track, dog);
  createDog(database, dog);
  createTrack(database, track);
  createWalk(database, walk);
});

describe("findDuplicateTrack", () => {
  test("finds the original of a copy", () => {
    const copy = buildTrack({ steps: OTHER_STEPS, originId: track.id });
    expect(findDuplicateTrack(database, copy)?.id).toBe(track.id);
  });

  test("finds the same route under another name and laying time", () => {
    const repeat = buildTrack({ name: "Again", laidStart: track.laidEnd });
    expect(findDuplicateTrack(database, repeat)?.id).toBe(track.id);
  });

  test("finds nothing for another route", () => {
    expect(findDuplicateTrack(database, buildTrack({ steps: OTHER_STEPS }))).toBeNull();
  });
});

describe("findOverlappingWalk", () => {
  test("finds the walk that contains a range", () => {
    const range = { start: walk.start + 5000, end: walk.end - 5000 };
    expect(findOverlappingWalk(database, track.id, range)?.id).toBe(walk.id);
  });

  test("finds nothing for a later range", () => {
    const range = { start: walk.end + 1, end: walk.end + 5000 };
    expect(findOverlappingWalk(database, track.id, range)).toBeNull();
  });
});

test("listTracksNearPath omits distant tracks and tracks laid after the walk", () => {
  createTrack(
    database,
    buildTrack({ path: createRoute([{ to: [900, 100] }], { from: [900, 0] }) }),
  );
  createTrack(database, buildTrack({ laidStart: walk.end }));
  expect(listTracksNearPath(database, walk.path).map(({ id }) => id)).toEqual([track.id]);
});
