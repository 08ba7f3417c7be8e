import { mean, range } from "d3-array";

import type { EpochMs } from "@/lib/domain/geometry";

import { getMetricValue, type ProgressMetric, type ProgressWalk } from "./progress";

export const MIN_TREND_WALK_COUNT = 5;
export const TREND_WINDOW_WALK_COUNT = 10;

const MAX_SERIES_POINTS = 100;

export interface ProgressPoint {
  t: EpochMs;
  value: number;
}

export interface ProgressSeries {
  walkCount: number;
  /** Over all walks; null without any. */
  mean: number | null;
  /** One per walk. In a long history, one per `walksPerPoint` consecutive walks, as their mean. */
  points: ProgressPoint[];
  walksPerPoint: number;
  /** The moving average at each point, from the `MIN_TREND_WALK_COUNT`th walk on. */
  trend: ProgressPoint[];
  /** The means of the newest walks and of equally many before them; null with too few walks. */
  change: { walkCount: number; previous: number; recent: number } | null;
}

/** `allWalks` is in ascending time. Walks with no value for `metric` are left out. */
export function buildProgressSeries(
  allWalks: readonly ProgressWalk[],
  metric: ProgressMetric,
): ProgressSeries {
  const walks = allWalks.filter((walk) => getMetricValue(walk, metric) !== null);
  const values = walks.map((walk) => getMetricValue(walk, metric));
  const getMeanBefore = (endIndex: number, count: number): number =>
    mean(values.slice(Math.max(endIndex - count, 0), endIndex)) ?? 0;
  const buildPoint = (endIndex: number, count: number): ProgressPoint => ({
    t: walks[endIndex - 1].start,
    value: getMeanBefore(endIndex, count),
  });

  const walksPerPoint = Math.max(Math.ceil(walks.length / MAX_SERIES_POINTS), 1);
  const endIndices = range(walks.length, 0, -walksPerPoint).reverse();
  const comparedCount = Math.min(Math.floor(walks.length / 2), TREND_WINDOW_WALK_COUNT);
  return {
    walkCount: walks.length,
    mean: mean(values) ?? null,
    points: endIndices.map((endIndex) => buildPoint(endIndex, walksPerPoint)),
    walksPerPoint,
    trend: endIndices
      .filter((endIndex) => endIndex >= MIN_TREND_WALK_COUNT)
      .map((endIndex) => buildPoint(endIndex, TREND_WINDOW_WALK_COUNT * walksPerPoint)),
    change:
      comparedCount < MIN_TREND_WALK_COUNT
        ? null
        : {
            walkCount: comparedCount,
            previous: getMeanBefore(walks.length - comparedCount, comparedCount),
            recent: getMeanBefore(walks.length, comparedCount),
          },
  };
}
