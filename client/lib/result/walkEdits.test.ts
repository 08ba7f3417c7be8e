import { MAX_WALK_EVENTS } from "@/lib/domain/limits";
import type { WalkEvent } from "@/lib/domain/records";

import { buildDog, buildTrack, buildWalk } from "../../../dev/fixtures/records";
import { insertEvent, rescoreWalk } from "./walkEdits";

function createEvent(t: number): WalkEvent {
  return { id: crypto.randomUUID(), kind: "put_back", t };
}

test("rescoreWalk scores the trimmed part only", () => {
  const track = buildTrack();
  const walk = buildWalk(track, buildDog());
  const trim = { start: walk.start, end: walk.start + 100_000 };
  expect(rescoreWalk(track, walk, { trim })).toMatchObject({ trim, metrics: { durationS: 100 } });
});

test("insertEvent keeps events in time order", () => {
  const events = insertEvent([createEvent(10), createEvent(30)], createEvent(20));
  expect(events.map((event) => event.t)).toEqual([10, 20, 30]);
});

test("insertEvent ignores a repeat at the same time", () => {
  expect(insertEvent([createEvent(10)], createEvent(10))).toHaveLength(1);
});

test("insertEvent refuses an event past the limit", () => {
  const events = Array.from({ length: MAX_WALK_EVENTS }, (_, index) => createEvent(index));
  expect(() => insertEvent(events, createEvent(-1))).toThrow("500 calls");
});
