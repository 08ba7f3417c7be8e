import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";

interface SectionProps {
  title: string;
  action?: Pick<ButtonProps, "label" | "icon" | "onPress">;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action && <Button {...action} variant="ghost" size="small" style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  // The button keeps its full target without making the heading row taller.
  action: { marginVertical: -SPACING.md, paddingHorizontal: SPACING.xs },
});
