import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { type Tone, TONE_COLORS } from "@/constants/tones";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./icons/Icon";

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, "label" | "icon" | "onPress">;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "check-circle",
  warning: "alert-triangle",
  danger: "alert-circle",
};

export function Notice({
  tone = "accent",
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={content} />
      <View style={styles.text}>
        {title && (
          <AppText variant="smallStrong" color={content}>
            {title}
          </AppText>
        )}
        <AppText variant="small">{message}</AppText>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.md },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", marginTop: SPACING.sm },
});
