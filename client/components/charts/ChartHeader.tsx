import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "@/components/AppText";

interface ChartHeaderProps {
  title: string;
  /** The unit of the y axis. */
  unit?: string;
  /** The reading at the cursor, or a figure that sums the chart up. */
  value?: string;
}

export function ChartHeader({ title, unit, value }: ChartHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.unit}>
        {unit}
      </AppText>
      <AppText variant="smallStrong" numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  unit: { flexGrow: 1 },
  value: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
