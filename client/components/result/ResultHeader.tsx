import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { countPutBacks, getClosedOutcome } from "@/lib/domain/walkFacts";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatDateTime } from "@/lib/format/time";
import { NO_VALUE } from "@/lib/format/units";
import { countWorkedMarkers } from "@/lib/result/markerStatus";
import { getMissedEndS, getMissedStartS, hasUsableFixes } from "@/lib/result/recordingFaults";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { OutcomeBadge } from "@/components/OutcomeBadge";
import { HeldRing } from "@/components/HeldRing";
import { ResultFigures } from "./ResultFigures";
import type { ResultProps } from "./types";

interface ResultHeaderProps extends ResultProps {
  dogName: string;
  subtitle?: string;
}

export function ResultHeader({
  track,
  walk,
  analysis,
  dogName,
  subtitle,
}: ResultHeaderProps): ReactElement {
  const isScored = hasUsableFixes(analysis);
  const hasGaps =
    analysis.walkGaps.length > 0 ||
    getMissedStartS(analysis, walk) !== null ||
    getMissedEndS(analysis, walk, track.lengthM) !== null;
  const { workedCount, expectedCount } = countWorkedMarkers(analysis, walk);
  const worked = { value: String(workedCount), unit: `of ${expectedCount}` };
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="figure" role="heading" numberOfLines={2}>
            {track.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {[formatDateTime(walk.start), subtitle ?? TRACK_TYPE_LABELS[track.type]].join(" · ")}
          </AppText>
          <View style={styles.badges}>
            <Badge label={dogName} icon="paw" tone="accent" />
            <OutcomeBadge
              outcome={getClosedOutcome(walk)}
              putBackCount={countPutBacks(walk.events)}
            />
            {(!isScored || hasGaps) && (
              <Badge label={isScored ? "GPS gap" : "No GPS"} icon="alert-triangle" tone="warning" />
            )}
          </View>
        </View>
        <HeldRing heldPct={isScored ? walk.metrics.heldPct : null} />
      </View>
      <ResultFigures
        metrics={walk.metrics}
        isScored={isScored}
        lastFigure={{ label: "Worked", ...(expectedCount > 0 ? worked : { value: NO_VALUE }) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
});
