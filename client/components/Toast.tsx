import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Icon } from "./icons/Icon";

interface ToastProps {
  message: string;
  isError: boolean;
}

export function Toast({ message, isError }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The toast library applies the safe area on iOS only.
  const marginTop = SPACING.sm + (Platform.OS === "ios" ? 0 : insets.top);
  return (
    <FixedTheme scheme="dark">
      <View role={isError ? "alert" : "status"} style={[styles.toast, { marginTop }]}>
        <Icon
          name={isError ? "alert-circle" : "check-circle"}
          color={isError ? "danger" : "success"}
        />
        <AppText variant="smallStrong" style={styles.message}>
          {message}
        </AppText>
      </View>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    maxWidth: 336,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.dark.border,
    backgroundColor: COLORS.dark.raised,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
});
