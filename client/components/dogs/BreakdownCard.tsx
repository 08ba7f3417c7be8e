import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { BarChart } from "@/components/charts/BarChart";
import { useTheme } from "@/contexts/ThemeContext";
import { useUnits } from "@/hooks/useUnits";
import type { GroupStatistics, ProgressMetric } from "@/lib/analysis/progress";
import { formatCount } from "@/lib/format/labels";
import { formatMetric, METRIC_LABELS } from "@/lib/format/progress";

import { getMetricColor } from "./metricColor";

interface BreakdownCardProps {
  /** Follows the metric's name: "by trail age". */
  dimension: string;
  metric: ProgressMetric;
  groups: { label: string; statistics: GroupStatistics }[];
}

export function BreakdownCard({ dimension, metric, groups }: BreakdownCardProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const title = `${METRIC_LABELS[metric].short} ${dimension}`;
  const bars = groups.map(({ label, statistics }) => ({
    label,
    value: statistics[metric],
    valueLabel: formatMetric(statistics[metric], metric, units),
    caption: formatCount(statistics.walkCount, "walk"),
  }));
  const readings = bars.map(({ label, value, valueLabel, caption }) =>
    value === null ? `${label}: no walks` : `${label}: ${valueLabel}, ${caption}`,
  );
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <BarChart
        bars={bars}
        maxValue={metric === "maxDevM" ? undefined : 100}
        color={colors[getMetricColor(metric)]}
        summary={[title, ...readings].join(". ")}
      />
    </Card>
  );
}
