import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useBottomInset } from "@/hooks/useBottomInset";

import { ScreenFooter } from "./ScreenFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

interface ScreenProps extends ScreenHeaderProps {
  footer?: ReactNode;
  /** False for a screen that brings its own list or map; its content then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.xxl + (footer ? 0 : bottomInset);
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
