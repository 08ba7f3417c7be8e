import type { Fix, Point } from "@/lib/domain/geometry";

import { createCoverage } from "./coverage";
import { createJumpFilter, type JumpLimits } from "./jumpFilter";
import { getSpeedMps, STATIONARY_SPEED_MPS } from "./motion";
import { createOdometer } from "./odometer";
import { buildTrail } from "./trail";

/** The live speed spans this many fixes when the receiver reports none, to damp position noise. */
const SPEED_WINDOW_FIX_COUNT = 5;

/** Lower than the finished path's, because the live figures stall while the filter decides. */
const JUMP_LIMITS: JumpLimits = { maxSpikeFixCount: 10, confirmationFixCount: 5 };

export interface LiveFigures {
  distanceM: number;
  /** 0 while stationary. */
  speedMps: number;
  /** 0 without a trail. */
  heldPct: number;
  /** The newest fix that is not a suspected jump. */
  position: Fix | null;
}

export interface LiveTracker {
  /**
   * Takes a usable fix and returns the fixes that the jump filter confirms with it.
   * A fix that is not newer than every earlier one only adds coverage.
   */
  addFix(fix: Fix): Fix[];
  getFigures(): LiveFigures;
}

/** Computes provisional figures during a recording, at a constant cost per fix. */
export function createLiveTracker(target?: {
  path: readonly Point[];
  corridorM: number;
}): LiveTracker {
  const trail = target && buildTrail(target.path);
  const coverage = trail && createCoverage(trail, target.corridorM);
  const jumpFilter = createJumpFilter(JUMP_LIMITS);
  const advanceOdometer = createOdometer();
  let recentFixes: Fix[] = [];
  let newestTime = -Infinity;
  let distanceM = 0;

  function addCoverage(fix: Fix): void {
    if (trail) coverage?.addPoint(trail.projection.project(fix));
  }

  function getLiveSpeedMps(): number {
    const newest = recentFixes.at(-1);
    const speedMps = newest ? getSpeedMps(recentFixes[0], newest) : 0;
    return speedMps < STATIONARY_SPEED_MPS ? 0 : speedMps;
  }

  return {
    addFix(fix) {
      if (fix.t <= newestTime) {
        addCoverage(fix);
        return [];
      }
      newestTime = fix.t;
      const confirmedFixes = jumpFilter.addFix(fix);
      for (const confirmed of confirmedFixes) {
        distanceM = advanceOdometer(confirmed);
        addCoverage(confirmed);
      }
      recentFixes = recentFixes.concat(confirmedFixes).slice(-SPEED_WINDOW_FIX_COUNT);
      return confirmedFixes;
    },
    getFigures: () => ({
      distanceM,
      speedMps: getLiveSpeedMps(),
      heldPct: coverage?.getHeldPct() ?? 0,
      position: jumpFilter.getPosition(),
    }),
  };
}
