import { useMemo } from "react";

import { mergeLayers } from "@/components/map/layers";
import type { MapLayers, MapLine } from "@/components/map/types";
import type { LivePolylines } from "@/lib/recording/liveLine";

/** Adds the growing line to `base`. Only the short tail is a new line after a typical fix. */
export function useLiveLayers(
  base: MapLayers,
  { settled, gaps, tail }: LivePolylines,
  kind: "trail" | "walk",
): MapLayers {
  const settledLines = useMemo<MapLine[]>(
    () => [
      { kind, polylines: settled },
      { kind: `${kind}Gap`, polylines: gaps },
    ],
    [kind, settled, gaps],
  );
  return useMemo(() => {
    const tailLine = { kind, polylines: tail.length > 1 ? [tail] : [] };
    return mergeLayers(base, { lines: [...settledLines, tailLine] });
  }, [base, kind, settledLines, tail]);
}
