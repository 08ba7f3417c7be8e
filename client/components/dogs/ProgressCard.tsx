import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { useUnits } from "@/hooks/useUnits";
import { isRateMetric, type ProgressMetric, type ProgressWalk } from "@/lib/analysis/progress";
import { buildProgressSeries } from "@/lib/analysis/progressSeries";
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
  const description = describeProgress(series, metric, units);
  // A rate is 0% or 100% for a single walk, so only its moving average is worth plotting.
  const lines = isRateMetric(metric)
    ? { points: series.trend }
    : { points: series.points, trend: series.trend };
  return (
    <Card>
      <View>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      </View>
      {lines.points.length > 0 && (
        <>
          <ProgressChart
            {...lines}
            metric={metric}
            summary={`${title} over time. ${description}`}
          />
          <AppText variant="caption" color="textSecondary">
            {describeProgressLines(series, metric)}
          </AppText>
        </>
      )}
    </Card>
  );
}
