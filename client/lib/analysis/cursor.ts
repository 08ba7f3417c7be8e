import { bisector, least } from "d3-array";

import type { EpochMs } from "@/lib/domain/geometry";

import { interpolateCoordinate, interpolateNumber } from "./projection";
import type { WalkSample } from "./types";

/** Among samples at nearly the same trail distance, this favours the one that charts show. */
const DEVIATION_WEIGHT = 0.001;

const timeBisector = bisector((sample: WalkSample) => sample.t);

/**
 * Interpolates the walk at `t`, clamped to its ends; null without samples. Within a gap the route
 * is unknown, so the result stays at the last fix and has `isAfterGap` set.
 */
export function getSampleAtTime(samples: readonly WalkSample[], t: EpochMs): WalkSample | null {
  if (samples.length === 0) return null;
  const index = timeBisector.right(samples, t, 1);
  const from = samples[index - 1];
  const to = samples.at(index);
  if (!to || t <= from.t) return { ...from, isAfterGap: false };
  if (to.isAfterGap) return { ...from, t, isAfterGap: true };

  const fraction = (t - from.t) / (to.t - from.t);
  const interpolate = (key: "trailDistanceM" | "walkDistanceM" | "driftM" | "speedMps"): number =>
    interpolateNumber(from[key], to[key], fraction);
  return {
    ...interpolateCoordinate(from, to, fraction),
    t,
    trailDistanceM: interpolate("trailDistanceM"),
    walkDistanceM: interpolate("walkDistanceM"),
    driftM: interpolate("driftM"),
    speedMps: interpolate("speedMps"),
    altM:
      from.altM === null || to.altM === null
        ? from.altM
        : interpolateNumber(from.altM, to.altM, fraction),
    isAfterGap: false,
  };
}

/** Returns when the walk was nearest to `trailDistanceM`; on a tie, when it deviated most. */
export function getTimeAtTrailDistance(
  samples: readonly WalkSample[],
  trailDistanceM: number,
): EpochMs | null {
  const nearest = least(
    samples,
    (sample) =>
      Math.abs(sample.trailDistanceM - trailDistanceM) - DEVIATION_WEIGHT * Math.abs(sample.driftM),
  );
  return nearest?.t ?? null;
}
