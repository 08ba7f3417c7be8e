import * as fc from "fast-check";

import { createProjection, getBearingDeg, getDistanceM } from "./projection";

test("a degree of latitude at the equator is 110,574 m", () => {
  expect(getDistanceM({ lat: -0.5, lon: 0 }, { lat: 0.5, lon: 0 })).toBeCloseTo(110_574, -1);
});

test("a degree of longitude at 60° north is 55,800 m", () => {
  expect(getDistanceM({ lat: 60, lon: 10 }, { lat: 60, lon: 11 })).toBeCloseTo(55_800, -1);
});

test("a distance across the antimeridian takes the short way", () => {
  expect(getDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.3, 1);
});

test.each([
  [0, 100, 0],
  [100, 100, 45],
  [0, -100, 180],
  [-100, 0, 270],
])("the bearing to %d m east and %d m north is %d°", (x, y, expectedDeg) => {
  const origin = { lat: 70, lon: 20 };
  const target = createProjection(origin).unproject({ x, y });
  expect(getBearingDeg(origin, target)).toBeCloseTo(expectedDeg, 1);
});

test("project inverts unproject at any origin", () => {
  const origin = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const offsetM = fc.integer({ min: -10_000, max: 10_000 });
  fc.assert(
    fc.property(origin, offsetM, offsetM, (coordinate, x, y) => {
      const { project, unproject } = createProjection(coordinate);
      expect(project(unproject({ x, y }))).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    }),
    { seed: 1 },
  );
});
