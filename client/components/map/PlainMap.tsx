import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { getMapColors } from "@/constants/mapColors";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { type Size, useLayoutSize } from "@/hooks/useLayoutSize";
import { createProjection, type Projection } from "@/lib/analysis/projection";

import { getGridStepM } from "./grid";
import { getCameraAnchor } from "./layers";
import { MapScale } from "./MapScale";
import { PositionPin } from "./Pin";
import { getPinScale } from "./pinLayout";
import { PlainMapCanvas } from "./PlainMapCanvas";
import { PinAnchor, PlainMapPins } from "./PlainMapPins";
import type { MapCamera, MapViewProps } from "./types";
import { useMapGesture } from "@/hooks/map/useMapGesture";
import { getCameraViewport, toScreenPoint } from "./viewport";

interface MeasuredMapProps extends MapViewProps {
  size: Size;
}

/** The origin is rounded to this step, so that a moving camera rarely reprojects the lines. */
const ORIGIN_STEP_DEG = 0.1;

function useCameraProjection(camera: MapCamera): Projection {
  const anchor = getCameraAnchor(camera) ?? { lat: 0, lon: 0 };
  const lat = Math.round(anchor.lat / ORIGIN_STEP_DEG) * ORIGIN_STEP_DEG;
  const lon = Math.round(anchor.lon / ORIGIN_STEP_DEG) * ORIGIN_STEP_DEG;
  return useMemo(() => createProjection({ lat, lon }), [lat, lon]);
}

function MeasuredMap(props: MeasuredMapProps): ReactElement {
  const { layers, camera, position, units, size } = props;
  const { top, bottom } = props.insets;
  const projection = useCameraProjection(camera);
  const pinScale = getPinScale(size, props.insets);
  const cameraViewport = useMemo(
    () => getCameraViewport(camera, projection, size, { top, bottom }, pinScale),
    [camera, projection, size, top, bottom, pinScale],
  );
  const { gesture, viewport } = useMapGesture(cameraViewport, props);
  const frame = { projection, viewport, size };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <PlainMapCanvas
          {...frame}
          layers={layers}
          gridStepM={getGridStepM(viewport.pointsPerM, units)}
        />
        <MapScale pointsPerM={viewport.pointsPerM} units={units} bottom={bottom + SPACING.sm} />
        <View aria-hidden style={styles.pins}>
          <PlainMapPins {...frame} pins={layers.pins} scale={pinScale} />
          {position && (
            <PinAnchor
              {...toScreenPoint(projection.project(position.coordinate), viewport)}
              scale={pinScale}
            >
              <PositionPin kind={position.kind} />
            </PinAnchor>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

/** A map that needs no tiles: the recorded lines on a distance grid, north up. */
export function PlainMap(props: MapViewProps): ReactElement {
  const { groundEdge } = getMapColors(useTheme().isDark);
  const { size, onLayout } = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={props.summary}
      onLayout={onLayout}
      style={[styles.map, { backgroundColor: groundEdge }]}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  pins: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
