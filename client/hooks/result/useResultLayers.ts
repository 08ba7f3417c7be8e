import { useMemo } from "react";

import { simplifyPath } from "@/lib/analysis/display";
import { trimPath } from "@/lib/analysis/path";
import type { Excursion } from "@/lib/analysis/types";

import { fitLayers, mergeLayers } from "@/components/map/layers";
import type { MapCamera, MapLayers, MapLine } from "@/components/map/types";
import { createAnnotationPins, createOverlayLayers } from "@/components/result/resultLayers";
import type { ResultProps } from "@/components/result/types";

interface ResultLayers {
  layers: MapLayers;
  camera: MapCamera;
}

/** Shows the trail on either side of a selected excursion. */
const CONTEXT_MS = 30_000;

/** Each part is memoised by itself, so that a correction or a selection keeps the drawn lines. */
export function useResultLayers(
  { track, walk, analysis }: Pick<ResultProps, "track" | "walk" | "analysis">,
  excursion: Excursion | undefined,
): ResultLayers {
  const { path, events, markerOverrides } = walk;
  const trackPath = track.path;
  const overlay = useMemo(
    () => createOverlayLayers({ path: trackPath }, analysis),
    [trackPath, analysis],
  );
  const pins = useMemo(
    () => createAnnotationPins({ events, markerOverrides }, analysis),
    [events, markerOverrides, analysis],
  );
  const layers = useMemo(() => {
    const lines: MapLine[] = excursion
      ? [{ kind: "highlight", polylines: [simplifyPath(trimPath(path, excursion))] }]
      : [];
    return mergeLayers(overlay, { lines, pins });
  }, [overlay, pins, path, excursion]);
  const camera = useMemo((): MapCamera => {
    if (!excursion) return fitLayers(overlay);
    const context = { start: excursion.start - CONTEXT_MS, end: excursion.end + CONTEXT_MS };
    return { mode: "fit", coordinates: trimPath(path, context) };
  }, [overlay, path, excursion]);
  return { layers, camera };
}
