import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_TEXT_SCALE } from "@/constants/textScale";

import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./icons/Icon";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  /** Null selects nothing. */
  value: Value | null;
  onChange: (value: Value) => unknown;
  /** `tabs` switches views; `choice` sets a value. */
  kind?: "choice" | "tabs";
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  kind = "choice",
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isTabs = kind === "tabs";
  return (
    <View
      role={isTabs ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.raised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onAction" : "text";
        return (
          <Touchable
            key={option.label}
            role={isTabs ? "tab" : "radio"}
            {...(isTabs ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.action }]}
          >
            {option.icon && <Icon name={option.icon} color={color} />}
            <AppText
              variant={options.length > 3 ? "captionStrong" : "smallStrong"}
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", padding: 3, borderRadius: RADIUS.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: SIZE.target,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md - 3,
  },
});
