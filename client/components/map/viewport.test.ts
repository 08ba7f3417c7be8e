import * as fc from "fast-check";

import { getGridLines, getGridStepM } from "./grid";
import { fitViewport, panViewport, toScreenPoint, zoomViewport } from "./viewport";

const SIZE = { width: 360, height: 300 };
const PADDING = { top: 60, right: 20, bottom: 40, left: 20 };
const VIEWPORT = { topLeft: { x: 0, y: 0 }, pointsPerM: 2 };

const metres = fc.integer({ min: -20_000, max: 20_000 });
const planarPoint = fc.record({ x: metres, y: metres });

test("fitViewport keeps every point inside the padding", () => {
  fc.assert(
    fc.property(fc.array(planarPoint, { minLength: 1 }), (points) => {
      const viewport = fitViewport(points, SIZE, PADDING);
      for (const { x, y } of points.map((point) => toScreenPoint(point, viewport))) {
        expect(Math.abs(x - 180)).toBeLessThan(160.001);
        expect(Math.abs(y - 160)).toBeLessThan(100.001);
      }
    }),
    { seed: 1 },
  );
});

test("fitViewport centres a single point inside the padding", () => {
  const point = { x: 500, y: -70 };
  expect(toScreenPoint(point, fitViewport([point], SIZE, PADDING))).toEqual({ x: 180, y: 160 });
});

test("north is up and east is right", () => {
  expect(toScreenPoint({ x: 10, y: 10 }, VIEWPORT)).toEqual({ x: 20, y: -20 });
});

test("panViewport moves the picture with the finger", () => {
  const viewport = panViewport(VIEWPORT, { x: 30, y: -10 });
  expect(toScreenPoint({ x: 0, y: 0 }, viewport)).toEqual({ x: 30, y: -10 });
});

test("zoomViewport keeps the ground under the focus in position", () => {
  const viewport = zoomViewport(VIEWPORT, { x: 100, y: 60 }, 2);
  expect(viewport.pointsPerM).toBe(4);
  expect(toScreenPoint({ x: 50, y: -30 }, viewport)).toEqual({ x: 100, y: 60 });
});

test.each([
  ["km", 50],
  ["mi", 50 * 0.9144],
] as const)("the grid step is a round number of the short unit for %s", (units, expectedM) => {
  expect(getGridStepM(1.3, units)).toBeCloseTo(expectedM);
});

test("grid lines are fixed to the ground", () => {
  const viewport = panViewport(VIEWPORT, { x: 30, y: 10 });
  expect(getGridLines(viewport, SIZE, 100)).toEqual({ xs: [30, 230], ys: [10, 210] });
});
