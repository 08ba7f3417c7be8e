import { analyzeRoute, getRouteTime } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack } from "../../../dev/fixtures/records";
import { toCoordinate } from "../../../dev/fixtures/routes";
import { getSampleAtTime, getTimeAtTrailDistance } from "./cursor";
import { getDistanceM } from "./projection";

const { samples } = analyzeRoute(buildTrack(), [
  { to: [0, 40] },
  { to: [0, 80], isGap: true },
  { to: [0, 150] },
]);

test("a time between two samples is interpolated", () => {
  const sample = getSampleAtTime(samples, getRouteTime(21));
  expect(sample.trailDistanceM).toBeCloseTo(21, 0);
  expect(getDistanceM(sample, toCoordinate([0, 21]))).toBeLessThan(0.2);
});

test("a time outside the walk is clamped to its ends", () => {
  const times = [-50, 500].map((elapsedS) => getSampleAtTime(samples, getRouteTime(elapsedS)).t);
  expect(times).toEqual([getRouteTime(0), getRouteTime(150)]);
});

test("no position is invented within a gap", () => {
  expect(getSampleAtTime(samples, getRouteTime(60))).toMatchObject({
    trailDistanceM: expect.closeTo(40, 0),
    isAfterGap: true,
  });
});

test("a trail distance maps to the time at which the walk was there", () => {
  expect(getTimeAtTrailDistance(samples, 100)).toBe(getRouteTime(100));
});

test("at an overshot corner the trail distance maps to the furthest point", () => {
  expect(getTimeAtTrailDistance(samples, 120)).toBe(getRouteTime(150));
});

test("an empty walk has no cursor", () => {
  expect([getSampleAtTime([], 0), getTimeAtTrailDistance([], 0)]).toEqual([null, null]);
});
