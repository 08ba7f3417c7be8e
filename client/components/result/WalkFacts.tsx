import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/useUnits";
import { formatStopwatch, getAgeFigure } from "@/lib/format/time";
import { formatDistance, getDistanceFigure, NO_VALUE } from "@/lib/format/units";
import { describeBlindness, describeScoring } from "@/lib/result/descriptions";
import { hasUsableFixes } from "@/lib/result/recordingFaults";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { FigureRow } from "@/components/FigureRow";
import { SyncBadge } from "@/components/sync/SyncBadge";
import type { ResultProps } from "./types";

export function WalkFacts({ track, walk, analysis, editing }: ResultProps): ReactElement {
  const units = useUnits();
  const { distanceM, durationS, ageH } = walk.metrics;
  const blindness = describeBlindness(walk);
  const distance = hasUsableFixes(analysis)
    ? getDistanceFigure(distanceM, units)
    : { value: NO_VALUE };
  return (
    <Card>
      <FigureRow
        figures={[
          { label: "Walked", ...distance },
          { label: "Time", value: formatStopwatch(durationS) },
          { label: "Age", ...getAgeFigure(ageH) },
        ]}
      />
      <AppText variant="caption" color="textSecondary">
        {describeScoring(walk, units)}
      </AppText>
      <View style={styles.badges}>
        <Badge label={`${formatDistance(track.lengthM, units)} trail`} icon={track.type} />
        {blindness && <Badge label={blindness} icon="eye-off" />}
        {walk.autoEnded && <Badge label="Ended by itself" icon="flag" />}
        {editing && <SyncBadge recordId={walk.id} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
});
