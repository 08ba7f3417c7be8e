import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { BrandMark } from "@/components/icons/BrandMark";
import { BRAND, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { FixedTheme, useTheme } from "@/contexts/ThemeContext";

import { TrailArtwork } from "./TrailArtwork";

interface AuthLayoutProps {
  title: string;
  tagline?: string;
  children: ReactNode;
}

/** Leaves room for the hint and the button beneath the focused field. */
const KEYBOARD_CLEARANCE = 2 * SIZE.button + SPACING.xxl;
/** Any smaller, the artwork is unreadable and is left out. */
const MIN_ARTWORK_HEIGHT = 120;

/** The brand on green, above a panel that holds one step of signing in. */
export function AuthLayout({ title, tagline, children }: AuthLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [artworkHeight, setArtworkHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FixedTheme scheme="dark">
          <View style={styles.header}>
            <View style={styles.brand}>
              <BrandMark size={36} />
              <AppText variant="title">Spoorline</AppText>
            </View>
            {tagline && <AppText variant="heading">{tagline}</AppText>}
          </View>
        </FixedTheme>
        <View
          style={styles.artwork}
          onLayout={(event) => setArtworkHeight(event.nativeEvent.layout.height)}
        >
          {artworkHeight >= MIN_ARTWORK_HEIGHT && <TrailArtwork />}
        </View>
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.page, paddingBottom: bottom + SPACING.xl },
          ]}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BRAND.green },
  content: { flexGrow: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.xl },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  artwork: { flexGrow: 1, minHeight: SPACING.xxl },
  panel: {
    gap: SPACING.lg,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
