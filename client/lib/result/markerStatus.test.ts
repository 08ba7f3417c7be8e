import { applyCorrections } from "@/lib/analysis/corrections";
import { analyzeWalk } from "@/lib/analysis/walkAnalysis";

import { buildDog, buildTrack, buildWalk, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import type { RouteStep } from "../../../dev/fixtures/routes";
import {
  countWorkedMarkers,
  describeEvidence,
  getMarkerStatus,
  toggleVerdict,
} from "./markerStatus";

const track = buildTrack();
const bloodId = track.markers[0].id;

function analyzeRoute(walkFields: Parameters<typeof buildWalk>[2]) {
  const walk = buildWalk(track, buildDog(), walkFields);
  const analysis = analyzeWalk(track, walk);
  return { walk, analysis, results: applyCorrections(analysis, walk) };
}

function listStatuses(steps: RouteStep[]) {
  const { analysis, results } = analyzeRoute({ steps });
  return results.map((result) => getMarkerStatus(result, analysis));
}

test("a corner that was taken and the end are not passed markers", () => {
  expect(listStatuses(DEFAULT_STEPS)).toEqual(["passed", "taken", "reached"]);
});

test("markers beyond a walk that was broken off are not reached", () => {
  expect(listStatuses([{ to: [0, 70] }])).toEqual(["passed", "not_reached", "not_reached"]);
});

test("a marker inside a GPS gap is not recorded rather than passed", () => {
  const steps: RouteStep[] = [{ to: [0, 40] }, { to: [0, 80], isGap: true }, ...DEFAULT_STEPS];
  expect(listStatuses(steps)[0]).toBe("not_recorded");
});

test("only markers that the dog could have worked are counted", () => {
  const { walk, analysis } = analyzeRoute({ steps: DEFAULT_STEPS });
  expect(countWorkedMarkers(analysis, walk)).toEqual({ workedCount: 0, expectedCount: 1 });
});

test("a stop is described by its duration and distance", () => {
  const { analysis, results } = analyzeRoute({
    steps: [{ to: [4, 60] }, { pauseS: 12 }, ...DEFAULT_STEPS],
  });
  expect(describeEvidence(results[0], analysis, "km")).toMatch(/^Stopped 1[0-2]\ss, 4\sm away$/);
});

describe("toggleVerdict", () => {
  test("overrides the measured verdict", () => {
    const { walk, analysis, results } = analyzeRoute({});
    expect(toggleVerdict(results[0], analysis, walk)).toEqual({ [bloodId]: "worked" });
  });

  test("removes an override instead of storing the measured verdict", () => {
    const { walk, analysis, results } = analyzeRoute({ markerOverrides: { [bloodId]: "worked" } });
    expect(toggleVerdict(results[0], analysis, walk)).toEqual({});
  });

  test("overrides an indication", () => {
    const { walk, analysis, results } = analyzeRoute({
      start: 0,
      events: [{ id: "event", kind: "indicated", t: 60_000 }],
    });
    expect(toggleVerdict(results[0], analysis, walk)).toEqual({ [bloodId]: "passed" });
  });
});
