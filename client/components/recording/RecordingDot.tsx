import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

const HALO_ALPHA = "40";

export function RecordingDot(): ReactElement {
  const { outside: color } = useTheme().colors;
  return (
    <View style={[styles.halo, { backgroundColor: `${color}${HALO_ALPHA}` }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 3, borderRadius: RADIUS.pill },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
