import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness?: number;
  color?: ColorName;
  /** Centred inside the ring. It must state the value, since the ring itself is decorative. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  thickness = Math.round(size / 9),
  color = "action",
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const centre = size / 2;
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, fill: "none", strokeWidth: thickness };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});
