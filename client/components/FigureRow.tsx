import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_TEXT_SCALE } from "@/constants/textScale";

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

const DIVIDER_WIDTH = 1;

/** Figures that do not fit the row move to a further one; three fit a small phone. */
export function FigureRow({ figures, valueVariant = "figure" }: FigureRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        {figures.map(({ label, value, unit, note }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[`${label}:`, value, unit, note].filter(Boolean).join(" ")}
            style={[styles.figure, { borderColor: colors.border }]}
          >
            <AppText variant={valueVariant}>
              {value}
              {unit && <AppText variant="smallStrong">{unit === "%" ? unit : ` ${unit}`}</AppText>}
            </AppText>
            <AppText
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
            >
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
    </View>
  );
}

const styles = StyleSheet.create({
  // Every figure has a divider on its left. The frame cuts off the first one of each row.
  frame: { overflow: "hidden" },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
    marginLeft: -(SPACING.md + DIVIDER_WIDTH),
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingLeft: SPACING.md,
    borderLeftWidth: DIVIDER_WIDTH,
  },
});
