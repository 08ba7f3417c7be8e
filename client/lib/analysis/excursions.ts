import { getIntervalS } from "./motion";
import { interpolateNumber } from "./projection";
import type { Excursion } from "./types";
import type { LocatedSample, WalkContext } from "./walkContext";

const MIN_EXCURSION_LENGTH_M = 5;

/**
 * Returns the walk distance at which the step between `outside` and its neighbour `inside` crosses
 * the corridor's edge. The route within a gap is unknown, so none of a gap counts as outside.
 */
function getCrossingM(
  outside: LocatedSample,
  inside: LocatedSample | undefined,
  corridorM: number,
): number {
  if (!inside || (inside.t > outside.t ? inside : outside).isAfterGap) return outside.distanceM;
  const fraction = (outside.deviationM - corridorM) / (outside.deviationM - inside.deviationM);
  return interpolateNumber(outside.distanceM, inside.distanceM, fraction);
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
  return {
    start: first.t,
    end: last.t,
    trailDistanceM: first.trailDistanceM,
    side: peak.driftM > 0 ? "right" : "left",
    maxDevM: peak.deviationM,
    lengthM:
      getCrossingM(last, samples[lastIndex + 1], corridorM) -
      getCrossingM(first, samples[firstIndex - 1], corridorM),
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
