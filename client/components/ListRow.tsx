import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Action } from "@/hooks/useGuardedAction";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./icons/Icon";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon, for an avatar or a thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: Action;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  isDestructive = false,
  disabled,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const iconFill = isDestructive ? colors.dangerSoft : colors.actionSoft;
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.icon, { backgroundColor: iconFill }]}>
          <Icon name={icon} size={18} color={isDestructive ? "danger" : "action"} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? "danger" : "text"} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="small" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.input,
  },
  text: { flex: 1 },
  value: { maxWidth: "40%" },
});
