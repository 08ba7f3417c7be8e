import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { ContourLines } from "@/components/tracks/ContourLines";
import { BRAND, RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme } from "@/contexts/ThemeContext";

interface FriendHeadingProps {
  displayName: string;
}

export function FriendHeading({ displayName }: FriendHeadingProps): ReactElement {
  return (
    <View style={styles.card}>
      <ContourLines />
      <FixedTheme scheme="light">
        <Avatar name={displayName} size={60} />
      </FixedTheme>
      <FixedTheme scheme="dark">
        <View style={styles.text}>
          <AppText variant="label" color="action">
            Training partner
          </AppText>
          <AppText variant="heading" role="heading" numberOfLines={3}>
            {displayName}
          </AppText>
        </View>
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
  text: { flex: 1, gap: 2 },
});
