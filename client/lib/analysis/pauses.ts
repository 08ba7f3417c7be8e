import type { Point } from "@/lib/domain/geometry";
import { clamp } from "@/lib/numbers";

import { isGap, MAX_FIX_INTERVAL_MS } from "./gaps";
import {
  getIntervalS,
  getReceiverSpeedMps,
  getSpeedMps,
  getStepSpeedMps,
  STATIONARY_SPEED_MPS,
} from "./motion";
import { SAMPLE_INTERVAL_S } from "./path";
import { getDistanceM } from "./projection";

export const MIN_PAUSE_S = 3;

export interface Pause {
  firstIndex: number;
  lastIndex: number;
  /** In whole seconds. */
  durationS: number;
}

function isStationaryPoint(point: Point): boolean {
  return (getReceiverSpeedMps(point) ?? Infinity) < STATIONARY_SPEED_MPS;
}

function isStationaryStep(from: Point, to: Point): boolean {
  const isMeasured =
    getReceiverSpeedMps(from) !== null &&
    getReceiverSpeedMps(to) !== null &&
    to.t - from.t <= MAX_FIX_INTERVAL_MS;
  if (isMeasured) return isStationaryPoint(from) && isStationaryPoint(to);
  return getStepSpeedMps(from, to) < STATIONARY_SPEED_MPS && !isGap(from, to);
}

/**
 * A pause begins and ends between two points. Its share of the step to `path[index]` is the time
 * that the step took beyond its length at the speed of the adjacent step to `path[paceIndex]`.
 */
function getPartialPauseS(path: readonly Point[], index: number, paceIndex: number): number {
  if (Math.min(index, paceIndex) < 1 || Math.max(index, paceIndex) >= path.length) return 0;
  const [from, to] = [path[index - 1], path[index]];
  const paceMps = getSpeedMps(path[paceIndex - 1], path[paceIndex]);
  if (paceMps < STATIONARY_SPEED_MPS || isGap(from, to)) return 0;
  const excessS = getIntervalS(from, to) - getDistanceM(from, to) / paceMps;
  return clamp(excessS, 0, SAMPLE_INTERVAL_S);
}

/** Finds the intervals of at least `MIN_PAUSE_S` below the stationary speed. */
export function findPauses(path: readonly Point[]): Pause[] {
  const pauses: Pause[] = [];
  for (let firstIndex = 0, lastIndex = 0; firstIndex < path.length; firstIndex = ++lastIndex) {
    while (lastIndex + 1 < path.length && isStationaryStep(path[lastIndex], path[lastIndex + 1])) {
      lastIndex++;
    }
    if (lastIndex === firstIndex && !isStationaryPoint(path[firstIndex])) continue;
    const durationS = Math.round(
      getPartialPauseS(path, firstIndex, firstIndex - 1) +
        getIntervalS(path[firstIndex], path[lastIndex]) +
        getPartialPauseS(path, lastIndex + 1, lastIndex + 2),
    );
    if (durationS >= MIN_PAUSE_S) pauses.push({ firstIndex, lastIndex, durationS });
  }
  return pauses;
}
