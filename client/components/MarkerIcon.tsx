import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MARKER_COLORS, ON_MARKER_COLOR, RADIUS } from "@/constants/theme";
import type { MarkerKind } from "@/lib/domain/records";

import { Icon } from "./icons/Icon";

interface MarkerIconProps {
  kind: MarkerKind;
  size?: number;
}

export function MarkerIcon({ kind, size = 36 }: MarkerIconProps): ReactElement {
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: MARKER_COLORS[kind] }]}
    >
      <Icon name={kind} size={Math.round(size * 0.55)} tint={ON_MARKER_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
