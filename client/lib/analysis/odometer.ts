import type { Fix, Point } from "@/lib/domain/geometry";

import { getIntervalS, getReceiverSpeedMps, getSpeedMps, STATIONARY_SPEED_MPS } from "./motion";
import { getDistanceM } from "./projection";

// Summing short steps would add position noise to the distance, so a step is counted once it is as
// long as the fix's accuracy, within these bounds.
const MIN_STEP_M = 4;
const MAX_STEP_M = 10;

/** A larger displacement at stationary speed is slow movement, not position drift. */
const MAX_STATIONARY_DRIFT_M = 20;

/** Without a receiver speed, drift is told from movement by the displacement over this time. */
const DRIFT_WINDOW_S = 20;

/** Takes fixes in ascending time and returns the distance so far, which never decreases. */
type Odometer = (fix: Fix) => number;

function getMinStepM(fix: Fix): number {
  return Math.min(Math.max(fix.accM, MIN_STEP_M), MAX_STEP_M);
}

/** `recentFixes` precede `fix`, and span `DRIFT_WINDOW_S`. */
function isStationary(fix: Fix, recentFixes: readonly Fix[]): boolean {
  if (getSpeedMps(recentFixes.at(-1) ?? fix, fix) < STATIONARY_SPEED_MPS) return true;
  if (getReceiverSpeedMps(fix) !== null) return false;
  return getDistanceM(recentFixes[0], fix) < getMinStepM(fix);
}

export function createOdometer(): Odometer {
  const recentFixes: Fix[] = [];
  let lastCounted: Fix | undefined;
  let countedM = 0;
  let totalM = 0;

  return (fix) => {
    while (recentFixes.length > 1 && getIntervalS(recentFixes[1], fix) >= DRIFT_WINDOW_S) {
      recentFixes.shift();
    }
    lastCounted ??= fix;
    const stepM = getDistanceM(lastCounted, fix);
    const isDrift = stepM < MAX_STATIONARY_DRIFT_M && isStationary(fix, recentFixes);
    recentFixes.push(fix);
    if (isDrift) return totalM;

    totalM = Math.max(totalM, countedM + stepM);
    if (stepM >= getMinStepM(fix)) {
      countedM += stepM;
      lastCounted = fix;
    }
    return totalM;
  };
}

export function getPathLengthM(path: readonly Point[]): number {
  return path.map(createOdometer()).at(-1) ?? 0;
}
