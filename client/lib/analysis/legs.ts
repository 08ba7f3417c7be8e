import { bisectRight, pairs } from "d3-array";

import type { Weather } from "@/lib/domain/records";

import { getPlanarBearingDeg, type LegBoundary } from "./legBoundaries";
import { wrapDegrees } from "./projection";
import { getTrailPoint } from "./trail";
import type { Leg, LegWind } from "./types";
import type { WalkContext } from "./walkContext";

/** Beaufort 0: below this speed the wind has no meaningful direction. */
const CALM_WIND_MPS = 0.3;

const MAX_HEAD_WIND_ANGLE_DEG = 45;
const MIN_TAIL_WIND_ANGLE_DEG = 135;

function classifyWind(bearingDeg: number, weather: Weather | null): LegWind | null {
  if (!weather || weather.windMs < CALM_WIND_MPS) return null;
  const relativeDeg = wrapDegrees(weather.windDirDeg - bearingDeg);
  if (Math.abs(relativeDeg) <= MAX_HEAD_WIND_ANGLE_DEG) return "head";
  if (Math.abs(relativeDeg) >= MIN_TAIL_WIND_ANGLE_DEG) return "tail";
  return relativeDeg > 0 ? "cross_from_right" : "cross_from_left";
}

/** Weights drift by distance walked, so that a pause or a gap does not dominate the mean. */
function getMeanDriftsM({ samples }: WalkContext, cornersM: number[]): (number | null)[] {
  const totals = Array.from({ length: cornersM.length + 1 }, () => ({ driftSum: 0, weightM: 0 }));
  for (let index = 1; index < samples.length; index++) {
    const sample = samples[index];
    if (sample.isAfterGap) continue;
    const stepM = sample.distanceM - samples[index - 1].distanceM;
    const total = totals[bisectRight(cornersM, sample.trailDistanceM)];
    total.driftSum += sample.driftM * stepM;
    total.weightM += stepM;
  }
  return totals.map(({ driftSum, weightM }) => (weightM > 0 ? driftSum / weightM : null));
}

export function buildLegs(
  context: WalkContext,
  boundaries: readonly LegBoundary[],
  weather: Weather | null,
): Leg[] {
  const { trail, coverage } = context;
  const cornersM = boundaries.map((boundary) => boundary.trailDistanceM);
  const meanDriftsM = getMeanDriftsM(context, cornersM);
  return pairs([0, ...cornersM, trail.lengthM]).map(([startM, endM], index) => {
    const bearingDeg = getPlanarBearingDeg(
      getTrailPoint(trail, startM),
      getTrailPoint(trail, endM),
    );
    const heldPct = coverage.getHeldPctBetween(startM, endM);
    return {
      startM,
      endM,
      lengthM: endM - startM,
      bearingDeg,
      heldPct,
      meanDriftM: meanDriftsM[index],
      wind: classifyWind(bearingDeg, weather),
    };
  });
}
