import { isRateMetric, type ProgressMetric } from "@/lib/analysis/progress";
import { type ProgressSeries, TREND_WINDOW_WALK_COUNT } from "@/lib/analysis/progressSeries";
import type { Units } from "@/lib/domain/records";

import { formatCount } from "./labels";
import {
  formatPercent,
  formatShortDistance,
  getPercentFigure,
  getShortDistanceFigure,
  NO_VALUE,
} from "./units";

export const METRIC_LABELS: Record<ProgressMetric, { short: string; long: string }> = {
  heldPct: { short: "Held", long: "Share of the trail held" },
  maxDevM: { short: "Max off", long: "Largest distance off the trail" },
  foundPct: { short: "Found", long: "Share of walks found" },
  foundUnaidedPct: { short: "Unaided", long: "Found without being put back on" },
};

export function formatMetric(value: number | null, metric: ProgressMetric, units: Units): string {
  if (value === null) return NO_VALUE;
  return metric === "maxDevM" ? formatShortDistance(value, units) : formatPercent(value);
}

export function getMetricFigure(
  value: number | null,
  metric: ProgressMetric,
  units: Units,
): { value: string; unit?: string } {
  if (value === null) return { value: NO_VALUE };
  if (metric === "maxDevM") return getShortDistanceFigure(value, units);
  return getPercentFigure(value);
}

export function formatAgeBand(minAgeH: number, maxAgeH: number | null): string {
  if (maxAgeH === null) return `${minAgeH}\u00A0h or more`;
  return minAgeH === 0 ? `Under ${maxAgeH}\u00A0h` : `${minAgeH}–${maxAgeH}\u00A0h`;
}

/** The recent mean and its change, or the overall mean while there are too few walks to compare. */
export function describeProgress(
  { change, mean, walkCount }: ProgressSeries,
  metric: ProgressMetric,
  units: Units,
): { figure: string; context: string } {
  if (!change) {
    const context = `in ${formatCount(walkCount, "walk")}`;
    return { figure: formatMetric(mean, metric, units), context };
  }
  const figure = formatMetric(change.recent, metric, units);
  const previous = formatMetric(change.previous, metric, units);
  const direction = change.recent > change.previous ? "up from" : "down from";
  const comparison = figure === previous ? "the same as" : `${direction} ${previous}`;
  const count = change.walkCount;
  return { figure, context: `in the last ${count} walks, ${comparison} in the ${count} before` };
}

/** The legend of a progress chart. */
export function describeProgressLines(
  { walkCount, walksPerPoint, trend }: ProgressSeries,
  metric: ProgressMetric,
): string {
  const walks = formatCount(walkCount, "walk");
  const average = `running average of up to ${TREND_WINDOW_WALK_COUNT * walksPerPoint}`;
  if (isRateMetric(metric)) return `${walks}, as a ${average}`;
  const points = walksPerPoint === 1 ? walks : `${walks} in groups of ${walksPerPoint}`;
  return trend.length > 1 ? `${points} · Dashed: ${average}` : points;
}
