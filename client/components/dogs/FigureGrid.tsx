import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { type Figure, FigureRow } from "@/components/FigureRow";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

interface FigureGridProps {
  figures: Figure[];
}

/** A card of figures in two equal columns, with hairlines between them. */
export function FigureGrid({ figures }: FigureGridProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.grid}>
      {figures.map((figure, index) => (
        <View
          key={figure.label}
          style={[
            styles.cell,
            { borderColor: colors.border },
            index % 2 === 1 && styles.rightCell,
            index > 1 && styles.lowerCell,
          ]}
        >
          <FigureRow figures={[figure]} valueVariant="title" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: 0 },
  cell: { width: "50%", padding: SPACING.lg },
  rightCell: { borderLeftWidth: 1 },
  lowerCell: { borderTopWidth: 1 },
});
