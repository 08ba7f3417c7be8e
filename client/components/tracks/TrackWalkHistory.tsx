import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { OutcomeBadge } from "@/components/OutcomeBadge";
import { ProgressRing } from "@/components/ProgressRing";
import { Section } from "@/components/Section";
import { SPACING } from "@/constants/theme";
import type { LocalPagesResult } from "@/hooks/data/useLocalQuery";
import { countPutBacks } from "@/lib/format/labels";
import { formatAge, formatDate } from "@/lib/format/time";
import { formatPercent } from "@/lib/format/units";
import type { WalkListItem } from "@/lib/storage/walkLists";

interface TrackWalkHistoryProps {
  walks: LocalPagesResult<WalkListItem>;
}

function WalkCard({ walk }: { walk: WalkListItem }): ReactElement {
  const navigation = useNavigation();
  const { heldPct, ageH } = walk.metrics;
  return (
    <Card
      onPress={() => navigation.navigate("WalkResult", { walkId: walk.id })}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {walk.dogName}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.date}>
          {formatDate(walk.start)} · at {formatAge(ageH)}
        </AppText>
        <OutcomeBadge outcome={walk.outcome} putBackCount={countPutBacks(walk.events)} />
      </View>
      <ProgressRing fraction={heldPct / 100} size={64} thickness={6}>
        <AppText
          variant="smallStrong"
          allowFontScaling={false}
          accessibilityLabel={`${formatPercent(heldPct)} held`}
        >
          {formatPercent(heldPct)}
        </AppText>
      </ProgressRing>
    </Card>
  );
}

export function TrackWalkHistory({ walks }: TrackWalkHistoryProps): ReactElement {
  return (
    <Section title="Walks">
      {walks.data?.length === 0 && (
        <AppText variant="small" color="textSecondary">
          No dog has worked this trail yet.
        </AppText>
      )}
      {walks.data?.map((walk) => (
        <WalkCard key={walk.id} walk={walk} />
      ))}
      {walks.hasNextPage && (
        <Button label="Show earlier walks" variant="ghost" onPress={walks.loadMore} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.lg },
  text: { flex: 1 },
  date: { marginBottom: SPACING.sm },
});
