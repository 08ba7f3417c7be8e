import { applyCorrections } from "@/lib/analysis/corrections";
import { getSampleAtTime } from "@/lib/analysis/cursor";
import type { WalkAnalysis } from "@/lib/analysis/types";
import type { MarkerVerdict, Track, Walk } from "@/lib/domain/records";
import { getMarkerStatus } from "@/lib/result/markerStatus";

import {
  createMarkerPins,
  createSegmentLines,
  createStartPin,
  mergeLayers,
} from "@/components/map/layers";
import type { LegendItem } from "@/components/map/MapLegend";
import type { MapLayers, MapLineKind, MapPin } from "@/components/map/types";

type Annotations = Pick<Walk, "events" | "markerOverrides">;

const LEGEND_ITEMS: LegendItem[] = [
  { kind: "trail", label: "Trail" },
  { kind: "walk", label: "Walk" },
  { kind: "outside", label: "Off" },
  { kind: "walkGap", label: "Gap" },
];

/** The lines and the corridor, which do not depend on the handler's corrections. */
export function createOverlayLayers(track: Pick<Track, "path">, analysis: WalkAnalysis): MapLayers {
  const { trailSegments, walkSegments, corridorM } = analysis;
  return {
    pins: [createStartPin(track.path[0])],
    lines: [
      ...createSegmentLines(trailSegments, { recorded: "trail", gap: "trailGap" }),
      ...createSegmentLines(walkSegments, { inside: "walk", outside: "outside", gap: "walkGap" }),
    ],
    corridor: { centerline: trailSegments.flatMap((segment) => segment.coordinates), corridorM },
  };
}

function createEventPins({ events }: Annotations, { samples }: WalkAnalysis): MapPin[] {
  return events.flatMap(({ id, kind, t }) => {
    const coordinate = getSampleAtTime(samples, t);
    return coordinate ? [{ type: "event", id, kind, coordinate }] : [];
  });
}

/** The markers with their corrected verdicts, and the handler's events. */
export function createAnnotationPins(walk: Annotations, analysis: WalkAnalysis): MapPin[] {
  const results = applyCorrections(analysis, walk);
  const verdicts: Record<string, MarkerVerdict> = {};
  for (const result of results) {
    const status = getMarkerStatus(result, analysis);
    if (status === "worked" || status === "passed") verdicts[result.marker.id] = status;
  }
  const markers = results.map((result) => result.marker);
  return [...createMarkerPins(markers, verdicts), ...createEventPins(walk, analysis)];
}

/** The walk over its trail. A result always reveals a hidden track. */
export function createResultLayers(
  track: Pick<Track, "path">,
  walk: Annotations,
  analysis: WalkAnalysis,
): MapLayers {
  return mergeLayers(createOverlayLayers(track, analysis), {
    pins: createAnnotationPins(walk, analysis),
  });
}

/** Names only the styles that `layers` draws. */
export function listLegendItems(layers: MapLayers): LegendItem[] {
  const kinds = new Set<MapLineKind>(layers.lines.map((line) => line.kind));
  return LEGEND_ITEMS.filter((item) => kinds.has(item.kind));
}
