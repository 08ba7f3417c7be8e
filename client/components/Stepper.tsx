import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SIZE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => unknown;
}

/** Moves `value` to the next multiple of `step`, within `min` and `max`. */
export function Stepper({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const previousValue = Math.max(min, (Math.ceil(value / step) - 1) * step);
  const nextValue = Math.min(max, (Math.floor(value / step) + 1) * step);
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.stepper, { backgroundColor: colors.raised }]}
    >
      <IconButton
        label={`Decrease ${label.toLowerCase()}`}
        icon="minus"
        variant="plain"
        size={SIZE.input}
        disabled={value <= min}
        onPress={() => onChange(previousValue)}
      />
      <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        label={`Increase ${label.toLowerCase()}`}
        icon="plus"
        variant="plain"
        size={SIZE.input}
        disabled={value >= max}
        onPress={() => onChange(nextValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.pill },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 52 },
});
