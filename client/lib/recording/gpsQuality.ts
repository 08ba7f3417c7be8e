import { MAX_ACCURACY_M } from "@/lib/analysis/fixFilter";
import type { EpochMs } from "@/lib/domain/geometry";
import { MS_PER_SECOND } from "@/lib/domain/time";

export type GpsQuality = "waiting" | "good" | "poor" | "lost";

/** The newest fix from the receiver, whether or not it was accurate enough to record. */
export interface GpsSignal {
  accM: number;
  /** By the phone's clock, which can differ from the fix's own time. */
  receivedAt: EpochMs;
}

const MAX_GOOD_ACCURACY_M = 15;
const SIGNAL_TIMEOUT_MS = 10 * MS_PER_SECOND;

export function getGpsQuality(signal: GpsSignal | null, now: EpochMs): GpsQuality {
  if (!signal) return "waiting";
  // iOS reports a negative accuracy for a position that is invalid.
  if (signal.accM < 0 || now - signal.receivedAt > SIGNAL_TIMEOUT_MS) return "lost";
  return signal.accM <= MAX_GOOD_ACCURACY_M ? "good" : "poor";
}

/** Whether fixes are arriving that are accurate enough to record. */
export function isSignalUsable(signal: GpsSignal | null, now: EpochMs): boolean {
  return signal !== null && getGpsQuality(signal, now) !== "lost" && signal.accM <= MAX_ACCURACY_M;
}
