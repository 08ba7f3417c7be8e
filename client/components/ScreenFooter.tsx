import type { PropsWithChildren, ReactElement } from "react";
import { type LayoutChangeEvent, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useBottomInset } from "@/hooks/useBottomInset";

interface ScreenFooterProps extends PropsWithChildren {
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Holds a screen's main action above the home indicator, or above the keyboard when it is open. */
export function ScreenFooter({ children, onLayout }: ScreenFooterProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      onLayout={onLayout}
      style={[
        styles.footer,
        {
          backgroundColor: colors.page,
          borderColor: colors.border,
          paddingBottom: bottomInset + SPACING.md,
        },
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
