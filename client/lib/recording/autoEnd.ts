import { getDistanceM } from "@/lib/analysis/projection";
import type { Coordinate, EpochMs, Fix } from "@/lib/domain/geometry";
import type { Track } from "@/lib/domain/records";
import { MS_PER_SECOND } from "@/lib/domain/time";

const MIN_HELD_PCT = 80;
const END_RADIUS_M = 10;
const DWELL_MS = 5 * MS_PER_SECOND;
const MAX_LAST_MARKER_OFFSET_M = 20;

/** Takes fixes in time order, each with the running `heldPct`, and says whether the walk ends. */
export type AutoEndDetector = (fix: Fix, heldPct: number) => boolean;

export function createAutoEndDetector(lastMarker: Coordinate): AutoEndDetector {
  let dwellStart: EpochMs | null = null;
  return (fix, heldPct) => {
    const isAtEnd = heldPct >= MIN_HELD_PCT && getDistanceM(fix, lastMarker) <= END_RADIUS_M;
    dwellStart = isAtEnd ? (dwellStart ?? fix.t) : null;
    return dwellStart !== null && fix.t - dwellStart >= DWELL_MS;
  };
}

/** Whether the last marker is near the end of the path, so that auto-end cuts nothing off. */
export function hasMarkerAtEnd({ path, markers }: Pick<Track, "path" | "markers">): boolean {
  const lastMarker = markers.at(-1);
  const lastPoint = path.at(-1);
  if (!lastMarker || !lastPoint) return false;
  return getDistanceM(lastMarker, lastPoint) <= MAX_LAST_MARKER_OFFSET_M;
}
