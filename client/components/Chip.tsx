import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Action } from "@/hooks/useGuardedAction";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./icons/Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: Action;
  /** `checkbox` for a chip that a second tap clears. */
  role?: "radio" | "checkbox";
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  role = "radio",
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? "onAction" : "text";
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.action, borderColor: colors.action }
          : { borderColor: colors.border },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="smallStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZE.target,
    maxWidth: 240,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
