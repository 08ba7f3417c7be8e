import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./icons/Icon";
import { Illustration } from "./icons/Illustration";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Pick<ButtonProps, "label" | "icon" | "onPress" | "variant">;
  /** Further actions, beneath the main one. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Illustration icon={icon} />
      <AppText variant="figure" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 320 },
  actions: { gap: SPACING.xs, minWidth: 220, maxWidth: "100%", marginTop: SPACING.sm },
});
