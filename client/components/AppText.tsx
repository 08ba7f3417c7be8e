import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import { type ColorName, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

export type TextVariant = keyof typeof TYPOGRAPHY;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
}

/** Figures and titles are large already, and would not fit their rows at the phone's top sizes. */
const MAX_LARGE_TEXT_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;
const LARGE_FONT_SIZE = 20;

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  const isLarge = typography.fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[typography, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
