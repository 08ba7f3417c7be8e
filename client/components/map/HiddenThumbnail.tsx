import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { getMapColors, PIN_COLORS } from "@/constants/mapColors";
import { useTheme } from "@/contexts/ThemeContext";
import type { Size } from "@/hooks/useLayoutSize";

import { MapGround } from "./MapGround";
import { PinDisc } from "./PinDisc";

interface HiddenThumbnailProps {
  size: Size;
}

const MAX_DISC_SIZE = 48;
const RING_SCALES = [0.85, 1.3, 1.85, 2.5];
const FIXED_VIEWPORT = { topLeft: { x: 0, y: 0 }, pointsPerM: 1 };

/** The same picture for every hidden track: rings around a start, leading nowhere in particular. */
export function HiddenThumbnail({ size }: HiddenThumbnailProps): ReactElement {
  const { grid } = getMapColors(useTheme().isDark);
  const discSize = Math.min(MAX_DISC_SIZE, size.width / 2.2, size.height / 2.2);
  return (
    <View style={styles.picture}>
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <MapGround size={size} viewport={FIXED_VIEWPORT} stepM={discSize * 0.6} />
        {RING_SCALES.map((scale, index) => (
          <Circle
            key={scale}
            cx={size.width / 2}
            cy={size.height / 2}
            r={discSize * scale}
            fill={grid}
            fillOpacity={0.05}
            stroke={grid}
            strokeOpacity={0.6 / (index + 1)}
            strokeDasharray={[3, 4]}
          />
        ))}
      </Svg>
      <PinDisc color={PIN_COLORS.start} size={discSize} icon="eye-off" />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: "center", justifyContent: "center" },
});
