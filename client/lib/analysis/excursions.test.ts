import { analyzeFixes, analyzeRoute, getRouteTime } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";

const TRACK = buildTrack({ steps: [{ to: [0, 200] }] });

function createDetour(eastM) {
  return [{ to: [0, 60] }, { to: [eastM, 60] }, { to: [eastM, 120] }, { to: [0, 120] }];
}

test("a detour 30 m to the left is described by its geometry", () => {
  expect(analyzeRoute(TRACK, createDetour(-30)).excursions).toMatchObject([
    {
      side: "left",
      trailDistanceM: expect.closeTo(60, 0),
      maxDevM: expect.closeTo(30, 0),
      lengthM: expect.closeTo(15 + 60 + 15, 0),
      start: getRouteTime(76),
      durationS: 88,
      hasReturned: true,
      isBesideTrailGap: false,
    },
  ]);
});

test("east of a northward trail is its right side", () => {
  expect(analyzeRoute(TRACK, createDetour(30)).excursions[0].side).toBe("right");
});

test("an exit without a return counts", () => {
  const { excursions } = analyzeRoute(TRACK, [{ to: [0, 60] }, { to: [50, 60] }]);
  expect(excursions).toMatchObject([{ hasReturned: false }]);
});

test.each([
  [17, 0],
  [18, 1],
])("going %d m out and straight back is %d excursions", (eastM, expectedCount) => {
  const steps = [{ to: [0, 60 + (eastM % 2)] }, { to: [eastM, 60] }, { to: [0, 60] }];
  expect(analyzeRoute(TRACK, steps).excursions).toHaveLength(expectedCount);
});

test("position drift out of the corridor while standing is no excursion", () => {
  const drift = [
    { to: [22, 60], speedMps: 0.1 },
    { to: [12, 60], speedMps: 0.1 },
  ];
  const fixes = createRoute([{ to: [12, 60] }, ...drift, { to: [0, 100] }]);
  expect(analyzeFixes(TRACK, fixes).excursions).toEqual([]);
});

test("a gap's length does not count as walked outside", () => {
  const steps = [{ to: [14, 40] }, { to: [17, 140], isGap: true }, { to: [0, 140] }];
  expect(analyzeRoute(TRACK, steps).excursions).toEqual([]);
});

test("an excursion beside a gap in the trail is marked", () => {
  const steps = [{ to: [0, 40] }, { to: [0, 140], isGap: true }, { to: [0, 200] }];
  const { excursions } = analyzeRoute(buildTrack({ steps }), createDetour(30));
  expect(excursions).toMatchObject([{ isBesideTrailGap: true }]);
});
