import { bisectRight, greatest, groups, mean, range } from "d3-array";

import type { EpochMs } from "@/lib/domain/geometry";
import { type Outcome, TRACK_TYPES, type TrackType } from "@/lib/domain/records";

/** The lower bounds of the trail age bands after the first, which starts at 0. */
const AGE_BAND_THRESHOLDS_H = [6, 12, 24, 36];

/** The fields of a closed walk and its track that progress is computed from. */
export interface ProgressWalk {
  id: string;
  start: EpochMs;
  outcome: Outcome;
  /** This and `maxDevM` are null for a walk with no GPS. */
  heldPct: number | null;
  maxDevM: number | null;
  ageH: number;
  putBackCount: number;
  /** Whether the trail stayed hidden for the whole walk. */
  isBlind: boolean;
  trackName: string;
  trackType: TrackType;
  trackLengthM: number;
}

export const PROGRESS_METRICS = ["heldPct", "maxDevM", "foundPct", "foundUnaidedPct"] as const;
export type ProgressMetric = (typeof PROGRESS_METRICS)[number];

/** The mean of each metric, or null when `walkCount` is 0. */
export interface GroupStatistics extends Record<ProgressMetric, number | null> {
  walkCount: number;
}

export interface DogProgress {
  /** `maxAgeH` is exclusive, and null for the last band. */
  byAge: { minAgeH: number; maxAgeH: number | null; statistics: GroupStatistics }[];
  byType: { type: TrackType; statistics: GroupStatistics }[];
  /** A season is a calendar year in the phone's time zone. Newest first. */
  bySeason: { year: number; statistics: GroupStatistics }[];
  blind: GroupStatistics;
  known: GroupStatistics;
  foundCount: number;
  oldestFound: ProgressWalk | null;
  longestFound: ProgressWalk | null;
}

export function isRateMetric(metric: ProgressMetric): metric is "foundPct" | "foundUnaidedPct" {
  return metric === "foundPct" || metric === "foundUnaidedPct";
}

/** A rate is 100 or 0 for one walk, so that its mean over walks is a percentage. */
export function getMetricValue(walk: ProgressWalk, metric: ProgressMetric): number | null {
  if (!isRateMetric(metric)) return walk[metric];
  const isHelpAllowed = metric === "foundPct";
  return walk.outcome === "found" && (isHelpAllowed || walk.putBackCount === 0) ? 100 : 0;
}

function summarizeWalks(walks: readonly ProgressWalk[]): GroupStatistics {
  const getMean = (metric: ProgressMetric): number | null =>
    mean(walks, (walk) => getMetricValue(walk, metric)) ?? null;
  return {
    walkCount: walks.length,
    heldPct: getMean("heldPct"),
    maxDevM: getMean("maxDevM"),
    foundPct: getMean("foundPct"),
    foundUnaidedPct: getMean("foundUnaidedPct"),
  };
}

export function buildDogProgress(walks: readonly ProgressWalk[]): DogProgress {
  const summarizeWhere = (isIncluded: (walk: ProgressWalk) => boolean): GroupStatistics =>
    summarizeWalks(walks.filter(isIncluded));
  const foundWalks = walks.filter((walk) => walk.outcome === "found");
  return {
    byAge: range(AGE_BAND_THRESHOLDS_H.length + 1).map((band) => ({
      minAgeH: AGE_BAND_THRESHOLDS_H[band - 1] ?? 0,
      maxAgeH: AGE_BAND_THRESHOLDS_H[band] ?? null,
      statistics: summarizeWhere((walk) => bisectRight(AGE_BAND_THRESHOLDS_H, walk.ageH) === band),
    })),
    byType: TRACK_TYPES.map((type) => ({
      type,
      statistics: summarizeWhere((walk) => walk.trackType === type),
    })),
    bySeason: groups(walks, (walk) => new Date(walk.start).getFullYear())
      .map(([year, seasonWalks]) => ({ year, statistics: summarizeWalks(seasonWalks) }))
      .sort((left, right) => right.year - left.year),
    blind: summarizeWhere((walk) => walk.isBlind),
    known: summarizeWhere((walk) => !walk.isBlind),
    foundCount: foundWalks.length,
    oldestFound: greatest(foundWalks, (walk) => walk.ageH) ?? null,
    longestFound: greatest(foundWalks, (walk) => walk.trackLengthM) ?? null,
  };
}
