import { NavigationContext } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, SPACING } from "@/constants/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export interface ScreenHeaderProps {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  isTab = false,
  headerRight,
}: ScreenHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  // The sign-in screens render outside the navigator.
  const navigation = useContext(NavigationContext);
  const goBack = isTab ? undefined : navigation?.goBack;
  return (
    <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      {goBack && <IconButton label="Back" icon="chevron-left" onPress={goBack} />}
      <AppText
        role="heading"
        variant={isTab ? "display" : "heading"}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{headerRight}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minHeight: SIZE.target },
});
