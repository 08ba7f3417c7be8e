import type { Fix } from "@/lib/domain/geometry";
import { MS_PER_SECOND } from "@/lib/domain/time";

import { getDistanceM } from "./projection";

/** Below this speed the phone counts as stationary. */
export const STATIONARY_SPEED_MPS = 0.3;

/** Returns the speed that the receiver measured, or null: receivers report 0 or less for unknown. */
export function getReceiverSpeedMps(fix: Fix): number | null {
  return fix.speedMps !== undefined && fix.speedMps > 0 ? fix.speedMps : null;
}

export function getIntervalS(from: Pick<Fix, "t">, to: Pick<Fix, "t">): number {
  return (to.t - from.t) / MS_PER_SECOND;
}

/** Derives the mean speed between two fixes from their positions; 0 when no time passed. */
export function getStepSpeedMps(from: Fix, to: Fix): number {
  return to.t > from.t ? getDistanceM(from, to) / getIntervalS(from, to) : 0;
}

/** Returns the receiver's speed at `fix`, or else the mean speed since `previous`. */
export function getSpeedMps(previous: Fix, fix: Fix): number {
  return getReceiverSpeedMps(fix) ?? getStepSpeedMps(previous, fix);
}
