import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/useUnits";
import { isRateMetric, type ProgressMetric, type ProgressWalk } from "@/lib/analysis/progress";
import { buildProgressSeries, MIN_TREND_WALK_COUNT } from "@/lib/analysis/progressSeries";
import { formatCount } from "@/lib/format/labels";
import { describeProgress, describeProgressLines, METRIC_LABELS } from "@/lib/format/progress";

import { ProgressChart } from "./ProgressChart";

interface ProgressCardProps {
  /** At least one, in ascending time. */
  walks: readonly ProgressWalk[];
  metric: ProgressMetric;
}

export function ProgressCard({ walks, metric }: ProgressCardProps): ReactElement {
  const units = useUnits();
  const series = useMemo(() => buildProgressSeries(walks, metric), [walks, metric]);
  const title = METRIC_LABELS[metric].long;
  const { figure, context } = describeProgress(series, metric, units);
  const missingWalkCount = MIN_TREND_WALK_COUNT - series.walkCount;
  // A rate is 0% or 100% for a single walk, so only its running average is worth plotting.
  const lines = isRateMetric(metric)
    ? { points: series.trend }
    : { points: series.points, trend: series.trend };
  const hasChart = lines.points.length > 1 || series.trend.length > 0;
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <View style={styles.headline}>
        <AppText variant="display">{figure}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.context}>
          {context}
        </AppText>
      </View>
      {hasChart && (
        <ProgressChart
          {...lines}
          metric={metric}
          summary={`${title} over time: ${figure} ${context}`}
        />
      )}
      {missingWalkCount > 0 && (
        <ProgressBar
          label="Walks towards a trend"
          fraction={series.walkCount / MIN_TREND_WALK_COUNT}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {missingWalkCount > 0
          ? `${formatCount(missingWalkCount, "more walk")} until a trend shows`
          : describeProgressLines(series, metric)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  context: { flex: 1 },
});
