import { toCoordinate } from "../../../dev/fixtures/routes";
import { getGuidance } from "./guidance";

const POSITION = { ...toCoordinate([0, 0]), t: 0, accM: 4 };

test("points right for a start to the east when the phone faces north", () => {
  expect(getGuidance(POSITION, toCoordinate([100, 0]), 0).arrowDeg).toBeCloseTo(90, 0);
});

test("points left for a start to the east when the phone faces south", () => {
  expect(getGuidance(POSITION, toCoordinate([100, 0]), 180).arrowDeg).toBeCloseTo(-90, 0);
});

test("arrives within the fix's accuracy", () => {
  expect(getGuidance({ ...POSITION, accM: 12 }, toCoordinate([10, 0]), 0).hasArrived).toBe(true);
});

test("does not arrive from afar on an inaccurate fix", () => {
  expect(getGuidance({ ...POSITION, accM: 200 }, toCoordinate([100, 0]), 0).hasArrived).toBe(false);
});
