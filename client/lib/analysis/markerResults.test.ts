import { analyzeFixes, analyzeRoute } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";

// Blood at [0, 60], a corner at [0, 120] and a wound bed at the end, [80, 120].
const TRACK = buildTrack();

function createPausedWalk(position, pauseS) {
  return [{ to: position }, { pauseS }, ...DEFAULT_STEPS];
}

function getBloodResult(position, pauseS, lineLengthM = 0) {
  return analyzeRoute(TRACK, createPausedWalk(position, pauseS), { lineLengthM }).markers[0];
}

describe("with the phone at the dog", () => {
  test("a stop gives its duration and distance", () => {
    expect(getBloodResult([4, 60], 12)).toMatchObject({
      verdict: "worked",
      evidence: {
        kind: "stopped",
        durationS: 12,
        distanceM: expect.closeTo(4, 0),
        isEstimated: false,
      },
    });
  });

  // 60 and 61 put the pause on and between the path's 2 s samples.
  describe.each([
    ["measured", 60, undefined],
    ["measured", 61, undefined],
    ["reported as 0", 60, 0],
    ["reported as -1", 61, -1],
  ])("with speed %s and a pause at %d m", (_, northM, speedMps) => {
    test.each([
      [2, "passed"],
      [3, "worked"],
    ])("%d s is %s", (pauseS, expected) => {
      const fixes = createRoute(createPausedWalk([0, northM], pauseS)).map((fix) => ({
        ...fix,
        speedMps: speedMps ?? fix.speedMps,
      }));
      expect(analyzeFixes(TRACK, fixes).markers[0].verdict).toBe(expected);
    });
  });

  test("a pause 6 m away does not count", () => {
    expect(getBloodResult([0, 54], 12).verdict).toBe("passed");
  });

  test("a signal loss at the marker is not a pause", () => {
    const steps = [{ to: [0, 60] }, { to: [0, 80], speedMps: 0.2, isGap: true }, ...DEFAULT_STEPS];
    expect(analyzeRoute(TRACK, steps).markers[0].verdict).toBe("passed");
  });

  test("a recorder that emits nothing while standing still shows the pause", () => {
    const fixes = createRoute(createPausedWalk([0, 60], 30)).filter((fix) => fix.speedMps > 0.3);
    expect(analyzeFixes(TRACK, fixes).markers[0].verdict).toBe("worked");
  });
});

describe("on an 8 m line", () => {
  test("a pause 8 m before the marker is an estimated stop", () => {
    expect(getBloodResult([0, 52], 8, 8).evidence).toMatchObject({ isEstimated: true });
  });

  test.each([
    [37, "worked"],
    [35, "passed"],
  ])("the estimate reaches 12 m plus half the line: a pause at %d m is %s", (northM, expected) => {
    expect(getBloodResult([0, northM], 8, 8).verdict).toBe(expected);
  });

  test("a pause outside the corridor credits nothing", () => {
    expect(getBloodResult([20, 52], 8, 8).verdict).toBe("passed");
  });

  test("one pause credits only the nearest marker", () => {
    const markerPlans = [58, 66].map((northM) => ({ kind: "blood", at: [0, northM] }));
    const steps = createPausedWalk([0, 52], 8);
    const { markers } = analyzeRoute(buildTrack({ markerPlans }), steps, { lineLengthM: 8 });
    expect(markers.map(({ verdict }) => verdict)).toEqual(["worked", "passed"]);
  });
});

describe("evidence without a stop", () => {
  test("a passed marker gives the closest approach", () => {
    const { evidence } = analyzeRoute(TRACK, [{ to: [3, 60] }, ...DEFAULT_STEPS]).markers[0];
    expect(evidence).toMatchObject({ kind: "passed", distanceM: expect.closeTo(3, 0) });
  });

  test.each([
    ["the whole trail", DEFAULT_STEPS, ["passed", "corner_taken", "walk_ended"]],
    ["straight on at the corner", [{ to: [0, 170] }], ["passed", "passed", "not_reached"]],
    ["20 m only", [{ to: [0, 20] }], ["not_reached", "not_reached", "not_reached"]],
  ])("after walking %s", (_, steps, expectedKinds) => {
    const { markers } = analyzeRoute(TRACK, steps);
    expect(markers.map(({ evidence }) => evidence.kind)).toEqual(expectedKinds);
  });

  test("the end of a loop is not reached by standing at its start", () => {
    const steps = [{ to: [0, 80] }, { to: [80, 80] }, { to: [80, 0] }, { to: [8, 0] }];
    const { markers } = analyzeRoute(buildTrack({ steps }), [{ to: [0, 4] }]);
    expect(markers[0].evidence.kind).toBe("not_reached");
  });
});

test("a marker on the way back of a doubled trail lies on the later pass", () => {
  const track = buildTrack({ steps: [{ to: [0, 100] }, { to: [0, 30] }] });
  expect(analyzeRoute(track, []).markers[0].trailDistanceM).toBeGreaterThan(160);
});

test.each([5, 80])(
  "an untimed marker %d m beside the trail takes the nearest trail distance",
  (westM) => {
    const track = buildTrack({ markerPlans: [{ kind: "wound", at: [-westM, 90] }] });
    const markers = track.markers.map((marker) => ({ ...marker, t: 0 }));
    expect(analyzeRoute({ ...track, markers }, []).markers[0].trailDistanceM).toBeCloseTo(90, 0);
  },
);
