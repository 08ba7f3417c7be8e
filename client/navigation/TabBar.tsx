import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/icons/Icon";
import { Touchable } from "@/components/Touchable";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import type { HomeTabParams } from "./types";

const TAB_ICONS: Record<keyof HomeTabParams, IconName> = {
  Tracks: "trail",
  Dogs: "dog",
  Feed: "activity",
  Friends: "users",
  Settings: "settings",
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isBlurred = Platform.OS === "ios";
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, borderColor: colors.border },
        !isBlurred && { backgroundColor: colors.page },
      ]}
    >
      {isBlurred && (
        <BlurView
          intensity={100}
          tint={isDark ? "dark" : "light"}
          style={StyleSheet.absoluteFill}
        />
      )}
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "action" : "textSecondary";
        const badge = descriptors[key].options.tabBarBadge;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={badge ? `${name}, ${badge} new` : name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && { backgroundColor: colors.actionSoft }]}>
              <Icon name={TAB_ICONS[name as keyof HomeTabParams]} size={22} color={color} />
              {badge ? (
                <View style={[styles.badge, { backgroundColor: colors.danger }]}>
                  <AppText variant="captionStrong" color="onDanger" allowFontScaling={false}>
                    {badge}
                  </AppText>
                </View>
              ) : null}
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  icon: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.md,
  },
  badge: {
    position: "absolute",
    top: -SPACING.xs,
    right: SPACING.xs,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
});
