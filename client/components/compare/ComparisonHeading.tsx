import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { OutcomeBadge } from "@/components/OutcomeBadge";
import { type ColorName, RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { WalkPair } from "@/lib/compare/comparison";
import { getClosedOutcome } from "@/lib/domain/walkFacts";
import { formatDate } from "@/lib/format/time";

interface ComparisonHeadingProps {
  pair: WalkPair;
  /** Marks each walk with the colour of its line on the shared map. */
  hasLineColors: boolean;
}

const WALK_COLORS: ColorName[] = ["walk", "comparison"];

export function ComparisonHeading({ pair, hasLineColors }: ComparisonHeadingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.columns}>
      {pair.map(({ walk, track, dogName }, index) => (
        <Card key={walk.id} accessible style={styles.card}>
          {hasLineColors && (
            <View style={[styles.line, { backgroundColor: colors[WALK_COLORS[index]] }]} />
          )}
          <AppText variant="bodyStrong" numberOfLines={1}>
            {dogName}
          </AppText>
          <AppText variant="captionStrong">{formatDate(walk.start)}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.trail}>
            {track.name}
          </AppText>
          <OutcomeBadge outcome={getClosedOutcome(walk)} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.md },
  card: { flex: 1, gap: 2, padding: SPACING.md },
  line: { width: 32, height: 5, marginVertical: SPACING.xs, borderRadius: RADIUS.pill },
  trail: { flexGrow: 1, marginBottom: SPACING.sm },
});
