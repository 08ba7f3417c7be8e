import { bisector, least } from "d3-array";

import type { Marker } from "@/lib/domain/records";

import { getPlanarDistanceM, type PlanarPoint } from "./projection";
import type { Trail } from "./trail";
import { projectOntoSegment, type SegmentIndex, type SegmentProjection } from "./trailSegments";
import type { Vertex } from "./vertices";

/** Every part of the trail within this radius of a marker may be the one it was placed on. */
const NEARBY_RADIUS_M = 20;

/** Of those, a part within this trail distance of the position at `marker.t` is preferred. */
const MAX_TIME_MATCH_SHIFT_M = 2 * NEARBY_RADIUS_M;

export interface LocatedMarker extends PlanarPoint {
  marker: Marker;
  trailDistanceM: number;
}

const timeBisector = bisector((vertex: Vertex) => vertex.t);

function getMarkerTrailDistanceM(
  point: PlanarPoint,
  layerPosition: Vertex,
  { segments, findWithin }: SegmentIndex,
): number {
  const projectWithin = (radiusM: number): SegmentProjection[] =>
    findWithin(point, radiusM)
      .map((index) => projectOntoSegment(point, segments[index]))
      .filter((projection) => projection.deviationM <= radiusM);
  const isOnLayersPart = ({ trailDistanceM }: SegmentProjection): boolean =>
    Math.abs(trailDistanceM - layerPosition.distanceM) <= MAX_TIME_MATCH_SHIFT_M;

  // An imported marker can lack a meaningful time, or lie far from the trail.
  const nearby = projectWithin(NEARBY_RADIUS_M);
  const isTimed = getPlanarDistanceM(point, layerPosition) <= NEARBY_RADIUS_M;
  const matching = isTimed ? nearby.filter(isOnLayersPart) : [];
  const candidates =
    [matching, nearby].find((projections) => projections.length > 0) ??
    projectWithin(getPlanarDistanceM(point, layerPosition));
  const nearest = least(candidates, (projection) => projection.deviationM);
  return nearest?.trailDistanceM ?? layerPosition.distanceM;
}

/** Returns `markers` in `seq` order, with their positions along the trail. */
export function locateMarkers(
  markers: readonly Marker[],
  { projection, vertices }: Trail,
  segmentIndex: SegmentIndex,
): LocatedMarker[] {
  return [...markers]
    .sort((left, right) => left.seq - right.seq)
    .map((marker) => {
      const point = projection.project(marker);
      const layerPosition = vertices[timeBisector.right(vertices, marker.t, 1) - 1];
      const trailDistanceM = getMarkerTrailDistanceM(point, layerPosition, segmentIndex);
      return { marker, x: point.x, y: point.y, trailDistanceM };
    });
}
