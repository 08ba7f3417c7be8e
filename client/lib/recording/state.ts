import { createStore, type StoreApi } from "zustand/vanilla";

import type { Fix } from "@/lib/domain/geometry";
import type { Marker, WalkEvent } from "@/lib/domain/records";
import type { LocationAccess } from "@/lib/services/location";

import type { GpsSignal } from "./gpsQuality";
import type { LivePolylines } from "./liveLine";
import type { LocationMode } from "./locationSource";
import type { Recording } from "./types";

/** What the screens show of the recording in progress. Its figures are provisional. */
export interface LiveRecording {
  recording: Recording;
  markers: readonly Marker[];
  events: readonly WalkEvent[];
  distanceM: number;
  distanceSinceMarkerM: number;
  speedMps: number;
  position: Fix | null;
  polylines: LivePolylines;
  hasPendingWrites: boolean;
}

export interface RecorderState {
  live: LiveRecording | null;
  /** The recording was found on disk, and the user has not yet chosen to continue it. */
  isInterrupted: boolean;
  signal: GpsSignal | null;
  access: LocationAccess | null;
  locationMode: LocationMode;
  /** The phone refused to start or stop location updates. */
  hasLocationError: boolean;
  /** The walk has stopped, but could not be stored as a walk in review. */
  hasSaveError: boolean;
  /** The last recorded position before recording paused, until the user dismisses it. */
  pausedAt: Fix | null;
  /** A walk that has ended and whose result the user has not been shown. */
  unseenWalkId: string | null;
}

export type RecorderStore = StoreApi<RecorderState>;

export const IDLE_STATE: RecorderState = {
  live: null,
  isInterrupted: false,
  signal: null,
  access: null,
  locationMode: "off",
  hasLocationError: false,
  hasSaveError: false,
  pausedAt: null,
  unseenWalkId: null,
};

export function createRecorderStore(): RecorderStore {
  return createStore(() => IDLE_STATE);
}
