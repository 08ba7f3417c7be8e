import type { EpochMs, Fix, Point, TimeRange } from "@/lib/domain/geometry";
import { quantizePath } from "@/lib/domain/pathCodec";

import { isUsableFix } from "./fixFilter";
import { createJumpFilter, type JumpLimits } from "./jumpFilter";
import { getIntervalS } from "./motion";
import { getDistanceM } from "./projection";

export const SAMPLE_INTERVAL_S = 2;
const SAMPLE_DISTANCE_M = 3;

const JUMP_LIMITS: JumpLimits = { maxSpikeFixCount: 30, confirmationFixCount: 30 };

/** Of fixes with the same time, the first delivered is kept. */
function sortByUniqueTime(fixes: readonly Fix[]): Fix[] {
  return [...fixes]
    .sort((left, right) => left.t - right.t)
    .filter((fix, index, sorted) => index === 0 || fix.t !== sorted[index - 1].t);
}

function removeJumps(fixes: readonly Fix[]): Fix[] {
  const filter = createJumpFilter(JUMP_LIMITS);
  const confirmed = fixes.flatMap((fix) => filter.addFix(fix));
  return confirmed.concat(filter.getUnconfirmedFixes());
}

function thinFixes(fixes: readonly Fix[]): Fix[] {
  const points: Fix[] = [];
  fixes.forEach((fix, index) => {
    const previous = points.at(-1);
    const isDue =
      !previous ||
      getIntervalS(previous, fix) >= SAMPLE_INTERVAL_S ||
      getDistanceM(previous, fix) >= SAMPLE_DISTANCE_M;
    if (isDue || index === fixes.length - 1) points.push(fix);
  });
  return points;
}

/** Turns the raw `fixes` of a recording that began at `start`, in any order, into its path. */
export function buildPath(fixes: readonly Fix[], start: EpochMs): Point[] {
  const usableFixes = fixes.filter((fix) => isUsableFix(fix, start));
  return quantizePath(thinFixes(removeJumps(sortByUniqueTime(usableFixes))));
}

/** Returns the points within `trim`, both ends included; null keeps all. */
export function trimPath(path: readonly Point[], trim: TimeRange | null): Point[] {
  return path.filter((point) => !trim || (point.t >= trim.start && point.t <= trim.end));
}
