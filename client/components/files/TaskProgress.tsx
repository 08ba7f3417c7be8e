import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/icons/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { SPACING } from "@/constants/theme";
import { formatPercent } from "@/lib/format/units";

interface TaskProgressProps {
  icon: IconName;
  title: string;
  message: string;
  fraction: number;
  onCancel: () => void;
}

export function TaskProgress({ fraction, onCancel, ...text }: TaskProgressProps): ReactElement {
  return (
    <EmptyState {...text}>
      <View style={styles.progress}>
        <ProgressBar label={text.title} fraction={fraction} />
        <AppText aria-hidden variant="smallStrong" color="textSecondary" align="center">
          {formatPercent(100 * fraction)}
        </AppText>
      </View>
      <Button label="Cancel" variant="outline" onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
