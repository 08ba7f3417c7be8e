import { getRouteTime, recordRoute } from "../../../dev/fixtures/analyzeRoute";
import { findGaps } from "./gaps";

test("a signal loss while moving is a gap", () => {
  const path = recordRoute([{ to: [0, 40] }, { to: [0, 100], isGap: true }, { to: [0, 120] }]);
  expect(findGaps(path)).toMatchObject([
    { start: getRouteTime(40), durationS: 60, distanceM: expect.closeTo(60, 0) },
  ]);
});

test("exactly 10 s without a fix is not a gap", () => {
  const path = recordRoute([{ to: [0, 40] }, { to: [0, 60], speedMps: 2, isGap: true }]);
  expect(findGaps(path)).toEqual([]);
});

test("a minute without a fix while standing is not a gap", () => {
  const path = recordRoute([{ to: [0, 40] }, { to: [0, 43], speedMps: 0.05, isGap: true }]);
  expect(findGaps(path)).toEqual([]);
});
