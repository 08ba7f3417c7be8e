import { extent } from "d3-array";

import type { Size } from "@/hooks/useLayoutSize";
import type { PlanarPoint, Projection } from "@/lib/analysis/projection";
import { clamp } from "@/lib/numbers";

import type { MapCamera, MapInsets } from "./types";

/** A position in the view, in points from its top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Maps projected metres to the view, north up. */
export interface Viewport {
  /** The projected position of the view's top left corner. */
  topLeft: PlanarPoint;
  pointsPerM: number;
}

interface EdgePadding extends MapInsets {
  left: number;
  right: number;
}

/** Leaves room for the pins that stand on a fitted line, and for the controls beside it. */
export const FIT_PADDING: EdgePadding = { top: 40, right: 44, bottom: 40, left: 36 };

/** The scale that a `follow` camera and a single coordinate get. */
export const DEFAULT_POINTS_PER_M = 2;
const MAX_FIT_POINTS_PER_M = 4;
const MIN_POINTS_PER_M = 0.002;
const MAX_POINTS_PER_M = 24;

export function toScreenPoint(point: PlanarPoint, { topLeft, pointsPerM }: Viewport): ScreenPoint {
  return { x: (point.x - topLeft.x) * pointsPerM, y: (topLeft.y - point.y) * pointsPerM };
}

function createViewport(point: PlanarPoint, target: ScreenPoint, pointsPerM: number): Viewport {
  return {
    topLeft: { x: point.x - target.x / pointsPerM, y: point.y + target.y / pointsPerM },
    pointsPerM,
  };
}

/** Centres `points` in the area inside `padding`, as large as they fit. */
export function fitViewport(
  points: readonly PlanarPoint[],
  size: Size,
  padding: EdgePadding,
): Viewport {
  const [minX = 0, maxX = 0] = extent(points, (point) => point.x);
  const [minY = 0, maxY = 0] = extent(points, (point) => point.y);
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const fittedScale = Math.min(width / (maxX - minX), height / (maxY - minY));
  return createViewport(
    { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    { x: padding.left + width / 2, y: padding.top + height / 2 },
    fittedScale === Infinity ? DEFAULT_POINTS_PER_M : Math.min(fittedScale, MAX_FIT_POINTS_PER_M),
  );
}

export function getCameraViewport(
  camera: MapCamera,
  projection: Projection,
  size: Size,
  insets: MapInsets,
  pinScale: number,
): Viewport {
  if (camera.mode === "follow") {
    const points = camera.center ? [projection.project(camera.center)] : [];
    return fitViewport(points, size, { ...insets, left: 0, right: 0 });
  }
  return fitViewport(camera.coordinates.map(projection.project), size, {
    ...FIT_PADDING,
    top: FIT_PADDING.top * pinScale + insets.top,
    bottom: FIT_PADDING.bottom * pinScale + insets.bottom,
  });
}

/** Moves the picture by `offset` points. */
export function panViewport({ topLeft, pointsPerM }: Viewport, offset: ScreenPoint): Viewport {
  return createViewport(topLeft, offset, pointsPerM);
}

/** Scales the picture by `factor`, keeping the ground under `focus` in position. */
export function zoomViewport(
  { topLeft, pointsPerM }: Viewport,
  focus: ScreenPoint,
  factor: number,
): Viewport {
  return createViewport(
    { x: topLeft.x + focus.x / pointsPerM, y: topLeft.y - focus.y / pointsPerM },
    focus,
    clamp(pointsPerM * factor, MIN_POINTS_PER_M, MAX_POINTS_PER_M),
  );
}
