import type { Coordinate, EpochMs, Point } from "@/lib/domain/geometry";

import { isGap } from "./gaps";
import { createOdometer } from "./odometer";
import { createProjection, type PlanarPoint, type Projection } from "./projection";

/** A path point in both coordinate systems. */
export interface Vertex extends Coordinate, PlanarPoint {
  t: EpochMs;
  /** The odometer's value at this point. */
  distanceM: number;
  isAfterGap: boolean;
}

export function createPathProjection(path: readonly Point[]): Projection {
  return createProjection(path[0] ?? { lat: 0, lon: 0 });
}

export function measureVertices(path: readonly Point[], projection: Projection): Vertex[] {
  const advanceOdometer = createOdometer();
  return path.map((point, index) => {
    const { x, y } = projection.project(point);
    return {
      lat: point.lat,
      lon: point.lon,
      x,
      y,
      t: point.t,
      distanceM: advanceOdometer(point),
      isAfterGap: index > 0 && isGap(path[index - 1], point),
    };
  });
}

/** A filter predicate that drops stationary drift and keeps both ends of each gap. */
export function isMovingVertex(vertex: Vertex, index: number, all: readonly Vertex[]): boolean {
  return (
    index === 0 ||
    vertex.distanceM > all[index - 1].distanceM ||
    vertex.isAfterGap ||
    (index + 1 < all.length && all[index + 1].isAfterGap)
  );
}
