import { getBearingDeg, getDistanceM, wrapDegrees } from "@/lib/analysis/projection";
import type { Coordinate, Fix } from "@/lib/domain/geometry";
import { clamp } from "@/lib/numbers";

/** Closer than this, GPS error turns the arrow at random. */
const MIN_ARRIVAL_RADIUS_M = 5;
const MAX_ARRIVAL_RADIUS_M = 15;

export interface Guidance {
  distanceM: number;
  /** Clockwise from north. */
  bearingDeg: number;
  /** Clockwise from the top of the phone; equal to the bearing when there is no compass. */
  arrowDeg: number;
  hasArrived: boolean;
}

export function getGuidance(
  position: Fix,
  target: Coordinate,
  headingDeg: number | null,
): Guidance {
  const distanceM = getDistanceM(position, target);
  const bearingDeg = getBearingDeg(position, target);
  const arrivalRadiusM = clamp(position.accM, MIN_ARRIVAL_RADIUS_M, MAX_ARRIVAL_RADIUS_M);
  return {
    distanceM,
    bearingDeg,
    arrowDeg: wrapDegrees(bearingDeg - (headingDeg ?? 0)),
    hasArrived: distanceM <= arrivalRadiusM,
  };
}
