import { RADIANS_PER_DEGREE, type PlanarPoint, wrapDegrees } from "./projection";
import { simplifyLine } from "./simplification";
import { getTrailPoint, type Trail } from "./trail";
import type { WalkContext } from "./walkContext";

const MIN_LEG_LENGTH_M = 15;

/** A turn is detected where the trail leaves a straight line by this much, at this angle or more. */
const TURN_TOLERANCE_M = 8;
const MIN_TURN_DEG = 40;

/** The directions before and after a turn are measured over this length. */
const TURN_SPAN_M = 30;

export interface LegBoundary {
  trailDistanceM: number;
  markerId: string | null;
}

export function getPlanarBearingDeg(from: PlanarPoint, to: PlanarPoint): number {
  return (Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE + 360) % 360;
}

export interface Turn {
  before: PlanarPoint;
  apex: PlanarPoint;
  /** Positive to the right. */
  turnDeg: number;
}

/** Measures the turn at `apexM`, without looking beyond `minM` and `maxM`. */
export function measureTurn(trail: Trail, minM: number, apexM: number, maxM: number): Turn {
  const before = getTrailPoint(trail, Math.max(apexM - TURN_SPAN_M, minM));
  const apex = getTrailPoint(trail, apexM);
  const after = getTrailPoint(trail, Math.min(apexM + TURN_SPAN_M, maxM));
  const turnDeg = wrapDegrees(getPlanarBearingDeg(apex, after) - getPlanarBearingDeg(before, apex));
  return { before, apex, turnDeg };
}

function detectTurns(trail: Trail): LegBoundary[] {
  return simplifyLine(trail.vertices, TURN_TOLERANCE_M)
    .filter(
      ({ distanceM }) =>
        Math.abs(measureTurn(trail, 0, distanceM, trail.lengthM).turnDeg) >= MIN_TURN_DEG,
    )
    .map((vertex) => ({ trailDistanceM: vertex.distanceM, markerId: null }));
}

/** Returns the trail's corner markers in trail order, or its detected turns when it has none. */
export function findLegBoundaries({ trail, markers }: WalkContext): LegBoundary[] {
  const markedCorners = markers
    .filter(({ marker }) => marker.kind === "corner")
    .map(({ marker, trailDistanceM }) => ({ trailDistanceM, markerId: marker.id }))
    .sort((left, right) => left.trailDistanceM - right.trailDistanceM);

  const boundaries: LegBoundary[] = [];
  for (const candidate of markedCorners.length > 0 ? markedCorners : detectTurns(trail)) {
    const lengthBeforeM = candidate.trailDistanceM - (boundaries.at(-1)?.trailDistanceM ?? 0);
    const lengthAfterM = trail.lengthM - candidate.trailDistanceM;
    if (Math.min(lengthBeforeM, lengthAfterM) >= MIN_LEG_LENGTH_M) boundaries.push(candidate);
  }
  return boundaries;
}
