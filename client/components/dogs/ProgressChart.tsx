import type { ReactElement } from "react";

import { LineChart } from "@/components/charts/LineChart";
import type { ChartPoint } from "@/components/charts/types";
import { useTheme } from "@/contexts/ThemeContext";
import { useUnits } from "@/hooks/useUnits";
import type { ProgressMetric } from "@/lib/analysis/progress";
import type { ProgressPoint } from "@/lib/analysis/progressSeries";
import { MS_PER_DAY } from "@/lib/domain/time";
import { formatDate, formatShortDate } from "@/lib/format/time";
import {
  formatNumber,
  formatPercent,
  getShortDistanceUnit,
  toShortDistance,
} from "@/lib/format/units";

import { getMetricColor } from "./metricColor";

interface ProgressChartProps {
  metric: ProgressMetric;
  /** At least one, in ascending time. */
  points: readonly ProgressPoint[];
  trend?: readonly ProgressPoint[];
  summary: string;
}

/** Keeps the time axis wide enough for a tick per day, also around a single walk. */
const TIME_MARGIN_MS = 2 * MS_PER_DAY;
const MAX_SPAN_WITHOUT_YEAR_MS = 365 * MS_PER_DAY;
const MAX_DOT_COUNT = 24;
const MIN_DISTANCE_AXIS_MAX = 20;

export function ProgressChart({
  metric,
  points,
  trend,
  summary,
}: ProgressChartProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const isDistance = metric === "maxDevM";
  const toChartPoint = ({ t, value }: ProgressPoint): ChartPoint => ({
    x: t,
    y: isDistance ? toShortDistance(value, units) : value,
  });
  const formatDistanceTick = (value: number): string =>
    `${formatNumber(value)} ${getShortDistanceUnit(units)}`;
  const [start, end] = [points[0].t, points[points.length - 1].t];
  return (
    <LineChart
      summary={summary}
      points={points.map(toChartPoint)}
      trend={trend?.map(toChartPoint)}
      color={colors[getMetricColor(metric)]}
      height={176}
      hasArea
      hasDots={points.length <= MAX_DOT_COUNT}
      xScale="time"
      xDomain={[start - TIME_MARGIN_MS, end + TIME_MARGIN_MS]}
      yDomain={[0, isDistance ? MIN_DISTANCE_AXIS_MAX : 100]}
      formatXTick={end - start > MAX_SPAN_WITHOUT_YEAR_MS ? formatDate : formatShortDate}
      formatYTick={isDistance ? formatDistanceTick : formatPercent}
    />
  );
}
