import { extent, median, pairs } from "d3-array";

import { isUsableFix, MAX_ACCURACY_M } from "@/lib/analysis/fixFilter";
import { getIntervalS } from "@/lib/analysis/motion";
import { getPathLengthM } from "@/lib/analysis/odometer";
import { buildPath } from "@/lib/analysis/path";
import { getDistanceM } from "@/lib/analysis/projection";
import type { EpochMs, Fix, Point } from "@/lib/domain/geometry";
import { MAX_PATH_POINTS, MAX_RECORDING_MS } from "@/lib/domain/limits";
import { quantizePath } from "@/lib/domain/pathCodec";
import type { Units } from "@/lib/domain/records";
import { MS_PER_HOUR, MS_PER_SECOND } from "@/lib/domain/time";
import { formatDuration } from "@/lib/format/time";
import { formatDistance, formatNumber } from "@/lib/format/units";

import { FileError } from "@/lib/files/errors";
import type { GpxLine, GpxPoint } from "@/lib/files/gpx/types";

/** GPX has no field for accuracy, so other apps' points count as usable fixes. */
const ASSUMED_ACCURACY_M = 10;
const MAX_ALTITUDE_M = 10_000;
const MAX_RECEIVER_SPEED_MPS = 100;

/** With at least this share of its points timed, a line drops the others. */
const MIN_TIMED_SHARE = 0.5;

/** Route planners invent times; a typical step faster than this was not walked or run. */
const MAX_MEDIAN_SPEED_MPS = 12;

/** Clocks differ, so a recording may appear to begin this far in the future. */
const MAX_CLOCK_OFFSET_MS = MS_PER_HOUR;

/** More than 6 hours of walking; the analysis takes time for each metre of a path. */
const MAX_PATH_LENGTH_M = 50_000;

function toFix({ lat, lon, alt, accM, speedMps }: GpxPoint, t: EpochMs): Fix {
  const keepWithin = (value: number | undefined, min: number, max: number): number | undefined =>
    value !== undefined && value >= min && value <= max ? value : undefined;
  return {
    lat,
    lon,
    t,
    accM: keepWithin(accM, 0, MAX_ACCURACY_M) ?? ASSUMED_ACCURACY_M,
    alt: keepWithin(alt, -MAX_ALTITUDE_M, MAX_ALTITUDE_M),
    speedMps: keepWithin(speedMps, 0, MAX_RECEIVER_SPEED_MPS),
  };
}

function getTimedFixes(line: GpxLine): Fix[] {
  return line.points.flatMap((point) => (point.t === undefined ? [] : toFix(point, point.t)));
}

function getMedianSpeedMps(fixes: Fix[]): number {
  const speedsMps = pairs(fixes, (from, to) => {
    return getDistanceM(from, to) / Math.max(Math.abs(getIntervalS(from, to)), 1);
  });
  return median(speedsMps) ?? 0;
}

/** Filters and thins `line` like a recording. Returns null if it has no recorded times. */
export function buildRecordedPath(line: GpxLine, now: EpochMs): Point[] | null {
  const fixes = getTimedFixes(line);
  const [start = 0, end = 0] = extent(fixes, (fix) => fix.t);
  const hasRecordedTimes =
    !line.isRoute &&
    fixes.length >= line.points.length * MIN_TIMED_SHARE &&
    end - start >= MS_PER_SECOND &&
    start <= now + MAX_CLOCK_OFFSET_MS &&
    getMedianSpeedMps(fixes) <= MAX_MEDIAN_SPEED_MPS;
  if (!hasRecordedTimes) return null;
  if (end - start > MAX_RECORDING_MS) {
    throw new FileError(
      `This recording lasts ${formatDuration((end - start) / MS_PER_SECOND)}, and the limit is ${MAX_RECORDING_MS / MS_PER_HOUR} hours. Shorten it in the app that recorded it.`,
    );
  }
  return buildPath(fixes, start);
}

/** Keeps a path that Spoorline exported as it is. Returns null if another app has altered it. */
export function restoreExportedPath(line: GpxLine): Point[] | null {
  const fixes = getTimedFixes(line);
  const isIntact =
    fixes.length === line.points.length &&
    fixes.every((fix) => isUsableFix(fix, fixes[0].t)) &&
    pairs(fixes).every(([from, to]) => from.t < to.t);
  return isIntact ? quantizePath(fixes) : null;
}

/** Spaces the points 1 ms apart from `start`, so that no step reads as a GPS gap. */
export function buildUntimedPath(line: GpxLine, start: EpochMs): Point[] {
  const fixes = line.points.map((point, index) => toFix(point, start + index));
  return quantizePath(fixes.filter((fix) => isUsableFix(fix, start)));
}

/** Returns the length of `path`, or throws a `FileError` if it is too large to store. */
export function measureImportedPath(path: Point[], units: Units): number {
  if (path.length > MAX_PATH_POINTS) {
    throw new FileError(
      `This track has ${formatNumber(path.length)} points, and the limit is ${formatNumber(MAX_PATH_POINTS)}.`,
    );
  }
  const lengthM = getPathLengthM(path);
  if (lengthM > MAX_PATH_LENGTH_M) {
    throw new FileError(
      `This track is ${formatDistance(lengthM, units)} long, and the limit is ${formatDistance(MAX_PATH_LENGTH_M, units)}.`,
    );
  }
  return lengthM;
}
