import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, because the platform's own is too small for a gloved thumb. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const track = value
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.raised, borderColor: colors.textSecondary };
  const thumb = value
    ? [styles.thumbOn, { backgroundColor: colors.onAction }]
    : [styles.thumbOff, { backgroundColor: colors.textSecondary }];
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...row}
        trailing={
          <View style={[styles.track, track]}>
            <View style={thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  thumbOn: { width: 24, height: 24, marginLeft: 22, borderRadius: RADIUS.pill },
  thumbOff: { width: 16, height: 16, marginLeft: 6, borderRadius: RADIUS.pill },
});
