import type { EpochMs, Fix } from "@/lib/domain/geometry";
import { MAX_RECORDING_MS } from "@/lib/domain/limits";

export const MAX_ACCURACY_M = 30;

/** The checks that need no other fix. Each comparison also rejects NaN. */
export function isUsableFix(fix: Fix, start: EpochMs): boolean {
  const isAccurate = fix.accM >= 0 && fix.accM <= MAX_ACCURACY_M;
  const isOnEarth = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  const isZeroCoordinate = fix.lat === 0 && fix.lon === 0;
  const isWithinRecording = fix.t >= start && fix.t <= start + MAX_RECORDING_MS;
  return isAccurate && isOnEarth && !isZeroCoordinate && isWithinRecording;
}
