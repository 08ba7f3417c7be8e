import type { Fix } from "@/lib/domain/geometry";

import { MAX_FIX_INTERVAL_MS } from "./gaps";
import { getIntervalS } from "./motion";
import { getDistanceM } from "./projection";

const MAX_SPEED_MPS = 15;

/** The longest plausible step between fixes at 1 Hz. */
const MAX_SHORT_STEP_M = 15;

/** Across a spike, `MAX_SPEED_MPS` would soon put the spike itself within reach. */
const MAX_SPEED_ACROSS_SPIKE_MPS = 3;

export interface JumpLimits {
  /** A longer run of displaced fixes is a lasting position correction, and is accepted. */
  maxSpikeFixCount: number;
  /** After the start or an interruption, this many consistent fixes confirm the position. */
  confirmationFixCount: number;
}

interface JumpFilter {
  /** Takes fixes in ascending time, and returns those that `fix` confirms, possibly itself. */
  addFix(fix: Fix): Fix[];
  /** Returns the fixes that are consistent so far but still await confirmation. */
  getUnconfirmedFixes(): Fix[];
  /** Returns the newest fix that is not a suspected jump. */
  getPosition(): Fix | null;
}

/** Returns the distance between the fixes, or Infinity when the step is a jump. */
function getPlausibleStepM(from: Fix | null | undefined, to: Fix, maxSpeedMps: number): number {
  if (!from) return Infinity;
  const distanceM = getDistanceM(from, to);
  // At rates above 1 Hz, ordinary position noise would exceed the speed limit.
  const maxStepM = MAX_SHORT_STEP_M + maxSpeedMps * Math.max(getIntervalS(from, to) - 1, 0);
  return distanceM <= maxStepM ? distanceM : Infinity;
}

/** Whether the step is long enough, in time or distance, to conceal a jump. */
function isInterruption(from: Fix, to: Fix, stepM: number): boolean {
  return to.t - from.t > MAX_FIX_INTERVAL_MS || stepM > MAX_SHORT_STEP_M;
}

/**
 * Removes position spikes. A fix that jumps from the current run starts a suspect run, which is
 * dropped when a later fix continues the current run, and replaces that run once it is longer.
 */
export function createJumpFilter({
  maxSpikeFixCount,
  confirmationFixCount,
}: JumpLimits): JumpFilter {
  let position: Fix | null = null;
  let runLength = 0;
  let unconfirmed: Fix[] = [];
  let suspects: Fix[] = [];

  function extendRun(fix: Fix): Fix[] {
    const isNewRun =
      position !== null && isInterruption(position, fix, getDistanceM(position, fix));
    const confirmed = isNewRun ? unconfirmed.splice(0) : [];
    runLength = isNewRun ? 1 : runLength + 1;
    position = fix;
    suspects = [];
    unconfirmed.push(fix);
    return runLength >= confirmationFixCount ? unconfirmed.splice(0) : confirmed;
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
      const suspect = suspects.at(-1);
      const suspectStepM = getPlausibleStepM(suspect, fix, MAX_SPEED_MPS);
      const maxSpeedMps = suspect ? MAX_SPEED_ACROSS_SPIKE_MPS : MAX_SPEED_MPS;
      const runStepM = getPlausibleStepM(position, fix, maxSpeedMps);
      const continuesSuspects =
        suspect && suspectStepM < runStepM && !isInterruption(suspect, fix, suspectStepM);
      if (runStepM < Infinity && !continuesSuspects) return extendRun(fix);

      suspects = suspectStepM < Infinity ? [...suspects, fix] : [fix];
      const maxSuspectCount = runLength >= confirmationFixCount ? maxSpikeFixCount : runLength;
      return suspects.length > maxSuspectCount ? replaceRun() : [];
    },
    getUnconfirmedFixes: () => [...unconfirmed],
    getPosition: () => position,
  };
}
