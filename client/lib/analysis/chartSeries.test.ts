import { analyzeFixes, analyzeRoute } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack } from "../../../dev/fixtures/records";
import { createRoute, createStray } from "../../../dev/fixtures/routes";

const TRACK = buildTrack({ steps: [{ to: [0, 200] }] });

describe("a walk of 5 km", () => {
  const steps = [
    ...createStray([0, 2000], [40, 2003], [0, 2006]),
    { pauseS: 6 },
    { to: [0, 5000] },
  ];
  const fixes = createRoute(steps, { noiseM: 2, getAltitude: ([, northM]) => northM / 50 });
  const { charts, metrics } = analyzeFixes(buildTrack({ steps: [{ to: [0, 5000] }] }), fixes);
  const getValues = (series) => series.flat().map((point) => point.value);

  test.each(Object.keys(charts))("has at most 400 points of %s", (name) => {
    expect(charts[name].flat().length).toBeLessThanOrEqual(400);
  });

  test("keeps the largest deviation", () => {
    expect(Math.max(...getValues(charts.driftM))).toBeCloseTo(metrics.maxDevM, 0);
  });

  test("keeps a short pause", () => {
    expect(Math.min(...getValues(charts.speedMps))).toBeLessThan(0.3);
  });
});

test("a walk that turns back still plots in ascending trail distance", () => {
  const { charts } = analyzeRoute(TRACK, [{ to: [0, 150] }, { to: [5, 50] }, { to: [0, 200] }]);
  const distancesM = charts.driftM.flat().map((point) => point.trailDistanceM);
  expect(distancesM).toEqual(distancesM.toSorted((left, right) => left - right));
});

test("a gap interrupts the line", () => {
  const steps = [{ to: [0, 60] }, { to: [0, 120], isGap: true }, { to: [0, 200] }];
  expect(analyzeRoute(TRACK, steps).charts.speedMps).toHaveLength(2);
});

test("a walk without altitudes has no elevation series", () => {
  expect(analyzeRoute(TRACK, [{ to: [0, 200] }]).charts.elevationM).toEqual([]);
});

test("a missing altitude is left out, not plotted as zero", () => {
  const fixes = createRoute([{ to: [0, 200] }]).map((fix, index) =>
    index % 6 === 0 ? { ...fix, alt: 300 } : fix,
  );
  const [run, ...otherRuns] = analyzeFixes(TRACK, fixes).charts.elevationM;
  expect(new Set(run.map((point) => point.value))).toEqual(new Set([300]));
  expect(otherRuns).toEqual([]);
});
