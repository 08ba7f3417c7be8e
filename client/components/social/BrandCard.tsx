import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ContourLines } from "@/components/icons/ContourLines";
import { BRAND, RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme } from "@/contexts/ThemeContext";

interface BrandCardProps extends PropsWithChildren {
  picture: ReactElement;
}

/** A green card with a picture beside its content, the same in both themes. */
export function BrandCard({ picture, children }: BrandCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <ContourLines />
      <FixedTheme scheme="light">{picture}</FixedTheme>
      <FixedTheme scheme="dark">
        <View style={styles.content}>{children}</View>
      </FixedTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: BRAND.green,
    overflow: "hidden",
  },
  content: { flex: 1, gap: 2 },
});
