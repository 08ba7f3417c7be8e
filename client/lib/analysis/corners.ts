import { min, pairs } from "d3-array";

import { type LegBoundary, measureTurn, type Turn } from "./legBoundaries";
import { getIntervalS } from "./motion";
import { getDirection } from "./trailSegments";
import type { Corner } from "./types";
import type { LocatedSample, WalkContext } from "./walkContext";

/** A walk approaches a corner within this radius, or within the corridor if that is wider. */
const MIN_APPROACH_RADIUS_M = 20;

/** The walk has taken the new leg once it is this far along it. */
const NEW_LEG_DISTANCE_M = 10;

/** Position noise that must not decide whether a sample is level with the corner or a line. */
const TOLERANCE_M = 1;

type CornerWork = Pick<Corner, "t" | "overshootM" | "timeToNewLegS">;

function findApproachIndex(context: WalkContext, turn: Turn, cornerM: number): number | undefined {
  const radiusM = Math.max(context.corridorM, MIN_APPROACH_RADIUS_M);
  // Where the trail crosses itself, the walk also passes the corner on another leg.
  const isOnAdjacentLeg = (index: number): boolean =>
    Math.abs(context.samples[index].trailDistanceM - cornerM) <= 2 * radiusM;
  return min(context.findSamples(turn.apex, radiusM).filter(isOnAdjacentLeg));
}

function measureCornerWork(context: WalkContext, turn: Turn, cornerM: number): CornerWork {
  const { samples, corridorM } = context;
  const approachIndex = findApproachIndex(context, turn, cornerM) ?? samples.length;
  const oldDirection = getDirection(turn.before, turn.apex);
  let arrival: LocatedSample | undefined;
  let overshootM = 0;

  for (let index = approachIndex; index < samples.length; index++) {
    const sample = samples[index];
    const [offsetX, offsetY] = [sample.x - turn.apex.x, sample.y - turn.apex.y];
    const beyondM = offsetX * oldDirection.x + offsetY * oldDirection.y;
    const sidewaysM = Math.abs(offsetX * oldDirection.y - offsetY * oldDirection.x);
    if (beyondM >= -TOLERANCE_M || sample.trailDistanceM >= cornerM) arrival ??= sample;
    if (!arrival) continue;

    const isOnOldLine = sidewaysM + TOLERANCE_M < sample.deviationM;
    const isOnNewLeg =
      sample.deviationM <= corridorM && sample.trailDistanceM >= cornerM + NEW_LEG_DISTANCE_M;
    if (isOnOldLine) overshootM = Math.max(overshootM, beyondM);
    else if (isOnNewLeg) {
      return { t: arrival.t, overshootM, timeToNewLegS: getIntervalS(arrival, sample) };
    }
  }
  return { t: arrival?.t ?? null, overshootM: arrival ? overshootM : null, timeToNewLegS: null };
}

export function buildCorners(context: WalkContext, boundaries: readonly LegBoundary[]): Corner[] {
  const { trail, samples } = context;
  const gapSteps = pairs(samples).filter(([, to]) => to.isAfterGap);
  return boundaries.map(({ trailDistanceM, markerId }, index) => {
    const previousM = boundaries[index - 1]?.trailDistanceM ?? 0;
    const nextM = boundaries[index + 1]?.trailDistanceM ?? trail.lengthM;
    const turn = measureTurn(trail, previousM, trailDistanceM, nextM);
    return {
      ...trail.projection.unproject(turn.apex),
      trailDistanceM,
      markerId,
      turnDeg: turn.turnDeg,
      isInWalkGap: gapSteps.some(
        ([from, to]) =>
          from.trailDistanceM <= trailDistanceM && trailDistanceM <= to.trailDistanceM,
      ),
      ...measureCornerWork(context, turn, trailDistanceM),
    };
  });
}
