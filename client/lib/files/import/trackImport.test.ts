import { findGaps } from "@/lib/analysis/gaps";
import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/domain/time";

import { createRoute, toCoordinate } from "../../../../dev/fixtures/routes";
import { createTrackDraft, setLayingTime } from "./trackImport";

const START = Date.UTC(2026, 4, 31, 8);
const CONTEXT = { now: START + MS_PER_DAY, units: "km", createId: () => crypto.randomUUID() };

const recordPoints = (steps, options = {}) =>
  createRoute(steps, { start: START, ...options }).map(({ lat, lon, t }) => ({ lat, lon, t }));
const RECORDED_POINTS = recordPoints([{ to: [0, 120] }, { to: [80, 120] }]);
const DRAWN_POINTS = [
  [0, 0],
  [0, 120],
  [80, 120],
].map((offset) => toCoordinate(offset));

function createDraft({ waypoints = [], ...line } = {}) {
  return createTrackDraft({ isRoute: false, points: RECORDED_POINTS, ...line }, waypoints, CONTEXT);
}

describe("a recorded track", () => {
  test("keeps its laying time and length", () => {
    const { track, needsLayingTime } = createDraft();
    expect(needsLayingTime).toBe(false);
    expect(track).toMatchObject({ laidStart: START, laidEnd: START + 200_000 });
    expect(track.lengthM).toBeCloseTo(200, -1);
  });

  test("is thinned like a recording", () => {
    expect(createDraft().track.path).toHaveLength(101);
  });

  test("loses a position spike", () => {
    const points = [...RECORDED_POINTS];
    points[50] = { ...points[50], ...toCoordinate([400, 50]) };
    expect(createDraft({ points }).track.lengthM).toBeCloseTo(200, -1);
  });

  test("has its name cut to 60 characters without splitting an emoji", () => {
    expect(createDraft({ name: ` ${"🐕".repeat(70)}` }).track.name).toBe("🐕".repeat(60));
  });
});

describe("a line without recorded times", () => {
  test.each([
    ["an untimed track", { points: DRAWN_POINTS }],
    ["a route", { isRoute: true }],
    ["one time for every point", { points: DRAWN_POINTS.map((point) => ({ ...point, t: START })) }],
    [
      "invented times",
      { points: DRAWN_POINTS.map((point, index) => ({ ...point, t: START + index * 1000 })) },
    ],
    [
      "times in the future",
      { points: recordPoints([{ to: [0, 99] }], { start: START + 9 * MS_PER_DAY }) },
    ],
  ])("needs a laying time: %s", (_, line) => {
    expect(createDraft(line).needsLayingTime).toBe(true);
  });

  test("has no GPS gaps between its distant points", () => {
    expect(findGaps(createDraft({ points: DRAWN_POINTS }).track.path)).toEqual([]);
  });

  test("moves its path and markers to the given laying time", () => {
    const track = setLayingTime(createDraft({ points: DRAWN_POINTS }).track, START);
    expect([track.laidStart, track.path[0].t, track.markers[0].t]).toEqual([
      START,
      START,
      track.laidEnd,
    ]);
  });
});

describe("waypoints", () => {
  const createWaypoint = (name, offset, fields = {}) => ({
    name,
    ...toCoordinate(offset),
    ...fields,
  });
  const getNotes = ({ track }) => track.markers.map((marker) => marker.note);

  test.each([
    ["recorded", RECORDED_POINTS],
    ["untimed", DRAWN_POINTS],
  ])("become markers in order along a %s track", (_, points) => {
    const waypoints = [
      createWaypoint("C", [70, 122]),
      createWaypoint("B", [3, 50]),
      createWaypoint("A", [0, 30]),
    ];
    expect(getNotes(createDraft({ points, waypoints }))).toEqual(["A", "B", "C"]);
  });

  test("are ordered by their own time where the trail doubles back", () => {
    const points = recordPoints([{ to: [0, 100] }, { to: [0, 0] }]);
    const waypoints = [
      createWaypoint("back", [0, 20], { t: START + 180_000 }),
      createWaypoint("out", [0, 60], { t: START + 60_000 }),
    ];
    expect(getNotes(createDraft({ points, waypoints }))).toEqual(["out", "back"]);
  });

  test("are left out when far from the track", () => {
    const draft = createDraft({
      waypoints: [createWaypoint("Car", [-300, 0]), createWaypoint("A", [0, 30])],
    });
    expect([getNotes(draft), draft.skippedWaypointCount]).toEqual([["A"], 1]);
  });

  test.each([
    ["Wundbett 1", "wound"],
    ["SÅRLEIE".normalize("NFD"), "wound"],
    ["Blood", "blood"],
    ["Vinkel 2", "corner"],
    ["stop", "stop"],
    ["001", "other"],
  ])("named %s get the kind %s", (name, expectedKind) => {
    const { track } = createDraft({ waypoints: [createWaypoint(name, [0, 30])] });
    expect(track.markers[0].kind).toBe(expectedKind);
  });

  test("are replaced by an end marker when there are none", () => {
    const { track } = createDraft();
    const { lat, lon } = track.path.at(-1);
    expect(track.markers).toMatchObject([{ seq: 1, lat, lon }]);
  });
});

test.each([
  ["under 50 m", { points: recordPoints([{ to: [0, 30] }]) }, /at least 50\sm/],
  ["of one point", { points: [RECORDED_POINTS[0]] }, /at least 50\sm/],
  [
    "over 6 hours",
    { points: [...RECORDED_POINTS, { ...RECORDED_POINTS.at(-1), t: START + 7 * MS_PER_HOUR }] },
    "limit is 6 hours",
  ],
  ["over 25,000 points", { points: Array(25_001).fill(DRAWN_POINTS[0]) }, "points, and the limit"],
  ["over 50 km", { points: [toCoordinate([0, 0]), toCoordinate([0, 60_000])] }, /limit is 50\skm/],
  ["with over 500 waypoints", { waypoints: Array(501).fill(DRAWN_POINTS[0]) }, "500 markers"],
])("refuses a track %s", (_, line, reason) => {
  expect(() => createDraft(line)).toThrow(reason);
});
