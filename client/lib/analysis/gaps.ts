import { pairs } from "d3-array";

import type { Fix, Point } from "@/lib/domain/geometry";
import { MS_PER_SECOND } from "@/lib/domain/time";

import { getIntervalS } from "./motion";
import { getDistanceM } from "./projection";
import type { Gap } from "./types";

export const MAX_FIX_INTERVAL_MS = 10 * MS_PER_SECOND;

/** Recorders with a distance filter emit nothing while stationary, which is not a gap. */
const MIN_GAP_DISTANCE_M = 10;

export function isGap(from: Fix, to: Fix): boolean {
  return to.t - from.t > MAX_FIX_INTERVAL_MS && getDistanceM(from, to) >= MIN_GAP_DISTANCE_M;
}

export function findGaps(path: readonly Point[]): Gap[] {
  return pairs(path)
    .filter(([from, to]) => isGap(from, to))
    .map(([from, to]) => ({
      start: from.t,
      end: to.t,
      from: { lat: from.lat, lon: from.lon },
      to: { lat: to.lat, lon: to.lon },
      durationS: getIntervalS(from, to),
      distanceM: getDistanceM(from, to),
    }));
}
