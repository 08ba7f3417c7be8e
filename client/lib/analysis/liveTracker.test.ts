import { analyzeFixes } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack } from "../../../dev/fixtures/records";
import { createRoute, toCoordinate } from "../../../dev/fixtures/routes";
import { createLiveTracker } from "./liveTracker";

const TRACK = buildTrack({ steps: [{ to: [0, 200] }] });

function trackFixes(fixes) {
  const tracker = createLiveTracker({ path: TRACK.path, corridorM: 15 });
  for (const fix of fixes) tracker.addFix(fix);
  return tracker.getFigures();
}

test("the live distance and held share agree with the result's", () => {
  const fixes = createRoute([{ to: [0, 100] }]);
  const { distanceM, heldPct } = analyzeFixes(TRACK, fixes).metrics;
  expect(trackFixes(fixes)).toMatchObject({
    distanceM: expect.closeTo(distanceM, 0),
    heldPct: expect.closeTo(heldPct, 0),
  });
});

test("the position is known from the first fix", () => {
  const [fix] = createRoute([]);
  expect(trackFixes([fix]).position).toBe(fix);
});

test("a spike changes no figure", () => {
  const fixes = createRoute([{ to: [0, 50] }]);
  const spike = { ...fixes[50], ...toCoordinate([0, 150]), t: fixes[50].t + 1000 };
  expect(trackFixes([...fixes, spike])).toEqual(trackFixes(fixes));
});

test("a late batch adds coverage but no distance", () => {
  const fixes = createRoute([{ to: [0, 200] }]);
  const figures = trackFixes([...fixes.slice(0, 40), ...fixes.slice(140), ...fixes.slice(40, 140)]);
  expect(figures).toMatchObject({ heldPct: 100, distanceM: expect.closeTo(200, 0) });
});

test("the speed is derived from positions when the receiver reports none", () => {
  const fixes = createRoute([{ to: [0, 30] }], { speedMps: 1.5 });
  expect(trackFixes(fixes.map((fix) => ({ ...fix, speedMps: -1 }))).speedMps).toBeCloseTo(1.5);
});

test("the speed is 0 while standing", () => {
  expect(trackFixes(createRoute([{ to: [0, 30] }, { pauseS: 5 }])).speedMps).toBe(0);
});
