import type { EpochMs, Fix, TimeRange } from "@/lib/domain/geometry";
import type { Marker, Units, WalkEvent } from "@/lib/domain/records";
import type { TrackFormValues } from "@/lib/forms/trackForm";
import type { LayTargets } from "@/lib/templates/templates";

/** What the layer changed on the lay summary. */
export interface DraftEdits {
  trim: TimeRange | null;
  hasEndMarker: boolean;
  /** The time of the path's last point when the edits were made. */
  pathEnd: EpochMs;
}

export interface LaySettings extends TrackFormValues {
  kind: "lay";
  templateId: string | null;
  targets: LayTargets | null;
  hidden: boolean;
  draftEdits?: DraftEdits;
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

type StopReason = "user" | "auto_end" | "time_limit";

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

/** A recording with everything that it has collected. */
export interface RecordingData {
  recording: Recording;
  fixes: readonly Fix[];
  markers: readonly Marker[];
  events: readonly WalkEvent[];
}
