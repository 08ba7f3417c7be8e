import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { openTestDatabase } from "../../../dev/storage/testDatabase";
import type { AccountDatabase } from "./database";
import { createDog, deleteDog, getDog, updateDog } from "./dogs";
import { listChangeHeaders, listRecordChanges, removeChanges } from "./outbox";
import {
  applyReleasedTombstone,
  listReleasedTombstones,
  storePulledRecords,
} from "./pulledRecords";
import { activeRecordings } from "./recordingSchema";
import { createTrack, deleteTrack, getTrack } from "./tracks";
import { createWalk, getWalk } from "./walks";

const dog = buildDog();
const track = buildTrack();
const walk = buildWalk(track, dog);
const tombstones = [
  { entity: "track", id: track.id } as const,
  { entity: "dog", id: dog.id } as const,
];
let database: AccountDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
  createDog(database, dog);
  createTrack(database, track);
  removeChanges(
    database,
    listChangeHeaders(database).map((change) => change.id),
  );
});

function startRecording() {
  const recording = { id: walk.id, start: 0, trackId: track.id, dogId: dog.id, announcedM: 0 };
  database
    .insert(activeRecordings)
    .values({ ...recording, settings: {} as never })
    .run();
}

function countParents() {
  return [getTrack(database, track.id), getDog(database, dog.id)].filter(Boolean).length;
}

describe("a delete on this phone", () => {
  test("removes a dog that has no walks", () => {
    deleteDog(database, dog.id);
    expect(getDog(database, dog.id)).toBeNull();
  });

  test("archives a dog that has a walk", () => {
    createWalk(database, walk);
    deleteDog(database, dog.id);
    expect(getDog(database, dog.id)?.archived).toBe(true);
  });

  test("archives the dog that is being recorded", () => {
    startRecording();
    expect(deleteDog(database, dog.id)).toBe("archived");
  });

  test("removes a track's walks and lists them for the server", () => {
    createWalk(database, walk);
    deleteTrack(database, track.id);
    expect(getWalk(database, walk.id)).toBeNull();
    expect(listRecordChanges(database, [track.id])[0].fields).toEqual({ walkIds: [walk.id] });
  });

  test("is refused for the track that is being walked", () => {
    startRecording();
    expect(() => deleteTrack(database, track.id)).toThrow("Finish the walk");
  });

  test("is not undone by an older pulled version", () => {
    deleteDog(database, dog.id);
    storePulledRecords(database, { dogs: [dog] });
    expect(getDog(database, dog.id)).toBeNull();
  });
});

describe("a pulled tombstone", () => {
  test("removes its record, also one with an unsent edit", () => {
    updateDog(database, dog.id, { name: "Rex" });
    storePulledRecords(database, { tombstones });
    expect(countParents()).toBe(0);
  });

  test("keeps the track and the dog of the recording in progress", () => {
    startRecording();
    storePulledRecords(database, { tombstones });
    expect(countParents()).toBe(2);
  });

  test("keeps the track and the dog of an unsent walk", () => {
    createWalk(database, walk);
    storePulledRecords(database, { tombstones });
    expect(countParents()).toBe(2);
  });

  test("takes effect once the recording is discarded", () => {
    startRecording();
    storePulledRecords(database, { tombstones });
    database.delete(activeRecordings).run();
    for (const released of listReleasedTombstones(database))
      applyReleasedTombstone(database, released);
    expect(countParents()).toBe(0);
  });
});
