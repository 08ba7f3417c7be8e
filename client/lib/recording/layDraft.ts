import { bisector } from "d3-array";

import { getPathLengthM } from "@/lib/analysis/odometer";
import { buildPath, trimPath } from "@/lib/analysis/path";
import { getDistanceM } from "@/lib/analysis/projection";
import type { EpochMs, Point, TimeRange } from "@/lib/domain/geometry";
import { MAX_MARKERS, MIN_TRACK_LENGTH_M } from "@/lib/domain/limits";
import type { Marker } from "@/lib/domain/records";
import { clamp } from "@/lib/numbers";

import type { DraftEdits, RecordingData } from "./types";

/** A laid trail before it is saved. */
export interface LayDraft {
  laidStart: EpochMs;
  path: Point[];
  markers: Marker[];
  lengthM: number;
}

type DraftProblem = "too_short" | "no_marker";

/** Path points are about 3 m apart, so a larger offset means that the marker's fix was wrong. */
const MAX_MARKER_OFFSET_M = 10;

const pointsByTime = bisector((point: Point) => point.t);

/**
 * A marker that was placed on a position spike, or while GPS was lost, moves to the path point
 * that is nearest in time. Each marker's time is kept within the path's.
 */
function alignMarker(marker: Marker, path: readonly Point[]): Marker {
  const point = path[pointsByTime.center(path, marker.t)];
  const { lat, lon } = getDistanceM(marker, point) > MAX_MARKER_OFFSET_M ? point : marker;
  const t = clamp(marker.t, path[0].t, path[path.length - 1].t);
  return { ...marker, lat, lon, t };
}

export function buildLayDraft({ recording, fixes, markers }: RecordingData): LayDraft {
  const path = buildPath(fixes, recording.start);
  return {
    laidStart: recording.start,
    path,
    markers: path.length > 0 ? markers.map((marker) => alignMarker(marker, path)) : [],
    lengthM: getPathLengthM(path),
  };
}

/** The edits that apply to `draft`. A cut of the end lapses once laying has continued past it. */
export function restoreDraftEdits(draft: LayDraft, stored: DraftEdits | undefined): DraftEdits {
  const pathEnd = draft.path.at(-1)?.t ?? draft.laidStart;
  if (!stored) return { trim: null, hasEndMarker: false, pathEnd };
  if (stored.pathEnd === pathEnd) return stored;
  return { ...stored, pathEnd, trim: stored.trim && { start: stored.trim.start, end: pathEnd } };
}

/** Keeps the points and markers within `trim`; null keeps all. */
export function trimLayDraft(draft: LayDraft, trim: TimeRange | null): LayDraft {
  if (!trim) return draft;
  const path = trimPath(draft.path, trim);
  const markers = draft.markers
    .filter((marker) => marker.t >= trim.start && marker.t <= trim.end)
    .map((marker, index) => ({ ...marker, seq: index + 1 }));
  const isStartCut = path.length > 0 && path[0] !== draft.path[0];
  const laidStart = isStartCut ? path[0].t : draft.laidStart;
  return { laidStart, path, markers, lengthM: getPathLengthM(path) };
}

export function addEndMarker(draft: LayDraft, markerId: string): LayDraft {
  const end = draft.path.at(-1);
  if (!end || draft.markers.length >= MAX_MARKERS) return draft;
  const marker: Marker = {
    id: markerId,
    seq: draft.markers.length + 1,
    kind: "other",
    lat: end.lat,
    lon: end.lon,
    t: end.t,
    note: "End of the trail",
  };
  return { ...draft, markers: [...draft.markers, marker] };
}

export function getDraftProblem({ lengthM, markers }: LayDraft): DraftProblem | null {
  if (lengthM < MIN_TRACK_LENGTH_M) return "too_short";
  return markers.length === 0 ? "no_marker" : null;
}
