import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { getMapColors } from "@/constants/mapColors";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Units } from "@/lib/domain/records";
import { formatShortDistance } from "@/lib/format/units";

import { getGridStepM } from "./grid";

interface MapScaleProps {
  pointsPerM: number;
  units: Units;
  /** The distance from the bottom of the map, in points. */
  bottom: number;
}

/** Keeps the scale legible where a line or a pin passes beneath it. */
const BACKING_ALPHA = "D9";

/** The north arrow, and a scale bar as long as a grid square. */
export const MapScale = memo(function MapScale({
  pointsPerM,
  units,
  bottom,
}: MapScaleProps): ReactElement {
  const { ink, casing, groundCentre } = getMapColors(useTheme().isDark);
  const stepM = getGridStepM(pointsPerM, units);
  const textStyle = { color: ink };
  return (
    <View
      aria-hidden
      style={[styles.scale, { bottom, backgroundColor: `${groundCentre}${BACKING_ALPHA}` }]}
    >
      <Svg width={12} height={15}>
        <Path d="M6 1L11 14L6 11L1 14Z" fill={casing} stroke={ink} strokeLinejoin="round" />
        <Path d="M6 1V11L1 14Z" fill={ink} />
      </Svg>
      <AppText variant="captionStrong" allowFontScaling={false} style={textStyle}>
        N
      </AppText>
      <View
        style={[
          styles.bar,
          { width: stepM * pointsPerM, borderColor: ink, backgroundColor: casing },
        ]}
      >
        <View style={[styles.filledHalf, { backgroundColor: ink }]} />
      </View>
      <AppText variant="captionStrong" allowFontScaling={false} style={textStyle}>
        {formatShortDistance(stepM, units)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  scale: {
    position: "absolute",
    left: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    pointerEvents: "none",
  },
  bar: { height: 5, marginLeft: SPACING.sm, borderWidth: 1 },
  filledHalf: { width: "50%", height: "100%" },
});
