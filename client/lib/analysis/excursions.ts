import { pairs, sum } from "d3-array";

import { getIntervalS, STATIONARY_SPEED_MPS } from "./motion";
import { getPlanarDistanceM } from "./projection";
import type { Excursion } from "./types";
import type { LocatedSample, WalkContext } from "./walkContext";

const MIN_EXCURSION_LENGTH_M = 5;

/** The route within a gap is unknown, and stationary drift is not walked, so neither counts. */
function getWalkedStepM(from: LocatedSample, to: LocatedSample): number {
  if (to.isAfterGap) return 0;
  const isStationary = to.speedMps < STATIONARY_SPEED_MPS;
  return isStationary ? to.distanceM - from.distanceM : getPlanarDistanceM(from, to);
}

/** The length of a step outside the corridor, given that at least one of its ends is outside. */
function getOutsideStepM(from: LocatedSample, to: LocatedSample, corridorM: number): number {
  const furtherM = Math.max(from.deviationM, to.deviationM);
  const nearerM = Math.min(from.deviationM, to.deviationM);
  const outsideShare = nearerM > corridorM ? 1 : (furtherM - corridorM) / (furtherM - nearerM);
  return outsideShare * getWalkedStepM(from, to);
}

function describeExcursion(
  { samples, corridorM }: WalkContext,
  firstIndex: number,
  lastIndex: number,
): Excursion {
  const [first, last] = [samples[firstIndex], samples[lastIndex]];
  const peak = samples
    .slice(firstIndex, lastIndex + 1)
    .reduce((furthest, sample) => (sample.deviationM > furthest.deviationM ? sample : furthest));
  const steps = pairs(samples.slice(Math.max(firstIndex - 1, 0), lastIndex + 2));
  return {
    start: first.t,
    end: last.t,
    trailDistanceM: first.trailDistanceM,
    side: peak.driftM > 0 ? "right" : "left",
    maxDevM: peak.deviationM,
    lengthM: sum(steps, ([from, to]) => getOutsideStepM(from, to, corridorM)),
    durationS: getIntervalS(first, last),
    hasReturned: lastIndex < samples.length - 1,
    isBesideTrailGap: peak.isBesideTrailGap,
    peak,
  };
}

export function findExcursions(context: WalkContext): Excursion[] {
  const { samples, corridorM } = context;
  const isOutside = (index: number): boolean =>
    index < samples.length && samples[index].deviationM > corridorM;
  const exits: Excursion[] = [];
  for (let index = 0; index < samples.length; index++) {
    if (!isOutside(index)) continue;
    const firstIndex = index;
    while (isOutside(index + 1)) index++;
    exits.push(describeExcursion(context, firstIndex, index));
  }
  return exits.filter((exit) => exit.lengthM >= MIN_EXCURSION_LENGTH_M);
}
