import { range, tickStep } from "d3-array";

import type { Size } from "@/hooks/useLayoutSize";
import type { Units } from "@/lib/domain/records";
import { fromShortDistance, toShortDistance } from "@/lib/format/units";

import { toScreenPoint, type Viewport } from "./viewport";

const TARGET_SQUARE_POINTS = 64;

/** The side of a grid square: 1, 2 or 5 times a power of ten in the user's short unit. */
export function getGridStepM(pointsPerM: number, units: Units): number {
  const targetDistance = toShortDistance(TARGET_SQUARE_POINTS / pointsPerM, units);
  return fromShortDistance(tickStep(0, targetDistance, 1), units);
}

export interface GridLines {
  xs: number[];
  ys: number[];
}

/** The screen positions of the lines `stepM` apart that cross the view. */
export function getGridLines(viewport: Viewport, size: Size, stepM: number): GridLines {
  const { topLeft, pointsPerM } = viewport;
  const first = toScreenPoint(
    { x: Math.ceil(topLeft.x / stepM) * stepM, y: Math.floor(topLeft.y / stepM) * stepM },
    viewport,
  );
  return {
    xs: range(first.x, size.width, stepM * pointsPerM),
    ys: range(first.y, size.height, stepM * pointsPerM),
  };
}
