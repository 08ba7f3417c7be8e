import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText, type TextVariant } from "./AppText";

export interface Figure {
  label: string;
  value: string;
  unit?: string;
  note?: string;
}

interface FigureRowProps {
  figures: Figure[];
  valueVariant?: TextVariant;
}

const MAX_LABEL_SCALE = 1.3;

/** Up to three figures fit a small phone's row; four fit when they are short. */
export function FigureRow({ figures, valueVariant = "figure" }: FigureRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit, note }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[`${label}:`, value, unit, note].filter(Boolean).join(" ")}
          style={[styles.figure, index > 0 && [styles.divided, { borderColor: colors.border }]]}
        >
          <AppText variant={valueVariant} numberOfLines={1} adjustsFontSizeToFit>
            {value}
            {unit && <AppText variant="smallStrong">{unit === "%" ? unit : ` ${unit}`}</AppText>}
          </AppText>
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {label}
          </AppText>
          {note && (
            <AppText variant="caption" color="textSecondary">
              {note}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  figure: { flexGrow: 1, flexShrink: 1, gap: 2 },
  divided: { paddingLeft: SPACING.md, borderLeftWidth: 1 },
});
