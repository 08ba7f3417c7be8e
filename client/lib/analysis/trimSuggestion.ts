import type { TimeRange } from "@/lib/domain/geometry";

import { getPlanarDistanceM, type PlanarPoint } from "./projection";
import type { LocatedSample, WalkContext } from "./walkContext";

/** A walk is at an end of the trail within this radius, or within the corridor if that is wider. */
const MIN_ARRIVAL_RADIUS_M = 20;

/** Allows for position noise around the closest approach. */
const APPROACH_TOLERANCE_M = 0.5;

/** Returns the indices of the closest approach during the first visit that begins at an arrival. */
function findClosestApproach(
  samples: readonly LocatedSample[],
  target: PlanarPoint,
  radiusM: number,
  canArrive: (sample: LocatedSample, index: number) => boolean,
): number[] {
  const getTargetDistanceM = (index: number): number => getPlanarDistanceM(samples[index], target);
  const isNear = (index: number): boolean =>
    index < samples.length && getTargetDistanceM(index) <= radiusM;
  const arrivalIndex = samples.findIndex(
    (sample, index) => canArrive(sample, index) && isNear(index),
  );
  if (arrivalIndex < 0) return [];

  const visit: number[] = [];
  let closestM = radiusM;
  for (let index = arrivalIndex; isNear(index); index++) {
    visit.push(index);
    closestM = Math.min(closestM, getTargetDistanceM(index));
  }
  return visit.filter((index) => getTargetDistanceM(index) <= closestM + APPROACH_TOLERANCE_M);
}

/**
 * Suggests cutting the way to the start and whatever followed the arrival at the end.
 * A walk that never reached the end keeps its tail, since that may be the dog losing the trail.
 */
export function suggestTrim({ trail, samples, corridorM }: WalkContext): TimeRange | null {
  if (samples.length < 2) return null;
  const radiusM = Math.max(corridorM, MIN_ARRIVAL_RADIUS_M);
  const [trailStart, trailEnd] = [trail.vertices[0], trail.vertices[trail.vertices.length - 1]];
  const lastIndex = samples.length - 1;
  const totalM = samples[lastIndex].distanceM;

  // A visit to the start late in the walk is the way back, not the approach.
  const startVisit = findClosestApproach(
    samples,
    trailStart,
    radiusM,
    (sample) => totalM - sample.distanceM >= Math.min(trail.lengthM, totalM) / 2,
  );
  const beganAway = getPlanarDistanceM(samples[0], trailStart) > radiusM;
  const startIndex = beganAway ? (startVisit.at(0) ?? 0) : 0;

  // On a loop the end is beside the start, so arriving there takes half the trail's length.
  const endVisit = findClosestApproach(
    samples,
    trailEnd,
    radiusM,
    (sample) => sample.distanceM - samples[startIndex].distanceM >= trail.lengthM / 2,
  );
  const arrivalIndex = endVisit.at(-1) ?? lastIndex;
  const ranOn = getPlanarDistanceM(samples[lastIndex], trailEnd) > radiusM;
  const endIndex = ranOn ? arrivalIndex : lastIndex;

  if (startIndex === 0 && endIndex === lastIndex) return null;
  return { start: samples[startIndex].t, end: samples[endIndex].t };
}
