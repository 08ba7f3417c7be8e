import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { RADIUS, SPACING } from "@/constants/theme";
import type { Outline } from "@/lib/domain/geometry";
import { MapThumbnail } from "./MapThumbnail";

interface ThumbnailCardProps {
  /** Null for a hidden track. */
  outline: Outline | null;
  badges: ReactNode;
  onPress: () => void;
  /** The lines of text above the badges. */
  children: ReactNode;
}

/** A track in a list: its thumbnail, beside text and badges. */
export function ThumbnailCard({
  outline,
  badges,
  onPress,
  children,
}: ThumbnailCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <MapThumbnail trackOutline={outline} style={styles.map} />
      <View style={styles.text}>
        {children}
        <View style={styles.badges}>{badges}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  map: { width: 88, height: 88, borderRadius: RADIUS.input },
  text: { flex: 1, gap: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
});
