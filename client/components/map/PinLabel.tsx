import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PIN_COLORS } from "@/constants/mapColors";
import { RADIUS } from "@/constants/theme";
import type { MarkerVerdict } from "@/lib/domain/records";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/icons/Icon";
import { PIN_SHADOW, PinDisc } from "./PinDisc";
import { PIN_BOX } from "./pinLayout";

interface PinLabelProps {
  color: string;
  text: string;
  icon?: IconName;
  verdict?: MarkerVerdict;
  /** From the centre of the pin's box to the bottom of the label, in points. */
  clearance?: number;
}

export const VERDICT_ICONS: Record<MarkerVerdict, IconName> = { worked: "check", passed: "minus" };

/** A flag that points at the centre of its pin's box. */
export function PinLabel({
  color,
  text,
  icon,
  verdict,
  clearance = 9,
}: PinLabelProps): ReactElement {
  return (
    <View style={[styles.flag, { bottom: PIN_BOX.height / 2 + clearance }]}>
      <View style={styles.pointer} />
      <View style={[styles.label, { backgroundColor: color }]}>
        {icon && <Icon name={icon} size={13} tint={PIN_COLORS.content} />}
        <AppText variant="captionStrong" allowFontScaling={false} style={styles.text}>
          {text}
        </AppText>
      </View>
      {verdict && (
        <PinDisc
          color={PIN_COLORS[verdict]}
          size={16}
          icon={VERDICT_ICONS[verdict]}
          style={styles.verdict}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { position: "absolute", alignItems: "center" },
  pointer: {
    position: "absolute",
    bottom: -3,
    width: 9,
    height: 9,
    backgroundColor: PIN_COLORS.content,
    transform: [{ rotate: "45deg" }],
  },
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    height: 23,
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderColor: PIN_COLORS.content,
    borderRadius: RADIUS.pill,
    boxShadow: PIN_SHADOW,
  },
  text: { color: PIN_COLORS.content },
  verdict: { position: "absolute", top: -7, right: -8 },
});
