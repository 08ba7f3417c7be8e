import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { TONE_COLORS } from "@/constants/tones";
import { useTheme } from "@/contexts/ThemeContext";
import { type Outcome, OUTCOMES } from "@/lib/domain/records";
import { OUTCOME_LABELS } from "@/lib/format/labels";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/icons/Icon";
import { OUTCOME_STYLES } from "@/components/OutcomeBadge";
import { Touchable } from "@/components/Touchable";
import { MAX_TEXT_SCALE } from "@/constants/textScale";

interface OutcomePickerProps {
  value: Outcome | null;
  onChange: (outcome: Outcome) => void;
}

export function OutcomePicker({ value, onChange }: OutcomePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Outcome" style={styles.picker}>
      {OUTCOMES.map((outcome) => {
        const { tone, icon } = OUTCOME_STYLES[outcome];
        const { content } = TONE_COLORS[tone];
        const isSelected = outcome === value;
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(outcome)}
            style={[
              styles.option,
              isSelected
                ? { backgroundColor: colors[content], borderColor: colors[content] }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Icon name={icon} size={18} color={isSelected ? "page" : content} />
            <AppText
              variant="captionStrong"
              color={isSelected ? "page" : "text"}
              align="center"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}
            >
              {OUTCOME_LABELS[outcome]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, flexDirection: "row", gap: SPACING.xs },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 62,
    minHeight: SIZE.button,
    padding: 2,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
