import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FLOATING_SHADOW, RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { CARD_SIZE } from "./ImageCard";

interface CardPreviewProps {
  /** A card of `CARD_SIZE`. */
  children: ReactNode;
}

/** Scales the card to the space that is left. A capture ignores the transforms of its ancestors. */
export function CardPreview({ children }: CardPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const scale = size && Math.min(size.width / CARD_SIZE.width, size.height / CARD_SIZE.height);
  return (
    <View onLayout={onLayout} style={styles.space}>
      {scale !== null && (
        <View style={[styles.frame, { borderColor: colors.border, transform: [{ scale }] }]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, minHeight: 280, alignItems: "center", justifyContent: "center" },
  frame: {
    position: "absolute",
    borderWidth: 1,
    borderRadius: RADIUS.md,
    boxShadow: FLOATING_SHADOW,
    overflow: "hidden",
  },
});
