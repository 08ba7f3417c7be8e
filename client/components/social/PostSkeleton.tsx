import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { RADIUS, SPACING } from "@/constants/theme";

/** The shape of a `PostCard`. */
export function PostSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={44} height={44} radius={RADIUS.pill} />
        <View style={styles.lines}>
          <Skeleton width="35%" height={16} />
          <Skeleton width="60%" height={12} />
        </View>
      </View>
      <Skeleton height={170} radius={RADIUS.md} />
      <View style={styles.row}>
        <View style={styles.lines}>
          <Skeleton width="70%" height={18} />
          <Skeleton width="90%" height={12} />
          <Skeleton width="55%" height={24} />
        </View>
        <Skeleton width={88} height={88} radius={RADIUS.pill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
