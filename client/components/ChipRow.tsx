import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

interface ChipRowProps {
  label: string;
  /** Keeps the chips on one line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, isScrollable = false, children }: ChipRowProps): ReactElement {
  const chips = (
    <View role="group" aria-label={label} style={[styles.row, !isScrollable && styles.wrapping]}>
      {children}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  wrapping: { flexWrap: "wrap" },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg },
});
