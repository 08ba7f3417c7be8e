import * as fc from "fast-check";

import { getRouteTime } from "../../../dev/fixtures/analyzeRoute";
import { createRoute, toCoordinate } from "../../../dev/fixtures/routes";
import { getPathLengthM } from "./odometer";
import { buildPath, trimPath } from "./path";
import { getDistanceM } from "./projection";

const START = getRouteTime(0);
const FIXES = createRoute([{ to: [0, 100] }]);

function displaceFixes(fixes, firstIndex, count, eastM) {
  return fixes.map((fix, index) =>
    index >= firstIndex && index < firstIndex + count
      ? { ...fix, lon: toCoordinate([eastM, 0]).lon }
      : fix,
  );
}

function getMaxEastM(path) {
  return Math.max(...path.map((point) => getDistanceM(point, { ...point, lon: FIXES[0].lon })));
}

function getElapsedS(path) {
  return path.map((point) => (point.t - START) / 1000);
}

describe("thinning", () => {
  test("keeps a point every 2 s, and the last", () => {
    expect(getElapsedS(buildPath(FIXES.slice(0, 8), START))).toEqual([0, 2, 4, 6, 7]);
  });

  test("keeps a point every 3 m when that comes first", () => {
    const fixes = createRoute([{ to: [0, 16] }], { speedMps: 4 });
    expect(getElapsedS(buildPath(fixes, START))).toEqual([0, 1, 2, 3, 4]);
  });

  test.each([0, 1, 2])("keeps all of %d fixes", (count) => {
    expect(buildPath(FIXES.slice(0, count), START)).toHaveLength(count);
  });
});

describe("jumps", () => {
  test.each([
    ["the first fix", 0, 1],
    ["the first three fixes", 0, 3],
    ["the second fix", 1, 1],
    ["one fix midway", 50, 1],
    ["eight fixes midway", 50, 8],
    ["25 fixes midway", 50, 25],
    ["the last fix", 100, 1],
  ])("removes a spike in %s", (_, firstIndex, count) => {
    const path = buildPath(displaceFixes(FIXES, firstIndex, count, 90), START);
    expect(getMaxEastM(path)).toBeLessThan(0.1);
    expect(getPathLengthM(path)).toBeGreaterThan(96);
  });

  test("removes a displaced first fix after a signal loss", () => {
    const fixes = displaceFixes(FIXES, 70, 1, 90).filter((_, index) => index < 30 || index >= 70);
    expect(getMaxEastM(buildPath(fixes, START))).toBeLessThan(0.1);
  });

  test("removes a run of displaced fixes at the start", () => {
    expect(getMaxEastM(buildPath(displaceFixes(FIXES, 0, 8, 90), START))).toBeLessThan(0.1);
  });

  test("removes consecutive spikes in different directions", () => {
    const fixes = displaceFixes(displaceFixes(FIXES, 50, 1, 90), 51, 1, -25);
    expect(getMaxEastM(buildPath(fixes, START))).toBeLessThan(0.1);
  });

  test("removes a spike after a few missing fixes", () => {
    const fixes = displaceFixes(FIXES, 55, 1, 60).toSpliced(50, 5);
    expect(getMaxEastM(buildPath(fixes, START))).toBeLessThan(0.1);
  });

  test("removes a spike before a signal loss, when it lies near where the signal returns", () => {
    const spike = { ...FIXES[20], ...toCoordinate([25, 80]) };
    const fixes = FIXES.toSpliced(20, 60, spike);
    expect(getMaxEastM(buildPath(fixes, START))).toBeLessThan(0.1);
  });

  test("accepts a lasting position correction", () => {
    const path = buildPath(displaceFixes(FIXES, 50, 51, 90), START);
    expect(path).toHaveLength(51);
  });

  test("keeps every fix of a recording with one fix a minute", () => {
    const fixes = createRoute([{ to: [0, 600] }]).filter((_, index) => index % 60 === 0);
    expect(buildPath(fixes, START)).toHaveLength(11);
  });

  test("a single spike anywhere costs at most one fix", () => {
    const spike = [fc.integer({ min: 0, max: 100 }), fc.integer({ min: 20, max: 5000 })] as const;
    fc.assert(
      fc.property(...spike, (index, eastM) => {
        const expected = buildPath(FIXES.toSpliced(index, 1), START);
        expect(buildPath(displaceFixes(FIXES, index, 1, eastM), START)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});

test("late and repeated fixes give the same path", () => {
  const expected = buildPath(FIXES, START);
  const doubled = [...FIXES, ...FIXES];
  fc.assert(
    fc.property(fc.shuffledSubarray(doubled, { minLength: doubled.length }), (fixes) => {
      expect(buildPath(fixes, START)).toEqual(expected);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test("trimming keeps both ends of the range", () => {
  const trim = { start: getRouteTime(10), end: getRouteTime(14) };
  expect(getElapsedS(trimPath(buildPath(FIXES, START), trim))).toEqual([10, 12, 14]);
});
