import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { MAX_TEXT_SCALE } from "@/constants/textScale";

import { type ColorName, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { type Action, useGuardedAction } from "@/hooks/useGuardedAction";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./icons/Icon";
import { Touchable } from "./Touchable";

export type ButtonVariant = "primary" | "secondary" | "outline" | "ghost" | "danger";

export interface ButtonProps {
  label: string;
  onPress: Action;
  variant?: ButtonVariant;
  size?: "small" | "regular" | "large";
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: "onAction", fill: "action" },
  secondary: { content: "text", fill: "raised" },
  outline: { content: "action" },
  ghost: { content: "action" },
  danger: { content: "onDanger", fill: "danger" },
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  disabled,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { runAction, isPending } = useGuardedAction(onPress);
  const { content, fill } = VARIANT_COLORS[variant];
  const isBusy = isLoading || isPending;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : runAction}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        variant === "outline" && { borderWidth: 1.5, borderColor: colors.action },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={size === "small" ? 16 : 20} color={content} />
      )}
      <AppText
        variant={size === "small" ? "smallStrong" : "bodyStrong"}
        color={content}
        align="center"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.button}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: SIZE.target, paddingHorizontal: SPACING.lg },
  regular: { minHeight: SIZE.button, paddingHorizontal: SPACING.xl },
  large: { minHeight: SIZE.gloveTarget, paddingHorizontal: SPACING.xxl },
  label: { flexShrink: 1 },
});
