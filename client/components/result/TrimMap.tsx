import { type ReactElement, useMemo } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useUnits } from "@/hooks/useUnits";
import { simplifyPath } from "@/lib/analysis/display";
import { describeOverlay } from "@/lib/result/descriptions";

import { fitLayers, mergeLayers } from "@/components/map/layers";
import type { LegendItem } from "@/components/map/MapLegend";
import { TrailMap } from "@/components/map/TrailMap";
import type { MapLine } from "@/components/map/types";
import { createOverlayLayers } from "./resultLayers";
import type { ResultProps } from "./types";

interface TrimMapProps extends Pick<ResultProps, "track" | "walk" | "analysis"> {
  style: StyleProp<ViewStyle>;
}

const LEGEND: LegendItem[] = [
  { kind: "trail", label: "Trail" },
  { kind: "walk", label: "Kept" },
  { kind: "trimmed", label: "Cut" },
];

/** The kept part of a walk over its whole recording, in a frame that a trim does not move. */
export function TrimMap({ track, walk, analysis, style }: TrimMapProps): ReactElement {
  const units = useUnits();
  const recording = useMemo(
    (): MapLine => ({ kind: "trimmed", polylines: [simplifyPath(walk.path)] }),
    [walk.path],
  );
  const camera = useMemo(
    () => fitLayers({ lines: [recording, { kind: "trail", polylines: [track.path] }], pins: [] }),
    [recording, track.path],
  );
  const layers = useMemo(
    () => mergeLayers(createOverlayLayers(track, analysis), { lines: [recording] }),
    [track, analysis, recording],
  );
  return (
    <TrailMap
      layers={layers}
      camera={camera}
      legend={LEGEND}
      summary={describeOverlay(analysis.metrics, units)}
      style={style}
    />
  );
}
