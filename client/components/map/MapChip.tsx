import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

/** A small panel that floats on a map. */
export function MapChip({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.chip, { backgroundColor: colors.page }, style]} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: SPACING.sm,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    boxShadow: FLOATING_SHADOW,
  },
});
