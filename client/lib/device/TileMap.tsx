import { memo, type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { type Region } from "react-native-maps";

import { orderLines } from "@/components/map/lineStyles";
import { Pin, PositionPin } from "@/components/map/Pin";
import type { MapLayers, MapViewProps } from "@/components/map/types";
import { useTheme } from "@/contexts/ThemeContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { getDistanceM } from "@/lib/analysis/projection";

import { TileCorridor, TileLine, TileMarker } from "./TileMapOverlays";
import { useTileCamera } from "./useTileCamera";

interface TileLayersProps {
  layers: MapLayers;
  /** Null until the map has reported its region. */
  pointsPerM: number | null;
}

/** A smaller relative change of scale does not redraw the corridor. */
const SCALE_TOLERANCE = 0.02;

function getRegionWidthM({ latitude: lat, longitudeDelta }: Region): number {
  return getDistanceM({ lat, lon: 0 }, { lat, lon: longitudeDelta });
}

const TileLayers = memo(function TileLayers({ layers, pointsPerM }: TileLayersProps): ReactElement {
  return (
    <>
      {layers.corridor && pointsPerM !== null && (
        <TileCorridor corridor={layers.corridor} pointsPerM={pointsPerM} />
      )}
      {orderLines(layers.lines).map(({ key, line }) => (
        <TileLine key={key} line={line} />
      ))}
      {layers.pins.map((pin) => (
        // Android draws a marker's view into a bitmap, so a new verdict needs a new marker.
        <TileMarker
          key={pin.type === "marker" ? `${pin.id}-${pin.verdict}` : pin.id}
          coordinate={pin.coordinate}
          zIndex={pin.type === "marker" ? 2 : 1}
        >
          <Pin pin={pin} />
        </TileMarker>
      ))}
    </>
  );
});

/** Apple Maps on iOS and Google Maps on Android, north up. */
export function TileMap(props: MapViewProps): ReactElement {
  const { layers, position, insets, baseLayer, isInteractive, onDetach, summary } = props;
  const { isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const { size, onLayout } = useLayoutSize();
  const scheme = isDark ? "dark" : "light";
  const [readyScheme, setReadyScheme] = useState<typeof scheme | null>(null);
  const [pointsPerM, setPointsPerM] = useState<number | null>(null);
  const isReady = readyScheme === scheme;
  useTileCamera(mapRef, isReady ? size : null, props);

  function updateScale(region: Region): void {
    const scale = (size?.width ?? 0) / getRegionWidthM(region);
    if (!Number.isFinite(scale)) return;
    if (pointsPerM === null || Math.abs(scale / pointsPerM - 1) > SCALE_TOLERANCE) {
      setPointsPerM(scale);
    }
  }

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.map}>
      <MapView
        // Android reads `userInterfaceStyle` only when the map is created.
        key={scheme}
        ref={mapRef}
        style={styles.map}
        mapType={baseLayer === "satellite" ? "satellite" : "standard"}
        userInterfaceStyle={scheme}
        // Keeps the provider's logo and legal link clear of the floating panels.
        mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        showsScale
        onMapReady={() => setReadyScheme(scheme)}
        onRegionChangeComplete={updateScale}
        onPanDrag={isInteractive ? onDetach : undefined}
        onDoublePress={isInteractive ? onDetach : undefined}
      >
        <TileLayers layers={layers} pointsPerM={pointsPerM} />
        {position && (
          <TileMarker coordinate={position.coordinate} zIndex={3}>
            <PositionPin kind={position.kind} />
          </TileMarker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
