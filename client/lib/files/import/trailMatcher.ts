import { least } from "d3-array";

import { interpolateNumber } from "@/lib/analysis/projection";
import { buildTrail } from "@/lib/analysis/trail";
import { indexSegments, projectOntoSegment } from "@/lib/analysis/trailSegments";
import type { Coordinate, EpochMs, Point } from "@/lib/domain/geometry";

/** Anything further from a trail than this is taken to have nothing to do with it. */
export const MAX_TRAIL_MATCH_DISTANCE_M = 50;

export interface TrailMatch {
  /** When the layer was at the nearest spot of the trail. */
  t: EpochMs;
  trailDistanceM: number;
}

/** Returns a function that finds the nearest spot of `path`, or null if none is near. */
export function createTrailMatcher(path: Point[]): (coordinate: Coordinate) => TrailMatch | null {
  const trail = buildTrail(path);
  const { segments, findWithin } = indexSegments(trail);
  return (coordinate) => {
    const point = trail.projection.project(coordinate);
    const candidates = findWithin(point, MAX_TRAIL_MATCH_DISTANCE_M).map((index) =>
      projectOntoSegment(point, segments[index]),
    );
    const nearest = least(candidates, (candidate) => candidate.deviationM);
    if (!nearest || nearest.deviationM > MAX_TRAIL_MATCH_DISTANCE_M) return null;
    const { segment, fraction, trailDistanceM } = nearest;
    const t = Math.round(interpolateNumber(segment.from.t, segment.to.t, fraction));
    return { t, trailDistanceM };
  };
}
