import type { ProgressMetric } from "@/lib/analysis/progress";
import { MIN_TREND_WALK_COUNT, type ProgressSeries } from "@/lib/analysis/progressSeries";
import type { Units } from "@/lib/domain/records";

import { formatCount } from "./labels";
import { formatNumber, formatPercent, formatShortDistance, getShortDistanceFigure } from "./units";

export const NO_VALUE = "–";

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
  return { value: formatNumber(value), unit: "%" };
}

export function formatAgeBand(minAgeH: number, maxAgeH: number | null): string {
  if (maxAgeH === null) return `${minAgeH}\u00A0h or more`;
  return minAgeH === 0 ? `Under ${maxAgeH}\u00A0h` : `${minAgeH}–${maxAgeH}\u00A0h`;
}

/** States the recent change, or how many walks it takes to show one. */
export function describeProgress(
  { change, trend }: ProgressSeries,
  walkCount: number,
  metric: ProgressMetric,
  units: Units,
): string {
  if (change) {
    const [recent, previous] = [change.recent, change.previous].map((value) =>
      formatMetric(value, metric, units),
    );
    const direction = change.recent > change.previous ? "up from" : "down from";
    const comparison = recent === previous ? "the same as" : `${direction} ${previous}`;
    return `${recent} over the last ${change.walkCount} walks, ${comparison} in the ${change.walkCount} before.`;
  }
  const average = trend.at(-1);
  if (average) return `${formatMetric(average.value, metric, units)} over ${walkCount} walks.`;
  return `${formatCount(walkCount, "walk")} so far. A trend appears from ${MIN_TREND_WALK_COUNT}.`;
}
