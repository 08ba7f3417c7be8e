import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { OutcomeBadge } from "@/components/OutcomeBadge";
import { ProgressRing } from "@/components/ProgressRing";
import { SPACING } from "@/constants/theme";
import { countPutBacks } from "@/lib/format/labels";
import { formatAge, formatDate } from "@/lib/format/time";
import { formatPercent } from "@/lib/format/units";
import type { WalkListItem } from "@/lib/storage/walkLists";

interface WalkChoiceCardProps {
  walk: WalkListItem;
  isSameTrail: boolean;
  onPress: () => void;
}

export function WalkChoiceCard({ walk, isSameTrail, onPress }: WalkChoiceCardProps): ReactElement {
  const { heldPct, ageH } = walk.metrics;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {walk.dogName} · {walk.trackName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(walk.start)} · at {formatAge(ageH)}
        </AppText>
        <View style={styles.badges}>
          <OutcomeBadge outcome={walk.outcome} putBackCount={countPutBacks(walk.events)} />
          {isSameTrail && <Badge label="Same trail" icon="trail" tone="accent" />}
        </View>
      </View>
      <ProgressRing fraction={heldPct / 100} size={64} thickness={6}>
        <AppText variant="smallStrong" allowFontScaling={false}>
          {formatPercent(heldPct)}
        </AppText>
      </ProgressRing>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.lg },
  text: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.sm },
});
