import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { PIN_COLORS } from "@/constants/mapColors";
import { RADIUS } from "@/constants/theme";

import { Icon, type IconName } from "@/components/icons/Icon";

interface PinDiscProps {
  color: string;
  size: number;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const PIN_SHADOW = "0 1px 3px rgba(10, 22, 18, 0.35)";

export function PinDisc({ color, size, icon, style }: PinDiscProps): ReactElement {
  const borderWidth = size < 20 ? 1.5 : 2;
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderWidth, backgroundColor: color },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={Math.round(size * 0.58)} tint={PIN_COLORS.content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderColor: PIN_COLORS.content,
    boxShadow: PIN_SHADOW,
  },
});
