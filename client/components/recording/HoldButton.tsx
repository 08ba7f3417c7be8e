import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/icons/Icon";
import { ProgressRing } from "@/components/ProgressRing";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { BRAND, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { FixedTheme, useTheme } from "@/contexts/ThemeContext";
import { useHold } from "@/hooks/recording/useHold";
import type { Action } from "@/hooks/useGuardedAction";

import { tileStyles } from "./GloveButton";

interface HoldButtonProps {
  label: string;
  icon: IconName;
  onComplete: Action;
  /** `tile` has the shape of a `GloveButton`. */
  shape?: "pill" | "tile";
}

const HOLD_MS = 1200;

/** Acts when held until its ring is full, which a brush of the screen never does. */
export function HoldButton({
  label,
  icon,
  onComplete,
  shape = "pill",
}: HoldButtonProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { fraction, pressableProps } = useHold(HOLD_MS, onComplete);
  const isTile = shape === "tile";
  return (
    <Pressable
      {...pressableProps}
      aria-label={label}
      style={[
        isTile ? tileStyles.tile : styles.pill,
        styles.outline,
        { backgroundColor: BRAND.deepGreen, borderColor: isDark ? colors.action : BRAND.deepGreen },
      ]}
    >
      <FixedTheme scheme="dark">
        <ProgressRing fraction={fraction} size={isTile ? 32 : 46} thickness={isTile ? 3 : 5}>
          <Icon name={icon} size={isTile ? 14 : 18} color="action" />
        </ProgressRing>
        <AppText
          variant={isTile ? "captionStrong" : "heading"}
          align="center"
          selectable={false}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}
        >
          {label}
        </AppText>
      </FixedTheme>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    minHeight: SIZE.gloveTarget,
    borderRadius: RADIUS.pill,
  },
  outline: { borderWidth: 1.5 },
});
