import type { TrackSummary, Units } from "@/lib/domain/records";
import { getOriginId } from "@/lib/domain/trackFacts";
import { formatShortDistance } from "@/lib/format/units";
import { hasUsableFixes } from "@/lib/result/recordingFaults";

import type { AnalyzedWalk } from "./analyzedWalk";
import { type RowDefinition, ROWS_BY_SECTION } from "./rows";

export type WalkPair = [AnalyzedWalk, AnalyzedWalk];

export interface ComparisonRow {
  label: string;
  values: string[];
  /** The index of the better value; null for a tie or a figure that cannot be ranked. */
  betterIndex: number | null;
}

export interface ComparisonSection {
  title: string;
  rows: ComparisonRow[];
}

/** Whether both are the same trail, or copies of it. */
export function isSameTrail(first: TrackSummary, second: TrackSummary): boolean {
  return getOriginId(first) === getOriginId(second);
}

/** Whether both walks may be drawn on one map: the same trail, and not hidden from the user. */
export function canShareMap(pair: WalkPair, isRevealed: boolean): boolean {
  const isVisible = isRevealed || pair.every(({ track }) => !track.hidden);
  return isVisible && isSameTrail(pair[0].track, pair[1].track);
}

/** Compares the widths as they are shown, so that 15 m and 16 yd do not count as different. */
export function haveSameCorridor([first, second]: WalkPair, units: Units): boolean {
  const formatCorridor = ({ walk }: AnalyzedWalk): string =>
    formatShortDistance(walk.corridorM, units);
  return formatCorridor(first) === formatCorridor(second);
}

/** A lost signal lowers a walk's figures through no fault of the dog. */
export function hasGpsFault({ analysis }: AnalyzedWalk): boolean {
  return !hasUsableFixes(analysis) || analysis.walkGaps.length + analysis.trailGaps.length > 0;
}

function findBetterIndex(definition: RowDefinition, pair: WalkPair, units: Units): number | null {
  const { getScore, dependsOnCorridor, dependsOnGps } = definition;
  if (!getScore || (dependsOnCorridor && !haveSameCorridor(pair, units))) return null;
  if (dependsOnGps && pair.some(hasGpsFault)) return null;
  return getScore(pair[0].walk) > getScore(pair[1].walk) ? 0 : 1;
}

/** Without `isRevealed`, omits the figures that describe a hidden track's route. */
export function buildComparison(
  pair: WalkPair,
  units: Units,
  isRevealed: boolean,
): ComparisonSection[] {
  function buildRow(definition: RowDefinition): ComparisonRow {
    const values = pair.map((item) => {
      if (definition.revealsTrack && item.track.hidden && !isRevealed) return "Hidden";
      if (definition.dependsOnGps && !hasUsableFixes(item.analysis)) return "No GPS";
      return definition.formatValue(item, units) ?? "Unknown";
    });
    const betterIndex = values[0] === values[1] ? null : findBetterIndex(definition, pair, units);
    return { label: definition.label, values, betterIndex };
  }

  return Object.entries(ROWS_BY_SECTION).map(([title, rows]) => ({
    title,
    rows: rows.map(buildRow),
  }));
}
