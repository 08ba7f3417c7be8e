import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText, type TextVariant } from "@/components/AppText";
import { Icon, type IconName } from "@/components/icons/Icon";
import { Touchable } from "@/components/Touchable";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useHold } from "@/hooks/recording/useHold";
import type { Action } from "@/hooks/useGuardedAction";

interface GloveButtonProps {
  label: string;
  icon: IconName;
  fill: string;
  tint: string;
  labelVariant?: TextVariant;
  /** How many times it has been used in this recording. */
  count?: number;
  /** Under the touch lock, only a long press acts. */
  isLocked?: boolean;
  onPress: Action;
}

const LONG_PRESS_MS = 700;

export function GloveButton({
  label,
  icon,
  fill,
  tint,
  labelVariant = "captionStrong",
  count = 0,
  isLocked = false,
  onPress,
}: GloveButtonProps): ReactElement {
  const { fraction, pressableProps } = useHold(LONG_PRESS_MS, onPress);
  const style = [tileStyles.tile, { backgroundColor: fill }];
  const textProps = { selectable: false, maxFontSizeMultiplier: MAX_TEXT_SCALE.tight };
  const content = (
    <>
      <Icon name={icon} size={26} tint={tint} />
      <AppText {...textProps} variant={labelVariant} align="center" style={{ color: tint }}>
        {label}
      </AppText>
      {count > 0 && (
        <AppText {...textProps} variant="smallStrong" style={[styles.count, { color: tint }]}>
          {count}
        </AppText>
      )}
    </>
  );
  return isLocked ? (
    <Pressable {...pressableProps} aria-label={label} style={style}>
      <View style={[styles.progress, { width: `${100 * fraction}%`, backgroundColor: tint }]} />
      {content}
    </Pressable>
  ) : (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

export const tileStyles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: SIZE.gloveTarget + SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    overflow: "hidden",
  },
});

const styles = StyleSheet.create({
  count: { position: "absolute", top: 6, right: 10 },
  progress: { position: "absolute", top: 0, bottom: 0, left: 0, opacity: 0.3 },
});
