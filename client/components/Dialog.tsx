import type { ReactElement } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Button, type ButtonVariant } from "./Button";

export interface DialogProps {
  title: string;
  message: string;
  actions: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  cancelLabel?: string;
  onCancel: () => void;
}

export function Dialog({
  title,
  message,
  actions,
  cancelLabel = "Cancel",
  onCancel,
}: DialogProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
        <View style={[styles.card, { backgroundColor: isDark ? colors.surface : colors.page }]}>
          <AppText variant="figure" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={cancelLabel} variant="ghost" onPress={onCancel} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.xxl },
  card: {
    width: "100%",
    maxWidth: 380,
    gap: SPACING.sm,
    padding: SPACING.xxl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
