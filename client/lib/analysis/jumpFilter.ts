import type { Fix } from "@/lib/domain/geometry";

import { MAX_FIX_INTERVAL_MS } from "./gaps";
import { getIntervalS } from "./motion";
import { getDistanceM } from "./projection";

const MAX_SPEED_MPS = 15;

/** A longer run of displaced fixes is a lasting position correction, and is accepted. */
const MAX_SPIKE_FIX_COUNT = 10;

/** After the start or a signal loss, this many consistent fixes confirm the position. */
const CONFIRMATION_FIX_COUNT = 5;

interface JumpFilter {
  /** Takes fixes in ascending time, and returns those that `fix` confirms, possibly itself. */
  addFix(fix: Fix): Fix[];
  /** Returns the fixes that are consistent so far but still await confirmation. */
  getUnconfirmedFixes(): Fix[];
  /** Returns the newest fix that is not a suspected jump. */
  getPosition(): Fix | null;
}

/** Returns the distance between the fixes, or Infinity when the step is a jump. */
function getPlausibleStepM(from: Fix | null | undefined, to: Fix): number {
  if (!from) return Infinity;
  const distanceM = getDistanceM(from, to);
  // At rates above 1 Hz, ordinary position noise would exceed the speed limit.
  const intervalS = Math.max(getIntervalS(from, to), 1);
  return distanceM <= MAX_SPEED_MPS * intervalS ? distanceM : Infinity;
}

/**
 * Removes position spikes. A fix that jumps from the current run starts a suspect run, which is
 * dropped when a later fix continues the current run, and replaces that run once it is longer.
 */
export function createJumpFilter(): JumpFilter {
  let position: Fix | null = null;
  let runLength = 0;
  let unconfirmed: Fix[] = [];
  let suspects: Fix[] = [];

  function extendRun(fix: Fix): Fix[] {
    const isAfterSignalLoss = position !== null && fix.t - position.t > MAX_FIX_INTERVAL_MS;
    const confirmed = isAfterSignalLoss ? unconfirmed.splice(0) : [];
    runLength = isAfterSignalLoss ? 1 : runLength + 1;
    position = fix;
    suspects = [];
    unconfirmed.push(fix);
    return runLength >= CONFIRMATION_FIX_COUNT ? unconfirmed.splice(0) : confirmed;
  }

  function replaceRun(): Fix[] {
    const newRun = suspects;
    position = null;
    runLength = 0;
    unconfirmed = [];
    return newRun.flatMap(extendRun);
  }

  return {
    addFix(fix) {
      const runStepM = getPlausibleStepM(position, fix);
      const suspectStepM = getPlausibleStepM(suspects.at(-1), fix);
      if (runStepM < Infinity && runStepM <= suspectStepM) return extendRun(fix);

      suspects = suspectStepM < Infinity ? [...suspects, fix] : [fix];
      const maxSuspectCount = runLength >= CONFIRMATION_FIX_COUNT ? MAX_SPIKE_FIX_COUNT : runLength;
      return suspects.length > maxSuspectCount ? replaceRun() : [];
    },
    getUnconfirmedFixes: () => [...unconfirmed],
    getPosition: () => position,
  };
}
