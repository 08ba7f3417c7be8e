import type { EpochMs } from "@/lib/domain/geometry";

import { getGpsQuality, isSignalUsable } from "./gpsQuality";
import { getAccessProblem } from "./locationAccess";
import type { RecorderState } from "./state";

export type LiveIssue =
  | "write_failure"
  | "no_access"
  | "location_error"
  | "paused"
  | "gps_waiting"
  | "gps_lost"
  | "gps_inaccurate"
  | "screen_on_only";

/** The most urgent thing to tell the user about the recording in progress. */
export function getLiveIssue(state: RecorderState, now: EpochMs): LiveIssue | null {
  const { live, access, signal } = state;
  if (!live) return null;
  if (live.hasPendingWrites || state.hasSaveError) return "write_failure";
  if (access && getAccessProblem(access)) return "no_access";
  if (state.hasLocationError) return "location_error";
  if (state.pausedAt) return "paused";
  if (!signal) return "gps_waiting";
  if (getGpsQuality(signal, now) === "lost") return "gps_lost";
  if (!isSignalUsable(signal, now)) return "gps_inaccurate";
  const isWalk = live.recording.settings.kind === "walk";
  return isWalk && state.locationMode === "screen_on" ? "screen_on_only" : null;
}
