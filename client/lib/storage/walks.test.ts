import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { openTestDatabase } from "../../../dev/storage/testDatabase";
import type { AccountDatabase } from "./database";
import { getDogStatistics } from "./dogTotals";
import { listRecordChanges } from "./outbox";
import { closeWalk, createWalk, discardWalk, getWalk, updateWalk } from "./walks";

const dog = buildDog();
const walk = buildWalk(buildTrack(), dog, { state: "review" });
let database: AccountDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
  createWalk(database, walk);
});

function listWalkChanges() {
  return listRecordChanges(database, [walk.id]);
}

test("a stored walk reads back unchanged", () => {
  expect(getWalk(database, walk.id)).toEqual(walk);
});

test("an update queues only the fields that differ", () => {
  updateWalk(database, walk.id, { notes: "Windy", shared: walk.shared, metrics: walk.metrics });
  expect(listWalkChanges()[1].fields).toEqual({ notes: "Windy" });
});

test("an update that changes nothing queues nothing", () => {
  updateWalk(database, walk.id, { shared: walk.shared });
  expect(listWalkChanges()).toHaveLength(1);
});

test("closing without an outcome is refused", () => {
  expect(() => closeWalk(database, walk.id, { outcome: null! })).toThrow("Choose an outcome");
});

test("a trim keeps the whole path while the walk is in review", () => {
  updateWalk(database, walk.id, { trim: { start: walk.path[5].t, end: walk.path[9].t } });
  expect(getWalk(database, walk.id)?.path).toEqual(walk.path);
});

test("closing cuts the path to its trim", () => {
  updateWalk(database, walk.id, { trim: { start: walk.path[5].t, end: walk.path[9].t } });
  closeWalk(database, walk.id, { outcome: "found" });
  expect(getWalk(database, walk.id)?.path).toEqual(walk.path.slice(5, 10));
});

test("closing twice counts the walk once", () => {
  closeWalk(database, walk.id, { outcome: "found" });
  closeWalk(database, walk.id, { outcome: "found" });
  expect(getDogStatistics(database, dog.id).walkCount).toBe(1);
});

test("discarding a walk drops its unsent path", () => {
  discardWalk(database, walk.id);
  expect(listWalkChanges().map((change) => change.kind)).toEqual(["walk.discard"]);
});

test("editing a deleted walk is refused", () => {
  discardWalk(database, walk.id);
  expect(() => updateWalk(database, walk.id, { notes: "Late" })).toThrow("has been deleted");
});

describe("a closed walk", () => {
  beforeEach(() => closeWalk(database, walk.id, { outcome: "found" }));

  test("keeps its outcome and notes editable", () => {
    updateWalk(database, walk.id, { outcome: "broken_off", notes: "Thunder" });
    expect(getWalk(database, walk.id)).toMatchObject({ outcome: "broken_off", notes: "Thunder" });
  });

  test.each([{ metrics: { ...walk.metrics, heldPct: 1 } }, { dogId: "other" }, { lineLengthM: 8 }])(
    "refuses frozen field %#",
    (update) => {
      expect(() => updateWalk(database, walk.id, update)).toThrow("closed");
    },
  );

  test("cannot be discarded", () => {
    expect(() => discardWalk(database, walk.id)).toThrow("closed");
  });
});

test("an edit of the notes leaves the path the same array", () => {
  const pathBeforeEdit = getWalk(database, walk.id)?.path;
  updateWalk(database, walk.id, { notes: "Windy" });
  expect(getWalk(database, walk.id)?.path).toBe(pathBeforeEdit);
});
