import type { Point } from "@/lib/domain/geometry";
import { MAX_MARKERS, MAX_NOTES_LENGTH } from "@/lib/domain/limits";
import { type Marker, MARKER_KINDS, type MarkerKind } from "@/lib/domain/records";
import { addEndMarker } from "@/lib/recording/layDraft";

import { FileError } from "@/lib/files/errors";
import type { GpxWaypoint } from "@/lib/files/gpx/types";
import { toFieldText } from "./text";
import { createTrailMatcher } from "./trailMatcher";

type MarkerContent = Omit<Marker, "id" | "seq">;

export interface ImportedMarkers {
  markers: Marker[];
  /** Waypoints that are too far from the path to be its markers. */
  skippedWaypointCount: number;
  hasAddedEndMarker: boolean;
}

/** What layers call their waypoints in English, German, Swedish, Norwegian and Finnish. */
const KIND_PATTERNS: Partial<Record<MarkerKind, RegExp>> = {
  wound: /wound|wundbett|sårleie|sårlega|makaus|makuu/i,
  blood: /blood|schwei(?:ß|ss)|\bblod|\bveri/i,
  corner: /corner|haken|winkel|vinkel|kulma/i,
  stop: /\bstopp?(?:ing)?\b/i,
};

function inferMarkerKind({ name, type }: GpxWaypoint): MarkerKind {
  const label = `${name ?? ""} ${type ?? ""}`.normalize();
  return MARKER_KINDS.find((kind) => KIND_PATTERNS[kind]?.test(label)) ?? "other";
}

function getMarkerNote({ markerKind, name, description }: GpxWaypoint): string | null {
  // The name of an exported marker only repeats its number and kind.
  const parts = markerKind ? [description] : [...new Set([name?.trim(), description?.trim()])];
  return toFieldText(parts.filter(Boolean).join(": "), MAX_NOTES_LENGTH);
}

function toMarkerContent(waypoint: GpxWaypoint, t: number): MarkerContent {
  const kind = waypoint.markerKind ?? inferMarkerKind(waypoint);
  return { lat: waypoint.lat, lon: waypoint.lon, t, kind, note: getMarkerNote(waypoint) };
}

/** A device exports all its waypoints with every track, so only those beside `path` are kept. */
function matchWaypoints(waypoints: GpxWaypoint[], path: Point[]): MarkerContent[] {
  const matchTrail = createTrailMatcher(path);
  const [start, end] = [path[0].t, path[path.length - 1].t];
  return waypoints
    .flatMap((waypoint) => {
      const match = matchTrail(waypoint);
      if (!match) return [];
      // A waypoint's own time tells the passes apart where the trail crosses itself.
      const { t = 0 } = waypoint;
      return { ...match, waypoint, t: t >= start && t <= end ? t : match.t };
    })
    .sort((left, right) => left.t - right.t || left.trailDistanceM - right.trailDistanceM)
    .map(({ waypoint, t }) => toMarkerContent(waypoint, t));
}

interface MarkerSource {
  waypoints: GpxWaypoint[];
  path: Point[];
  lengthM: number;
  /** Whether the file is as Spoorline wrote it, so that every waypoint is a marker, in order. */
  isExported: boolean;
}

export function buildImportedMarkers(
  { waypoints, path, lengthM, isExported }: MarkerSource,
  createId: () => string,
): ImportedMarkers {
  const end = path[path.length - 1].t;
  const contents = isExported
    ? waypoints.map((waypoint) => toMarkerContent(waypoint, waypoint.t ?? end))
    : matchWaypoints(waypoints, path);
  if (contents.length > MAX_MARKERS) {
    throw new FileError(
      `This track has ${contents.length} waypoints along it, and a trail can have ${MAX_MARKERS} markers.`,
    );
  }
  const markers = contents.map((content, index) => ({
    ...content,
    id: createId(),
    seq: index + 1,
  }));
  const hasAddedEndMarker = markers.length === 0;
  const layDraft = { laidStart: path[0].t, path, markers, lengthM };
  return {
    markers: hasAddedEndMarker ? addEndMarker(layDraft, createId()).markers : markers,
    hasAddedEndMarker,
    skippedWaypointCount: waypoints.length - markers.length,
  };
}
