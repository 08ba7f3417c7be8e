import { type ReactElement, useState } from "react";
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native";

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
  const [pendingAnswer, setPendingAnswer] = useState<(() => void) | null>(null);

  // iOS presents a share sheet or a picker on the topmost modal, so the answer that leads to one
  // waits until this modal has been dismissed. Android has no such limit and no `onDismiss`.
  function submitAnswer(answer: () => void): void {
    if (Platform.OS === "ios") setPendingAnswer(() => answer);
    else answer();
  }

  function handleDismiss(): void {
    setPendingAnswer(null);
    pendingAnswer?.();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={pendingAnswer === null}
      onDismiss={handleDismiss}
      onRequestClose={() => submitAnswer(onCancel)}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
        <View style={[styles.card, { backgroundColor: isDark ? colors.surface : colors.page }]}>
          <AppText variant="figure" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} onPress={() => submitAnswer(action.onPress)} />
            ))}
            <Button label={cancelLabel} variant="ghost" onPress={() => submitAnswer(onCancel)} />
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
