import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/icons/Icon";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { SIZE, SPACING } from "@/constants/theme";

interface LiveStatusRowProps {
  icon: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  title: string;
  subtitle?: string | null;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

/** The line above the live controls: what was last noted, or what to do next. */
export function LiveStatusRow({
  icon,
  leading = <Icon name={icon} color="textSecondary" />,
  title,
  subtitle,
  children,
}: LiveStatusRowProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE.tight };
  return (
    <View style={styles.row}>
      {leading}
      <View aria-live="polite" style={styles.text}>
        <AppText {...textProps} variant="smallStrong">
          {title}
        </AppText>
        {subtitle ? (
          <AppText {...textProps} variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZE.target,
    paddingLeft: SPACING.sm,
  },
  text: { flex: 1, marginLeft: 2 },
});
