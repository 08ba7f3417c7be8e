import { getDistanceM } from "@/lib/analysis/projection";
import { scoreWalk } from "@/lib/analysis/walkAnalysis";
import type { Point } from "@/lib/domain/geometry";
import { MAX_NOTES_LENGTH } from "@/lib/domain/limits";
import type { Track, Units, Walk } from "@/lib/domain/records";
import { formatDateTime } from "@/lib/format/time";
import { formatDistance } from "@/lib/format/units";

import { FileError } from "@/lib/files/errors";
import type { GpxLine } from "@/lib/files/gpx/types";
import { buildRecordedPath, measureImportedPath, restoreExportedPath } from "./paths";
import { toFieldText } from "./text";
import type { ImportContext } from "./trackImport";
import { createTrailMatcher, MAX_TRAIL_MATCH_DISTANCE_M } from "./trailMatcher";

export interface WalkDraft extends Pick<Walk, "path" | "start" | "end" | "notes"> {
  distanceM: number;
}

type ScoringSettings = Pick<Walk, "dogId" | "corridorM" | "lineLengthM" | "relaidAt">;

function buildWalkPath(line: GpxLine, now: number): Point[] {
  if (line.trackExtension) {
    throw new FileError("This file holds a laid trail, not a dog's walk. Import it as a trail.");
  }
  if (line.isRoute) {
    throw new FileError(
      "This is a planned route. A walk needs the times that a collar or phone records with each position.",
    );
  }
  const path = (line.isExportedWalk && restoreExportedPath(line)) || buildRecordedPath(line, now);
  if (!path || path.length < 2) {
    throw new FileError(
      "This track has no recorded times, and a walk needs them to show the dog's speed and stops.",
    );
  }
  return path;
}

/** Throws a `FileError` with the reason if `line` cannot be a walk of any track. */
export function createWalkDraft(line: GpxLine, { now, units }: ImportContext): WalkDraft {
  const path = buildWalkPath(line, now);
  return {
    path,
    start: path[0].t,
    end: path[path.length - 1].t,
    notes: toFieldText(line.description, MAX_NOTES_LENGTH),
    distanceM: measureImportedPath(path, units),
  };
}

/** Returns the reason why `draft` cannot be a walk of `track`, or null if it can. */
export function findWalkMismatch(draft: WalkDraft, track: Track, units: Units): string | null {
  const matchTrail = createTrailMatcher(track.path);
  if (!draft.path.some((point) => matchTrail(point) !== null)) {
    const startDistanceM = getDistanceM(draft.path[0], track.path[0]);
    return `This recording never comes within ${formatDistance(MAX_TRAIL_MATCH_DISTANCE_M, units)} of the trail. It begins ${formatDistance(startDistanceM, units)} from the trail's start.`;
  }
  if (draft.start < track.laidStart) {
    return `This recording begins on ${formatDateTime(draft.start)}, before the trail was laid on ${formatDateTime(track.laidStart)}.`;
  }
  return null;
}

/** Scores `draft` against `track`. The walk is in review, so it can be trimmed and closed. */
export function createImportedWalk(
  { path, start, end, notes }: WalkDraft,
  track: Track,
  { dogId, corridorM, lineLengthM, relaidAt }: ScoringSettings,
  { now, createId }: Omit<ImportContext, "units">,
): Walk {
  const recording = { corridorM, lineLengthM, relaidAt, path, start, end, trim: null };
  return {
    ...recording,
    ...scoreWalk(track, recording),
    id: createId(),
    trackId: track.id,
    dogId,
    state: "review",
    voiceEveryM: null,
    autoEnd: false,
    autoEnded: false,
    wasHidden: track.hidden,
    revealedAt: null,
    outcome: null,
    notes,
    shared: true,
    events: [],
    markerOverrides: {},
    walkWeather: null,
    ageingWeather: null,
    createdAt: now,
  };
}
