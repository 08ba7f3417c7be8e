import { bisector } from "d3-array";

import type { Point } from "@/lib/domain/geometry";

import { interpolateNumber, type PlanarPoint, type Projection } from "./projection";
import { createPathProjection, isMovingVertex, measureVertices, type Vertex } from "./vertices";

/** A track's path as a polyline in local metres. */
export interface Trail {
  projection: Projection;
  /** At least two. Segment `index` runs from vertex `index` to vertex `index + 1`. */
  vertices: Vertex[];
  lengthM: number;
}

const distanceBisector = bisector((vertex: Vertex) => vertex.distanceM);

export function buildTrail(path: readonly Point[]): Trail {
  if (path.length === 0) throw new RangeError("A trail's path must have at least one point");
  const projection = createPathProjection(path);
  const vertices = measureVertices(path, projection).filter(isMovingVertex);
  if (vertices.length === 1) vertices.push(vertices[0]);
  return { projection, vertices, lengthM: vertices[vertices.length - 1].distanceM };
}

/** Interpolates on the segment from `from` to `to`; `trailDistanceM` lies between theirs. */
export function interpolateSegment(from: Vertex, to: Vertex, trailDistanceM: number): PlanarPoint {
  const spanM = to.distanceM - from.distanceM;
  const fraction = spanM > 0 ? (trailDistanceM - from.distanceM) / spanM : 0;
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  };
}

/** `trailDistanceM` is between 0 and `trail.lengthM`. */
export function getTrailPoint({ vertices }: Trail, trailDistanceM: number): PlanarPoint {
  const endIndex = distanceBisector.left(vertices, trailDistanceM, 1, vertices.length - 1);
  return interpolateSegment(vertices[endIndex - 1], vertices[endIndex], trailDistanceM);
}
