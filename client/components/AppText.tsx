import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import { MAX_TEXT_SCALE } from "@/constants/textScale";

import { type ColorName, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

export type TextVariant = keyof typeof TYPOGRAPHY;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
}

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
      maxFontSizeMultiplier={isLarge ? MAX_TEXT_SCALE.compact : MAX_TEXT_SCALE.body}
      style={[typography, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
