import { analyzeRoute, recordRoute } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createStray } from "../../../dev/fixtures/routes";
import { buildOutline, buildPathSegments } from "./display";

/** 1,000 teeth of 20 m each, which no small tolerance simplifies. */
const ZIGZAG_STEPS = Array.from({ length: 1000 }, (_, index) => ({
  to: [index % 2 === 0 ? 20 : 0, 3 * index],
}));

function getCoordinates(segments) {
  return segments.flatMap((segment) => segment.coordinates);
}

function getKinds(segments) {
  return segments.map((segment) => segment.kind);
}

test("the outline of two straight legs is their three vertices, from the start", () => {
  const path = recordRoute(DEFAULT_STEPS);
  expect(buildOutline(path)).toEqual(
    [0, 60, 100].map((index) => [path[index].lat, path[index].lon]),
  );
});

test.each([0, 1])("the outline of %d points has as many vertices", (count) => {
  expect(buildOutline(recordRoute([]).slice(0, count))).toHaveLength(count);
});

test("standing still draws nothing", () => {
  expect(buildPathSegments(recordRoute([{ pauseS: 600 }], { noiseM: 3 }))).toEqual([]);
});

test("a path is split at its gaps", () => {
  const path = recordRoute([{ to: [0, 40] }, { to: [0, 100], isGap: true }, { to: [0, 140] }]);
  expect(getKinds(buildPathSegments(path))).toEqual(["recorded", "gap", "recorded"]);
});

test("an excursion is one outside segment", () => {
  const steps = [...createStray([0, 40], [-30, 60], [0, 80]), ...DEFAULT_STEPS];
  const { walkSegments } = analyzeRoute(buildTrack(), steps);
  expect(getKinds(walkSegments)).toEqual(["inside", "outside", "inside"]);
});

describe("a zigzag of almost six hours", () => {
  const path = recordRoute(ZIGZAG_STEPS, { noiseM: 2 });
  const track = buildTrack({ steps: [{ to: [0, 3000] }] });
  const { walkSegments, excursions } = analyzeRoute(track, [], { path });

  test("has an outline of at most 64 vertices", () => {
    expect(buildOutline(path).length).toBeLessThanOrEqual(64);
  });

  test("draws at most 2,000 vertices", () => {
    expect(getCoordinates(buildPathSegments(path)).length).toBeLessThanOrEqual(2000);
    expect(getCoordinates(walkSegments).length).toBeLessThanOrEqual(2000);
  });

  test("merges its exits into at most 200 segments", () => {
    expect(excursions.length).toBeGreaterThan(200);
    expect(walkSegments.length).toBeLessThanOrEqual(200);
  });

  test("keeps its furthest point", () => {
    const [{ peak }] = excursions.toSorted((left, right) => right.maxDevM - left.maxDevM);
    expect(getCoordinates(walkSegments)).toContainEqual({ lat: peak.lat, lon: peak.lon });
  });
});
