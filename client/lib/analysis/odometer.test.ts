import { getRouteTime, recordRoute } from "../../../dev/fixtures/analyzeRoute";
import { createRoute } from "../../../dev/fixtures/routes";
import { getPathLengthM } from "./odometer";
import { buildPath } from "./path";

test("an empty path has no length", () => {
  expect(getPathLengthM([])).toBe(0);
});

test("the final short step counts", () => {
  expect(getPathLengthM(recordRoute([{ to: [0, 103] }]))).toBeCloseTo(103, 0);
});

test("standing for five minutes while the position wanders adds nothing", () => {
  expect(getPathLengthM(recordRoute([{ pauseS: 300 }], { noiseM: 3 }))).toBe(0);
});

test("slow wander adds nothing when the receiver reports no speed", () => {
  const wanderSteps = [5, -5, 5, -5].map((eastM) => ({ to: [eastM, 0], speedMps: 0.1 }));
  const fixes = createRoute(wanderSteps).map((fix) => ({ ...fix, speedMps: 0 }));
  expect(getPathLengthM(buildPath(fixes, getRouteTime(0)))).toBe(0);
});

test("fast wander within the accuracy adds nothing when the receiver reports no speed", () => {
  const wanderSteps = [4, -4, 4, -4].map((eastM) => ({ to: [eastM, 0], speedMps: 0.5 }));
  const fixes = createRoute(wanderSteps, { accM: 9 }).map((fix) => ({ ...fix, speedMps: 0 }));
  expect(getPathLengthM(buildPath(fixes, getRouteTime(0)))).toBe(0);
});

test("movement below the stationary speed counts once it exceeds any drift", () => {
  const lengthM = getPathLengthM(recordRoute([{ to: [0, 110] }], { speedMps: 0.2 }));
  expect(lengthM).toBeGreaterThan(100);
});

test("position noise inflates 1,000 m by under 3%", () => {
  const lengthM = getPathLengthM(recordRoute([{ to: [0, 1000] }], { noiseM: 2, accM: 9 }));
  expect(Math.abs(lengthM - 1000)).toBeLessThan(30);
});
