import Flatbush from "flatbush";

import { type BoxSearch, createBoxSearch } from "./boxSearch";
import { getPlanarDistanceM, interpolateNumber, type PlanarPoint } from "./projection";
import type { Trail } from "./trail";
import type { Vertex } from "./vertices";

const INDEX_NODE_SIZE = 8;

/** Up to this radius a box search is cheaper than a radius search; beyond, the box holds too much. */
const MAX_BOX_SEARCH_RADIUS_M = 50;

interface TrailSegment {
  index: number;
  from: Vertex;
  to: Vertex;
  lengthM: number;
  /** A unit vector, or zero for a segment without length. */
  direction: PlanarPoint;
}

/** The point of a segment that is nearest to a given point. */
export interface SegmentProjection {
  segment: TrailSegment;
  /** From 0 at the segment's start to 1 at its end. */
  fraction: number;
  deviationM: number;
  trailDistanceM: number;
}

export interface SegmentIndex {
  segments: TrailSegment[];
  findWithin: BoxSearch;
}

/** Returns the unit vector from `from` to `to`, or zero when they coincide. */
export function getDirection(from: PlanarPoint, to: PlanarPoint): PlanarPoint {
  const lengthM = getPlanarDistanceM(from, to) || 1;
  return { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM };
}

export function indexSegments({ vertices }: Trail): SegmentIndex {
  const boxes = new Flatbush(vertices.length - 1, INDEX_NODE_SIZE);
  const segments = vertices.slice(1).map((to, index): TrailSegment => {
    const from = vertices[index];
    boxes.add(
      Math.min(from.x, to.x),
      Math.min(from.y, to.y),
      Math.max(from.x, to.x),
      Math.max(from.y, to.y),
    );
    const lengthM = getPlanarDistanceM(from, to);
    return { index, from, to, lengthM, direction: getDirection(from, to) };
  });
  boxes.finish();
  const searchBoxes = createBoxSearch(boxes);
  return {
    segments,
    findWithin: (point, radiusM) =>
      radiusM <= MAX_BOX_SEARCH_RADIUS_M
        ? searchBoxes(point, radiusM)
        : boxes.neighbors(point.x, point.y, Infinity, radiusM),
  };
}

export function projectOntoSegment(point: PlanarPoint, segment: TrailSegment): SegmentProjection {
  const { from, to, lengthM, direction } = segment;
  const offsetX = point.x - from.x;
  const offsetY = point.y - from.y;
  const alongM = offsetX * direction.x + offsetY * direction.y;
  const fraction = alongM <= 0 ? 0 : alongM >= lengthM ? 1 : alongM / lengthM;
  const residualX = offsetX - direction.x * lengthM * fraction;
  const residualY = offsetY - direction.y * lengthM * fraction;
  return {
    segment,
    fraction,
    deviationM: Math.sqrt(residualX * residualX + residualY * residualY),
    trailDistanceM: interpolateNumber(from.distanceM, to.distanceM, fraction),
  };
}

/** Whether `point` is right of the trail at `projection`; at a vertex, of both segments' mean. */
export function isRightOfTrail(
  point: PlanarPoint,
  { segment, fraction }: SegmentProjection,
  segments: readonly TrailSegment[],
): boolean {
  const neighbourOffset = fraction === 0 ? -1 : fraction === 1 ? 1 : 0;
  const neighbour = segments[segment.index + neighbourOffset] ?? segment;
  const origin = fraction === 1 ? segment.to : segment.from;
  const directionX = segment.direction.x + neighbour.direction.x;
  const directionY = segment.direction.y + neighbour.direction.y;
  return (point.x - origin.x) * directionY - (point.y - origin.y) * directionX >= 0;
}
