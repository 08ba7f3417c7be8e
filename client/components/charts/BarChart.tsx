import { max } from "d3-array";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "@/components/AppText";
import type { ChartBar } from "./types";

interface BarChartProps {
  bars: readonly ChartBar[];
  /** The value of a full bar; the largest value by default. */
  maxValue?: number;
  /** A colour value. */
  color: string;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

const BAR_HEIGHT = 10;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

/** The bars are horizontal, so that long labels and large text fit a phone's width. */
export function BarChart({
  bars,
  maxValue = max(bars, (bar) => bar.value) ?? 0,
  color,
  summary,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({ label, value, valueLabel, caption }) => (
        <View key={label} style={styles.bar}>
          <View style={styles.labels}>
            <AppText variant="smallStrong" style={styles.label}>
              {label}
              {caption && (
                <AppText variant="caption" color="textSecondary">
                  {`  ${caption}`}
                </AppText>
              )}
            </AppText>
            <AppText variant="smallStrong">{valueLabel}</AppText>
          </View>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect {...BAR_SHAPE} width="100%" fill={colors.border} />
            {value !== null && value > 0 && (
              <Rect {...BAR_SHAPE} width={`${100 * Math.min(1, value / maxValue)}%`} fill={color} />
            )}
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.lg },
  bar: { gap: 6 },
  labels: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  label: { flex: 1 },
});
