import { groups } from "d3-array";

import { buildPathSegments, simplifyPath } from "@/lib/analysis/display";
import type { LineSegment } from "@/lib/analysis/types";
import type { Coordinate, Point } from "@/lib/domain/geometry";
import type { Marker, MarkerVerdict, Track } from "@/lib/domain/records";

import type { MapCamera, MapLayers, MapLine, MapLineKind, MapPin } from "./types";

type MarkerVerdicts = Record<string, MarkerVerdict>;

const GAP_KINDS = { trail: "trailGap", walk: "walkGap", otherWalk: "otherWalkGap" } as const;

/** Gathers `segments` into one line for each style that `lineKinds` maps them to. */
export function createSegmentLines<Kind extends string>(
  segments: readonly LineSegment<Kind>[],
  lineKinds: Record<Kind, MapLineKind>,
): MapLine[] {
  return groups(segments, (segment) => lineKinds[segment.kind]).map(([kind, members]) => ({
    kind,
    polylines: members.map((segment) => segment.coordinates),
  }));
}

/** Simplifies `path` for display, with its GPS gaps dashed. */
export function createPathLines(path: Point[], kind: keyof typeof GAP_KINDS): MapLine[] {
  return createSegmentLines(buildPathSegments(path), { recorded: kind, gap: GAP_KINDS[kind] });
}

export function createMarkerPins(markers: readonly Marker[], verdicts?: MarkerVerdicts): MapPin[] {
  return markers.map(({ id, seq, kind, lat, lon }) => ({
    type: "marker",
    id,
    seq,
    kind,
    coordinate: { lat, lon },
    verdict: verdicts?.[id],
  }));
}

export function createStartPin({ lat, lon }: Coordinate, hasLabel = false): MapPin {
  return { type: "start", id: "start", coordinate: { lat, lon }, hasLabel };
}

export function createStartLayers(start: Coordinate): MapLayers {
  return { lines: [], pins: [createStartPin(start, true)] };
}

export function mergeLayers(base: MapLayers, extra: Partial<MapLayers>): MapLayers {
  return {
    lines: [...base.lines, ...(extra.lines ?? [])],
    pins: [...base.pins, ...(extra.pins ?? [])],
    corridor: extra.corridor ?? base.corridor,
  };
}

/** A hidden track gives its start pin only, so a camera fitted to the layers reveals nothing. */
export function createTrackLayers(
  { path, markers, hidden }: Pick<Track, "path" | "markers" | "hidden">,
  { corridorM }: { corridorM?: number } = {},
): MapLayers {
  if (path.length === 0) return { lines: [], pins: [] };
  if (hidden) return createStartLayers(path[0]);
  return {
    lines: createPathLines(path, "trail"),
    pins: [createStartPin(path[0]), ...createMarkerPins(markers)],
    corridor: corridorM === undefined ? undefined : { centerline: simplifyPath(path), corridorM },
  };
}

/** A camera that shows every line and pin of `layers`. */
export function fitLayers({ lines, pins }: MapLayers): MapCamera {
  return {
    mode: "fit",
    coordinates: [
      ...pins.map((pin) => pin.coordinate),
      ...lines.flatMap((line) => line.polylines.flat()),
    ],
  };
}

/** A coordinate that `camera` shows, or null when it shows nothing. */
export function getCameraAnchor(camera: MapCamera): Coordinate | null {
  return camera.mode === "follow" ? camera.center : (camera.coordinates[0] ?? null);
}
