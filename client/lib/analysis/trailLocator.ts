import type { PlanarPoint } from "./projection";
import {
  isRightOfTrail,
  projectOntoSegment,
  type SegmentIndex,
  type SegmentProjection,
} from "./trailSegments";

// Where the trail passes a spot twice, these penalties are added to each candidate's deviation.
const PENALTY_PER_SKIPPED_METRE = 0.1;
const MAX_SKIP_PENALTY_M = 15;
const OPPOSITE_HEADING_PENALTY_M = 8;

/** Further from the trail than this, the nearest point is taken without penalties. */
const MAX_CONTINUITY_DEVIATION_M = 50;

/** Keeps the segment that defines a search radius inside it despite rounding. */
const RADIUS_TOLERANCE_M = 1e-6;

interface TrailLocation {
  trailDistanceM: number;
  /** The shortest distance to any part of the trail, positive on the right of the chosen part. */
  driftM: number;
  isBesideTrailGap: boolean;
}

/** Takes points in walking order, each with the unit vector of its movement. */
type TrailLocator = (point: PlanarPoint, heading: PlanarPoint) => TrailLocation;

function getPenaltyM(
  candidate: SegmentProjection,
  previousM: number,
  heading: PlanarPoint,
): number {
  const { direction } = candidate.segment;
  const skipPenaltyM = Math.abs(candidate.trailDistanceM - previousM) * PENALTY_PER_SKIPPED_METRE;
  const opposition = -(direction.x * heading.x + direction.y * heading.y);
  return (
    (skipPenaltyM < MAX_SKIP_PENALTY_M ? skipPenaltyM : MAX_SKIP_PENALTY_M) +
    (opposition > 0 ? opposition * OPPOSITE_HEADING_PENALTY_M : 0)
  );
}

/** Projects points onto the trail, preferring the part that continues from the previous point. */
export function createTrailLocator({ segments, findWithin }: SegmentIndex): TrailLocator {
  let previous = projectOntoSegment(segments[0].from, segments[0]);

  /** Follows the trail from the previous segment for as long as it approaches `point`. */
  function findContinuation(point: PlanarPoint): SegmentProjection {
    let best = projectOntoSegment(point, previous.segment);
    const step = best.fraction === 0 ? -1 : 1;
    for (let index = best.segment.index + step; segments[index]; index += step) {
      const next = projectOntoSegment(point, segments[index]);
      if (next.deviationM >= best.deviationM) break;
      best = next;
    }
    return best;
  }

  return (point, heading) => {
    const continuation = findContinuation(point);
    const hasPenalties = continuation.deviationM <= MAX_CONTINUITY_DEVIATION_M;
    const previousM = previous.trailDistanceM;
    let nearest = continuation;
    let best = continuation;
    let bestCostM = best.deviationM + (hasPenalties ? getPenaltyM(best, previousM, heading) : 0);

    // No segment further away than the continuation's cost can be nearer or cheaper.
    for (const index of findWithin(point, bestCostM + RADIUS_TOLERANCE_M)) {
      const candidate = projectOntoSegment(point, segments[index]);
      if (candidate.deviationM >= bestCostM) continue;
      if (candidate.deviationM < nearest.deviationM) nearest = candidate;
      const costM =
        candidate.deviationM + (hasPenalties ? getPenaltyM(candidate, previousM, heading) : 0);
      if (costM < bestCostM) {
        best = candidate;
        bestCostM = costM;
      }
    }

    previous = best;
    return {
      trailDistanceM: best.trailDistanceM,
      driftM: isRightOfTrail(point, best, segments) ? nearest.deviationM : -nearest.deviationM,
      isBesideTrailGap: nearest.segment.to.isAfterGap,
    };
  };
}
