import { RADIANS_PER_DEGREE, type PlanarPoint, wrapDegrees } from "./projection";
import { simplifyLine } from "./simplification";
import { getTrailPoint, type Trail } from "./trail";
import type { WalkContext } from "./walkContext";

const MIN_LEG_LENGTH_M = 15;

/** The candidates for a turn are the vertices of the trail simplified to this tolerance. */
const TURN_TOLERANCE_M = 2;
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

/** Position noise puts several candidates around one corner, of which the sharpest is kept. */
function detectTurns(trail: Trail): LegBoundary[] {
  const turns: { trailDistanceM: number; angleDeg: number }[] = [];
  for (const { distanceM } of simplifyLine(trail.vertices, TURN_TOLERANCE_M)) {
    if (Math.min(distanceM, trail.lengthM - distanceM) < MIN_LEG_LENGTH_M) continue;
    const angleDeg = Math.abs(measureTurn(trail, 0, distanceM, trail.lengthM).turnDeg);
    if (angleDeg < MIN_TURN_DEG) continue;
    const turn = { trailDistanceM: distanceM, angleDeg };
    const previous = turns.at(-1);
    if (!previous || distanceM - previous.trailDistanceM >= TURN_SPAN_M) turns.push(turn);
    else if (angleDeg > previous.angleDeg) turns[turns.length - 1] = turn;
  }
  return turns.map(({ trailDistanceM }) => ({ trailDistanceM, markerId: null }));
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
