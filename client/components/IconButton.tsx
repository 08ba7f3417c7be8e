import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FLOATING_SHADOW, RADIUS, SIZE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Action } from "@/hooks/useGuardedAction";

import { Icon, type IconName } from "./icons/Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: Action;
  /** `floating` is for use on a map. */
  variant?: "filled" | "plain" | "floating" | "primary";
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = "filled",
  size = SIZE.target,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles = {
    filled: { backgroundColor: colors.surface },
    plain: undefined,
    floating: { backgroundColor: colors.page, boxShadow: FLOATING_SHADOW },
    primary: { backgroundColor: colors.action },
  };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { width: size, height: size }, variantStyles[variant]]}
    >
      <Icon name={icon} color={variant === "primary" ? "onAction" : "text"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
