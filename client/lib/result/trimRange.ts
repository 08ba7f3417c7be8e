import type { EpochMs, Point, TimeRange } from "@/lib/domain/geometry";
import { MS_PER_SECOND } from "@/lib/domain/time";

/** A trim keeps at least this much, so that its handles cannot cross. */
export const MIN_TRIMMED_MS = 10 * MS_PER_SECOND;

/** The times of the first and last point; null when `path` is too short to trim. */
export function getTrimmableRange(path: readonly Point[]): TimeRange | null {
  const range = { start: path.at(0)?.t ?? 0, end: path.at(-1)?.t ?? 0 };
  return range.end - range.start > MIN_TRIMMED_MS ? range : null;
}

/** Moves one edge of `trim` to `t`, as far as `range` and the other edge allow. */
export function moveTrimEdge(
  trim: TimeRange,
  edge: keyof TimeRange,
  t: EpochMs,
  range: TimeRange,
): TimeRange {
  return edge === "start"
    ? { ...trim, start: Math.max(range.start, Math.min(Math.round(t), trim.end - MIN_TRIMMED_MS)) }
    : { ...trim, end: Math.min(range.end, Math.max(Math.round(t), trim.start + MIN_TRIMMED_MS)) };
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.start === second.start && first.end === second.end;
}
