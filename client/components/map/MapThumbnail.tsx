import { memo, type ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { getMapColors, PIN_COLORS } from "@/constants/mapColors";
import { MARKER_COLORS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { type Size, useLayoutSize } from "@/hooks/useLayoutSize";
import { createProjection, type PlanarPoint } from "@/lib/analysis/projection";
import { clamp } from "@/lib/numbers";
import type { Outline } from "@/lib/domain/geometry";

import { CasedPath } from "./CasedPath";
import { HiddenThumbnail } from "./HiddenThumbnail";
import { useCorridorColor, useLineStyles } from "./lineStyles";
import { MapGround } from "./MapGround";
import { toPathData } from "./svgPath";
import { fitViewport, toScreenPoint } from "./viewport";

interface MapThumbnailProps {
  /** Null for a hidden track, which draws no geometry. */
  trackOutline: Outline | null;
  walkOutline?: Outline | null;
  style?: StyleProp<ViewStyle>;
}

interface OutlineThumbnailProps {
  trackOutline: Outline;
  walkOutline: Outline;
  size: Size;
}

/** Lines have their full width in a thumbnail at least this tall and wide, in points. */
const FULL_WEIGHT_SIDE = 170;
const MIN_WEIGHT = 0.55;
const PADDING_FRACTION = 0.16;

function OutlineThumbnail({
  trackOutline,
  walkOutline,
  size,
}: OutlineThumbnailProps): ReactElement {
  const lineStyles = useLineStyles();
  const bandColor = useCorridorColor();
  const projection = createProjection({ lat: trackOutline[0][0], lon: trackOutline[0][1] });
  const projectOutline = (outline: Outline): PlanarPoint[] =>
    outline.map(([lat, lon]) => projection.project({ lat, lon }));
  const outlines = [projectOutline(trackOutline), projectOutline(walkOutline)];

  const side = Math.min(size.width, size.height);
  const weight = clamp(side / FULL_WEIGHT_SIDE, MIN_WEIGHT, 1);
  const margin = side * PADDING_FRACTION;
  const padding = { top: margin, right: margin, bottom: margin, left: margin };
  const viewport = fitViewport(outlines.flat(), size, padding);
  const [trail, walk] = outlines.map((points) =>
    points.map((point) => toScreenPoint(point, viewport)),
  );
  const trailData = toPathData([trail]);
  const [start, end] = [trail[0], trail[trail.length - 1]];
  const dot = { r: 6 * weight, stroke: PIN_COLORS.content, strokeWidth: 2 * weight };

  return (
    <Svg width={size.width} height={size.height}>
      <MapGround size={size} viewport={viewport} stepM={(30 * weight) / viewport.pointsPerM} />
      <CasedPath
        pathData={trailData}
        lineStyle={{ color: bandColor, width: 16, casingColor: null }}
        unitsPerPoint={weight}
      />
      <CasedPath pathData={trailData} lineStyle={lineStyles.trail} unitsPerPoint={weight} />
      {walk.length > 1 && (
        <CasedPath
          pathData={toPathData([walk])}
          lineStyle={lineStyles.walk}
          unitsPerPoint={weight}
        />
      )}
      <Circle {...dot} cx={end.x} cy={end.y} fill={MARKER_COLORS.blood} />
      <Circle {...dot} cx={start.x} cy={start.y} fill={PIN_COLORS.start} />
    </Svg>
  );
}

/** A static picture for lists and cards. It is decorative: the card beside it says what it is. */
export const MapThumbnail = memo(function MapThumbnail({
  trackOutline,
  walkOutline,
  style,
}: MapThumbnailProps): ReactElement {
  const { groundEdge } = getMapColors(useTheme().isDark);
  const { size, onLayout } = useLayoutSize();
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.thumbnail, { backgroundColor: groundEdge }, style]}
    >
      <View style={StyleSheet.absoluteFill}>
        {size &&
          (trackOutline?.length ? (
            <OutlineThumbnail
              trackOutline={trackOutline}
              walkOutline={walkOutline ?? []}
              size={size}
            />
          ) : (
            <HiddenThumbnail size={size} />
          ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { overflow: "hidden" },
});
