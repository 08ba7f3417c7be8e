import type { WalkAnalysis } from "@/lib/analysis/types";
import type { EpochMs } from "@/lib/domain/geometry";
import type { Outcome, Track, Walk, WalkEventKind } from "@/lib/domain/records";
import type { ReplayStore } from "@/stores/replay";

/** What the walk's owner can do from its result. */
export interface WalkEditing {
  setOutcome: (outcome: Outcome) => void;
  setShared: (isShared: boolean) => void;
  setMarkerOverrides: (overrides: Walk["markerOverrides"]) => void;
  addEvent: (kind: WalkEventKind, t: EpochMs) => void;
  removeEvent: (eventId: string) => void;
  openNotes: () => void;
  openTrim: () => void;
  undoTrim: () => void;
  closeWalk: () => void;
}

/** What the parts of a result share. */
export interface ResultProps {
  track: Track;
  walk: Walk;
  analysis: WalkAnalysis;
  replay: ReplayStore;
  /** Absent on a read-only result. */
  editing?: WalkEditing;
}

/** The excursion that the map is zoomed to, by its start time. */
export interface ExcursionSelection {
  selectedStart: EpochMs | null;
  onSelect: (start: EpochMs | null) => void;
}
