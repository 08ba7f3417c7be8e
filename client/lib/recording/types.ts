import type { EpochMs } from "@/lib/domain/geometry";
import type { TrackType, Units } from "@/lib/domain/records";

/** What the live checklist counts towards. A null target is not listed. */
export interface LayTargets {
  lengthM: number | null;
  cornerCount: number | null;
  woundBedCount: number | null;
}

export interface LaySettings {
  kind: "lay";
  name: string;
  type: TrackType;
  bloodMl: number | null;
  dogId: string | null;
  targetAgeH: number | null;
  templateId: string | null;
  targets: LayTargets | null;
  startNote: string | null;
  notes: string | null;
  hidden: boolean;
}

export interface WalkSettings {
  kind: "walk";
  trackId: string;
  dogId: string;
  corridorM: number;
  voiceEveryM: number | null;
  autoEnd: boolean;
  lineLengthM: number;
  relaidAt: EpochMs | null;
  /** The units of the spoken distances. */
  units: Units;
  wasHidden: boolean;
}

export type RecordingSettings = LaySettings | WalkSettings;

export type StopReason = "user" | "auto_end" | "time_limit";

/** Where a recording was cut. Fixes after `t` are not part of it. */
export interface RecordingStop {
  t: EpochMs;
  reason: StopReason;
}

/** A lay or walk that has not yet become a `Track` or a `Walk`. */
export interface Recording<Settings extends RecordingSettings = RecordingSettings> {
  /** Becomes the id of the track or walk. */
  id: string;
  start: EpochMs;
  settings: Settings;
  stop: RecordingStop | null;
  /** The last distance that was spoken. */
  announcedM: number;
  revealedAt: EpochMs | null;
}
