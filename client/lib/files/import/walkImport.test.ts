import { MS_PER_DAY, MS_PER_HOUR } from "@/lib/domain/time";

import { buildTrack, DEFAULT_STEPS } from "../../../../dev/fixtures/records";
import { createRoute, createStray } from "../../../../dev/fixtures/routes";
import { createImportedWalk, createWalkDraft, findWalkMismatch } from "./walkImport";

const TRACK = buildTrack();
const START = TRACK.laidStart + 20 * MS_PER_HOUR;
const CONTEXT = { now: START + MS_PER_DAY, units: "km", createId: () => crypto.randomUUID() };
const CHOICES = { dogId: "dog", corridorM: 15, lineLengthM: 0, relaidAt: null };

function createLine(steps = DEFAULT_STEPS, options = {}) {
  const points = createRoute(steps, { start: START, ...options }).map(({ lat, lon, t }) => ({
    lat,
    lon,
    t,
  }));
  return { isRoute: false, points };
}

function importWalk(steps, track = TRACK) {
  return createImportedWalk(createWalkDraft(createLine(steps), CONTEXT), track, CHOICES, CONTEXT);
}

test("scores a collar's track against the trail", () => {
  const { metrics } = importWalk([...createStray([0, 30], [-30, 50], [0, 70]), ...DEFAULT_STEPS]);
  expect(metrics).toMatchObject({ excursions: 1, ageH: 20, maxDevM: expect.closeTo(30, -0.5) });
});

test("credits a marker from positions alone", () => {
  const { metrics } = importWalk([{ to: [0, 60] }, { pauseS: 10 }, ...DEFAULT_STEPS]);
  expect(metrics.workedMarkerIds).toEqual([TRACK.markers[0].id]);
});

test("leaves the walk in review", () => {
  expect(importWalk()).toMatchObject({ state: "review", outcome: null, trackId: TRACK.id });
});

test("counts a walk of a hidden track as blind", () => {
  expect(importWalk(DEFAULT_STEPS, { ...TRACK, hidden: true }).wasHidden).toBe(true);
});

test.each([
  [
    "an untimed track",
    { points: createLine().points.map(({ lat, lon }) => ({ lat, lon })) },
    "no recorded times",
  ],
  ["a route", { isRoute: true }, "planned route"],
  [
    "an exported trail, whose preview would reveal it",
    { trackExtension: { hidden: true } },
    "laid trail",
  ],
])("refuses %s", (_, fields, reason) => {
  expect(() => createWalkDraft({ ...createLine(), ...fields }, CONTEXT)).toThrow(reason);
});

describe("findWalkMismatch", () => {
  const findMismatch = (line) => findWalkMismatch(createWalkDraft(line, CONTEXT), TRACK, "km");

  test("accepts a recording that begins far away and reaches the trail", () => {
    expect(
      findMismatch(createLine([{ to: [0, 0] }, ...DEFAULT_STEPS], { from: [-400, 0] })),
    ).toBeNull();
  });

  test("names the distance of a recording that is nowhere near", () => {
    expect(findMismatch(createLine([{ to: [900, 100] }], { from: [900, 0] }))).toMatch(
      /begins 900\sm from/,
    );
  });

  test("refuses a recording from before the trail was laid", () => {
    const line = createLine(DEFAULT_STEPS, { start: TRACK.laidStart - MS_PER_DAY });
    expect(findMismatch(line)).toContain("before the trail was laid");
  });
});
