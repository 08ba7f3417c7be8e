import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import type { WalkSummary } from "@/lib/domain/records";
import { countPutBacks, getClosedOutcome, hasGpsFigures } from "@/lib/domain/walkFacts";
import { formatAge, formatDate } from "@/lib/format/time";
import { formatPercent, NO_VALUE } from "@/lib/format/units";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { OutcomeBadge } from "./OutcomeBadge";
import { ProgressRing } from "./ProgressRing";

interface WalkCardProps {
  walk: WalkSummary;
  /** The dog's name in a trail's history, and the trail's name in a dog's. */
  title: string;
  subtitle?: string;
  /** Replaces opening the result. */
  onPress?: () => void;
}

export function WalkCard({ walk, title, subtitle, onPress }: WalkCardProps): ReactElement {
  const navigation = useNavigation();
  const { heldPct, ageH } = walk.metrics;
  const isScored = hasGpsFigures(walk.metrics);
  return (
    <Card
      onPress={onPress ?? (() => navigation.navigate("WalkResult", { walkId: walk.id }))}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" style={styles.date}>
          {formatDate(walk.start)} · aged {formatAge(ageH)}
        </AppText>
        <OutcomeBadge outcome={getClosedOutcome(walk)} putBackCount={countPutBacks(walk.events)} />
      </View>
      <ProgressRing fraction={isScored ? heldPct / 100 : 0} size={64} thickness={6}>
        <AppText
          variant="smallStrong"
          allowFontScaling={false}
          accessibilityLabel={isScored ? `${formatPercent(heldPct)} held` : "No GPS"}
        >
          {isScored ? formatPercent(heldPct) : NO_VALUE}
        </AppText>
      </ProgressRing>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.lg },
  text: { flex: 1 },
  date: { marginBottom: SPACING.sm },
});
