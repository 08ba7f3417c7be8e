import { analyzeRoute } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { describeCorner, describeExcursion } from "./descriptions";

// 120 m north to a marked corner, then 80 m east.
const TRACK = buildTrack();

test("a corner that was passed during a gap is not described as missed", () => {
  const steps = [{ to: [0, 80] }, { to: [40, 120], isGap: true }, { to: [80, 120] }];
  expect(describeCorner(analyzeRoute(TRACK, steps).corners[0], "km")).toBe("No GPS at this corner");
});

test.each([
  [6, /^No clear overshoot/],
  [20, /^Overshot 20/],
])("an overshoot of %d m is described as %s", (overshootM, expected) => {
  const [corner] = analyzeRoute(TRACK, [{ to: [0, 120 + overshootM] }, ...DEFAULT_STEPS]).corners;
  expect(describeCorner(corner, "km")).toMatch(expected);
});

test.each([
  [18, /came back · may be GPS error$/],
  [30, /came back$/],
])("an excursion to %d m is described as %s", (deviationM, expected) => {
  const steps = [{ to: [-deviationM, 30] }, { to: [-deviationM, 60] }, { to: [0, 90] }];
  expect(describeExcursion(analyzeRoute(TRACK, steps).excursions[0], "km")).toMatch(expected);
});
