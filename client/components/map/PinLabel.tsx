import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PIN_COLORS } from "@/constants/mapColors";
import { RADIUS } from "@/constants/theme";
import type { MarkerVerdict } from "@/lib/domain/records";

import { AppText } from "../AppText";
import { Icon, type IconName } from "../icons/Icon";
import { PIN_SHADOW, PinDisc } from "./PinDisc";
import { PIN_BOX } from "./pinLayout";

interface PinLabelProps {
  color: string;
  text: string;
  icon?: IconName;
  verdict?: MarkerVerdict;
  side: "above" | "below";
}

export const VERDICT_ICONS: Record<MarkerVerdict, IconName> = { worked: "check", passed: "minus" };

/** From the centre of the pin's box to the near edge of the label. */
const LABEL_OFFSET = PIN_BOX.height / 2 + 9;

/** A flag that points at the centre of its pin's box. */
export function PinLabel({ color, text, icon, verdict, side }: PinLabelProps): ReactElement {
  const isAbove = side === "above";
  return (
    <View style={[styles.flag, isAbove ? { bottom: LABEL_OFFSET } : { top: LABEL_OFFSET }]}>
      <View style={[styles.pointer, isAbove ? { bottom: -3 } : { top: -3 }]} />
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
