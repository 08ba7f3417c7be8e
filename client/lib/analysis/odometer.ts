import type { Fix, Point } from "@/lib/domain/geometry";

import { getSpeedMps, STATIONARY_SPEED_MPS } from "./motion";
import { getDistanceM } from "./projection";

// Summing short steps would add position noise to the distance, so a step is counted once it is as
// long as the fix's accuracy, within these bounds.
const MIN_STEP_M = 4;
const MAX_STEP_M = 10;

/** A larger displacement at stationary speed is slow movement, not position drift. */
const MAX_STATIONARY_DRIFT_M = 20;

/** Takes fixes in ascending time and returns the distance so far, which never decreases. */
type Odometer = (fix: Fix) => number;

export function createOdometer(): Odometer {
  let previous: Fix | undefined;
  let lastCounted: Fix | undefined;
  let countedM = 0;
  let totalM = 0;

  return (fix) => {
    const isStationary = getSpeedMps(previous ?? fix, fix) < STATIONARY_SPEED_MPS;
    previous = fix;
    lastCounted ??= fix;
    const stepM = getDistanceM(lastCounted, fix);
    if (isStationary && stepM < MAX_STATIONARY_DRIFT_M) return totalM;

    totalM = Math.max(totalM, countedM + stepM);
    if (stepM >= Math.min(Math.max(fix.accM, MIN_STEP_M), MAX_STEP_M)) {
      countedM += stepM;
      lastCounted = fix;
    }
    return totalM;
  };
}

export function getPathLengthM(path: readonly Point[]): number {
  return path.map(createOdometer()).at(-1) ?? 0;
}
