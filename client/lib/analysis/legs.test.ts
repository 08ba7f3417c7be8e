import {
  analyzeFixes,
  analyzeRoute,
  getRouteTime,
  recordRoute,
} from "../../../dev/fixtures/analyzeRoute";
import { buildTrack, buildWeather, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";

// 120 m north to a marked corner, then 80 m east.
const TRACK = buildTrack();

function getRoundedLengthsM(legs) {
  return legs.map((leg) => Math.round(leg.lengthM / 10) * 10);
}

describe("legs", () => {
  test("corner markers split the trail", () => {
    expect(analyzeRoute(TRACK, DEFAULT_STEPS).legs).toMatchObject([
      { lengthM: expect.closeTo(120, 0), bearingDeg: expect.closeTo(0, 0) },
      { lengthM: expect.closeTo(80, 0), bearingDeg: expect.closeTo(90, 0) },
    ]);
  });

  test("detected turns split a trail without corner markers", () => {
    const track = buildTrack({ steps: [...DEFAULT_STEPS, { to: [80, 220] }] });
    const { legs, corners } = analyzeRoute(track, []);
    expect(getRoundedLengthsM(legs)).toEqual([120, 80, 100]);
    expect(corners.map((corner) => Math.round(corner.turnDeg))).toEqual([90, -90]);
  });

  test("position noise on a straight trail is not a turn", () => {
    const track = buildTrack({ path: recordRoute([{ to: [0, 600] }], { noiseM: 3 }) });
    expect(analyzeRoute(track, []).legs).toHaveLength(1);
  });

  test("a sidestep of position drift beside a corner is not a second turn", () => {
    const steps = [{ to: [0, 100] }, { to: [-9, 102] }, { to: [0, 120] }, { to: [120, 120] }];
    const track = buildTrack({ path: recordRoute(steps), markerPlans: [] });
    expect(analyzeRoute(track, []).legs).toHaveLength(2);
  });

  test("each leg has its own held share", () => {
    const { legs } = analyzeRoute(TRACK, [{ to: [0, 45] }]);
    expect(legs.map((leg) => leg.heldPct)).toEqual([50, 0]);
  });

  test("the mean drift is the offset of a parallel walk, and null for an unwalked leg", () => {
    const { legs } = analyzeFixes(TRACK, createRoute([{ to: [-6, 100] }], { from: [-6, 0] }));
    expect(legs.map((leg) => leg.meanDriftM)).toEqual([expect.closeTo(-6, 0), null]);
  });

  test.each([
    [270, "cross_from_left"],
    [90, "cross_from_right"],
    [350, "head"],
    [200, "tail"],
  ])("on a northward leg, wind from %d° is %s", (windDirDeg, expected) => {
    const walkWeather = buildWeather({ windDirDeg });
    expect(analyzeRoute(TRACK, [], { walkWeather }).legs[0].wind).toBe(expected);
  });

  test("calm air has no direction", () => {
    const walkWeather = buildWeather({ windMs: 0 });
    expect(analyzeRoute(TRACK, [], { walkWeather }).legs[0].wind).toBeNull();
  });
});

describe("corners", () => {
  test("a clean corner has no overshoot, and takes the 10 s of its first 10 m", () => {
    const [corner] = analyzeRoute(TRACK, DEFAULT_STEPS).corners;
    expect(corner).toMatchObject({ t: getRouteTime(120), overshootM: 0 });
    expect(Math.abs(corner.timeToNewLegS - 10)).toBeLessThanOrEqual(2);
  });

  test.each([
    [45, [60, 180]],
    [90, [80, 120]],
    [135, [60, 60]],
  ])("a 20 m overshoot at a turn of %d° is measured within 2 m", (_, end) => {
    const steps = [{ to: [0, 120] }, { to: end }];
    const track = buildTrack({ steps, markerPlans: [{ kind: "corner", at: [0, 120] }] });
    const [corner] = analyzeRoute(track, [{ to: [0, 140] }, ...steps]).corners;
    expect(Math.abs(corner.overshootM - 20)).toBeLessThanOrEqual(2);
  });

  test("an overshoot of 20 m and back adds 40 s to taking the new leg", () => {
    const [corner] = analyzeRoute(TRACK, [{ to: [0, 140] }, ...DEFAULT_STEPS]).corners;
    expect(Math.abs(corner.timeToNewLegS - 50)).toBeLessThanOrEqual(2);
  });

  test("a lost corner has an overshoot but no time", () => {
    expect(analyzeRoute(TRACK, [{ to: [0, 170] }]).corners).toMatchObject([
      { overshootM: expect.closeTo(50, 0), timeToNewLegS: null },
    ]);
  });

  test("a walk that position error shifts 12 m on both axes still takes the corner", () => {
    const fixes = createRoute([{ to: [12, 108] }, { to: [80, 108] }], { from: [12, 0] });
    expect(analyzeFixes(TRACK, fixes).corners[0].timeToNewLegS).not.toBeNull();
  });

  test("a corner that the walk never came to has no figures", () => {
    expect(analyzeRoute(TRACK, [{ to: [0, 60] }]).corners).toMatchObject([
      { t: null, overshootM: null, timeToNewLegS: null },
    ]);
  });
});
