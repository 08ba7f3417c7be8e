import { useMemo } from "react";

import { createTrackLayers } from "@/components/map/layers";
import type { MapLayers } from "@/components/map/types";
import type { Track } from "@/lib/domain/records";
import type { LivePolylines } from "@/lib/recording/liveLine";

import { useLiveLayers } from "./useLiveLayers";

/** Of a hidden track, only the start pin is included. */
export function useWalkLayers(
  track: Track | null | undefined,
  corridorM: number,
  polylines: LivePolylines,
): MapLayers {
  const base = useMemo(
    () => (track ? createTrackLayers(track, { corridorM }) : { lines: [], pins: [] }),
    [track, corridorM],
  );
  return useLiveLayers(base, polylines, "walk");
}
