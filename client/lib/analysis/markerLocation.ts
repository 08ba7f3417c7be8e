import { bisector, least } from "d3-array";

import type { Marker } from "@/lib/domain/records";

import { getPlanarDistanceM, type PlanarPoint } from "./projection";
import type { Trail } from "./trail";
import { projectOntoSegment, type SegmentIndex } from "./trailSegments";
import type { Vertex } from "./vertices";

/** Within this distance of the layer's position at `marker.t`, that time selects the trail part. */
const MAX_TIME_MATCH_DISTANCE_M = 20;

/** How far along the trail the projection may be from the position at `marker.t`. */
const MAX_TIME_MATCH_SHIFT_M = 2 * MAX_TIME_MATCH_DISTANCE_M;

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
  const layerDistanceM = getPlanarDistanceM(point, layerPosition);
  const projections = findWithin(point, layerDistanceM).map((index) =>
    projectOntoSegment(point, segments[index]),
  );
  const getCostM = ({ deviationM, trailDistanceM }: (typeof projections)[number]): number => {
    const shiftM = Math.abs(trailDistanceM - layerPosition.distanceM);
    const isOtherPart = shiftM > MAX_TIME_MATCH_SHIFT_M;
    return layerDistanceM <= MAX_TIME_MATCH_DISTANCE_M && isOtherPart ? Infinity : deviationM;
  };
  return least(projections, getCostM)?.trailDistanceM ?? layerPosition.distanceM;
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
