import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useUnits } from "@/hooks/useUnits";
import type { Weather } from "@/lib/domain/records";

import { IconButton } from "@/components/IconButton";
import { BaseLayerButton } from "./BaseLayerButton";
import { fitLayers } from "./layers";
import { type LegendItem, MapLegend } from "./MapLegend";
import { PlainMap } from "./PlainMap";
import type { MapCamera, MapInsets, MapViewProps } from "./types";
import { useBaseLayer } from "@/hooks/map/useBaseLayer";
import { WindChip } from "./WindChip";

interface TrailMapProps extends Pick<MapViewProps, "layers" | "position" | "summary"> {
  /** Fits `layers` by default. */
  camera?: MapCamera;
  /** A change of this value returns to `camera` after the user has panned away. */
  cameraKey?: string | number;
  insets?: MapInsets;
  legend?: readonly LegendItem[];
  wind?: Weather | null;
  isInteractive?: boolean;
  /** Further buttons, after the map's own. */
  controls?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

/** The map that screens use: the user's choice of map view, with its controls. */
export function TrailMap({
  layers,
  camera,
  cameraKey = 0,
  insets = NO_INSETS,
  legend,
  wind,
  isInteractive = true,
  controls,
  style,
  ...viewProps
}: TrailMapProps): ReactElement {
  const { TileMap } = useServices().views;
  const units = useUnits();
  const { baseLayer } = useBaseLayer();
  const [detachedKey, setDetachedKey] = useState<string | null>(null);
  const activeCamera = useMemo(() => camera ?? fitLayers(layers), [camera, layers]);

  const notes = useLayoutSize();
  const notesHeight = notes.size?.height ?? 0;

  const viewKey = `${baseLayer === "plain"}-${cameraKey}`;
  const isDetached = detachedKey === viewKey;
  if (detachedKey !== null && !isDetached) setDetachedKey(null);
  const MapView = TileMap && baseLayer !== "plain" ? TileMap : PlainMap;

  return (
    <View style={[styles.map, !StyleSheet.flatten(style)?.height && styles.fill, style]}>
      {baseLayer && (
        <MapView
          {...viewProps}
          layers={layers}
          camera={activeCamera}
          insets={{ ...insets, top: insets.top + notesHeight }}
          units={units}
          baseLayer={baseLayer}
          isInteractive={isInteractive}
          isDetached={isDetached}
          onDetach={() => setDetachedKey(viewKey)}
        />
      )}
      <View onLayout={notes.onLayout} style={[styles.notes, { top: insets.top + SPACING.sm }]}>
        {legend && <MapLegend items={legend} />}
        {wind && <WindChip wind={wind} units={units} />}
      </View>
      {isInteractive && (
        <View style={[styles.controls, { bottom: insets.bottom + SPACING.sm }]}>
          {isDetached && (
            <IconButton
              label="Re-centre map"
              icon="crosshair"
              variant="floating"
              onPress={() => setDetachedKey(null)}
            />
          )}
          {TileMap && <BaseLayerButton />}
          {controls}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
  fill: { flex: 1 },
  notes: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    alignItems: "flex-start",
    gap: SPACING.sm,
    pointerEvents: "none",
  },
  controls: { position: "absolute", right: SPACING.md, flexDirection: "row", gap: SPACING.sm },
});
