import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Action } from "@/hooks/useGuardedAction";

import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  onPress?: Action;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADIUS.card },
});
