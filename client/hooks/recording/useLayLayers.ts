import { useMemo } from "react";

import { createMarkerPins, createStartLayers, mergeLayers } from "@/components/map/layers";
import type { MapLayers } from "@/components/map/types";
import type { LiveRecording } from "@/lib/recording/state";

import { useLiveLayers } from "./useLiveLayers";

export function useLayLayers({ markers, polylines }: LiveRecording): MapLayers {
  const { start } = polylines;
  const base = useMemo(() => {
    const markerLayers = { lines: [], pins: createMarkerPins(markers) };
    return start ? mergeLayers(createStartLayers(start), markerLayers) : markerLayers;
  }, [start, markers]);
  return useLiveLayers(base, polylines, "trail");
}
