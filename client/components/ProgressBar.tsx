import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { clamp } from "@/lib/numbers";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; larger values show as full. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = "action" }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * clamp(fraction, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
