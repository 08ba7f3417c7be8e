import { buildOutline } from "@/lib/analysis/display";
import type { EpochMs } from "@/lib/domain/geometry";
import { MAX_NOTES_LENGTH, MIN_TRACK_LENGTH_M } from "@/lib/domain/limits";
import type { Track, Units } from "@/lib/domain/records";
import { formatDistance } from "@/lib/format/units";

import { FileError } from "@/lib/files/errors";
import type { GpxLine, GpxWaypoint } from "@/lib/files/gpx/types";
import { getLineName } from "./lines";
import { buildImportedMarkers, type ImportedMarkers } from "./markers";
import {
  buildRecordedPath,
  buildUntimedPath,
  measureImportedPath,
  restoreExportedPath,
} from "./paths";
import { toFieldText } from "./text";

export interface ImportContext {
  now: EpochMs;
  units: Units;
  createId: () => string;
}

export interface TrackDraft extends Omit<ImportedMarkers, "markers"> {
  track: Track;
  /** When true, the track's times are provisional until `setLayingTime` is applied. */
  needsLayingTime: boolean;
}

const DEFAULT_TRACK_NAME = "Imported trail";

function assertMinimumLength(lengthM: number, units: Units): void {
  if (lengthM < MIN_TRACK_LENGTH_M) {
    throw new FileError(
      `This track is ${formatDistance(Math.floor(lengthM), units)} long, and a trail must be at least ${formatDistance(MIN_TRACK_LENGTH_M, units)}.`,
    );
  }
}

/** Converts `line` to a new track. Throws a `FileError` with the reason if it cannot be one. */
export function createTrackDraft(
  line: GpxLine,
  waypoints: GpxWaypoint[],
  { now, units, createId }: ImportContext,
): TrackDraft {
  const extension = line.trackExtension;
  const exportedPath = extension ? restoreExportedPath(line) : null;
  const timedPath = exportedPath ?? buildRecordedPath(line, now);
  const path = timedPath ?? buildUntimedPath(line, extension?.laidStart ?? now);
  const lengthM = measureImportedPath(path, units);
  assertMinimumLength(lengthM, units);

  const isExported = exportedPath !== null && waypoints.every((waypoint) => waypoint.markerKind);
  const { markers, ...markerNotes } = buildImportedMarkers(
    { waypoints, path, lengthM, isExported },
    createId,
  );
  const track: Track = {
    id: createId(),
    name: getLineName(line) ?? DEFAULT_TRACK_NAME,
    type: extension?.type ?? "blood",
    bloodMl: extension?.bloodMl ?? null,
    laidStart: extension?.laidStart ?? path[0].t,
    laidEnd: extension?.laidEnd ?? path[path.length - 1].t,
    lengthM,
    outline: buildOutline(path),
    hidden: extension?.hidden ?? false,
    copiedFromId: extension?.id ?? null,
    originId: extension?.originId ?? null,
    layWeather: line.layWeather ?? null,
    notes: toFieldText(line.description, MAX_NOTES_LENGTH),
    startNote: toFieldText(extension?.startNote, MAX_NOTES_LENGTH),
    dogId: null,
    targetAgeH: extension?.targetAgeH ?? null,
    templateId: extension?.templateId ?? null,
    createdAt: now,
    path,
    markers,
  };
  return { ...markerNotes, track, needsLayingTime: !timedPath && !extension };
}

/** Shifts every time in `track` so that it begins at `laidStart`. */
export function setLayingTime(track: Track, laidStart: EpochMs): Track {
  const offsetMs = laidStart - track.laidStart;
  return {
    ...track,
    laidStart,
    laidEnd: track.laidEnd + offsetMs,
    path: track.path.map((point) => ({ ...point, t: point.t + offsetMs })),
    markers: track.markers.map((marker) => ({ ...marker, t: marker.t + offsetMs })),
  };
}
