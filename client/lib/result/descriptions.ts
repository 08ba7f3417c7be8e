import { getSampleAtTime } from "@/lib/analysis/cursor";
import { MAX_FIX_INTERVAL_MS } from "@/lib/analysis/gaps";
import type { Corner, Excursion, Leg, LegWind, WalkSample } from "@/lib/analysis/types";
import type { EpochMs, TimeRange } from "@/lib/domain/geometry";
import type { Metrics, Units, Walk, WalkEventKind } from "@/lib/domain/records";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatCompassPoint, formatCount } from "@/lib/format/labels";
import { formatClockTime, formatDuration, formatStopwatch } from "@/lib/format/time";
import { formatPercent, formatShortDistance } from "@/lib/format/units";

export const EVENT_LABELS: Record<WalkEventKind, string> = {
  indicated: "Dog indicated",
  put_back: "Put back on",
};

export const LEG_WIND_LABELS: Record<LegWind, string> = {
  head: "Head wind",
  tail: "Tail wind",
  cross_from_left: "Cross wind from the left",
  cross_from_right: "Cross wind from the right",
};

/** A smaller drift is within the position error of a good fix. */
const MIN_NAMED_DRIFT_M = 0.5;

/** Under trees, position error alone gives overshoots and deviations of up to about these sizes. */
const MIN_NAMED_OVERSHOOT_M = 10;
const MAX_POSITION_ERROR_M = 20;

/** "4 m left", or "On the trail". */
export function describeDrift(driftM: number, units: Units): string {
  if (Math.abs(driftM) < MIN_NAMED_DRIFT_M) return "On the trail";
  return `${formatShortDistance(Math.abs(driftM), units)} ${driftM > 0 ? "right" : "left"}`;
}

export function describeExcursion(excursion: Excursion, units: Units): string {
  const { trailDistanceM, durationS, maxDevM, hasReturned, isBesideTrailGap } = excursion;
  return [
    `At ${formatShortDistance(trailDistanceM, units)}`,
    formatDuration(durationS),
    hasReturned ? "came back" : "did not come back",
    ...(isBesideTrailGap ? ["trail not recorded here"] : []),
    ...(maxDevM < MAX_POSITION_ERROR_M ? ["may be GPS error"] : []),
  ].join(" · ");
}

export function describeLeg({ lengthM, bearingDeg, meanDriftM }: Leg, units: Units): string {
  const course = `${formatShortDistance(lengthM, units)} ${formatCompassPoint(bearingDeg)}`;
  if (meanDriftM === null) return `${course} · not walked`;
  if (Math.abs(meanDriftM) < MIN_NAMED_DRIFT_M) return `${course} · no drift`;
  return `${course} · mean drift ${describeDrift(meanDriftM, units)}`;
}

export function describeCorner(corner: Corner, units: Units): string {
  const { overshootM, timeToNewLegS, isInWalkGap } = corner;
  if (isInWalkGap) return "No GPS at this corner";
  if (overshootM === null) return "The walk did not come to it";
  const overshoot =
    overshootM < MIN_NAMED_OVERSHOOT_M
      ? "No clear overshoot"
      : `Overshot ${formatShortDistance(overshootM, units)}`;
  return timeToNewLegS === null
    ? `${overshoot} · new leg not taken`
    : `${overshoot} · new leg in ${formatDuration(timeToNewLegS)}`;
}

/** How the walk was scored, for the line under its figures. */
export function describeScoring(
  { corridorM, lineLengthM }: Pick<Walk, "corridorM" | "lineLengthM">,
  units: Units,
): string {
  const line =
    lineLengthM > 0
      ? `On a line of ${formatShortDistance(lineLengthM, units)}`
      : "Phone with the dog";
  return `Corridor ${formatShortDistance(corridorM, units)} on each side · ${line}`;
}

export function describeOverlay({ heldPct, maxDevM, excursions }: Metrics, units: Units): string {
  return (
    `Map of the walk over the trail: ${formatPercent(heldPct)} held, ` +
    `at most ${formatShortDistance(maxDevM, units)} off, ${formatCount(excursions, "excursion")}`
  );
}

/** "2 min off the start and 40 s off the end". */
export function describeTrim(trim: TimeRange, recording: TimeRange): string {
  const cuts = [
    { name: "start", durationMs: trim.start - recording.start },
    { name: "end", durationMs: recording.end - trim.end },
  ];
  return cuts
    .filter((cut) => cut.durationMs > 0)
    .map((cut) => `${formatDuration(cut.durationMs / MS_PER_SECOND)} off the ${cut.name}`)
    .join(" and ");
}

/** "2:05 into the walk, at 120 m", or the clock time for a moment outside the recording. */
export function describeMoment(t: EpochMs, samples: readonly WalkSample[], units: Units): string {
  const sample = getSampleAtTime(samples, t);
  if (!sample || Math.abs(sample.t - t) > MAX_FIX_INTERVAL_MS) return `At ${formatClockTime(t)}`;
  const elapsed = formatStopwatch((t - samples[0].t) / MS_PER_SECOND);
  return `${elapsed} into the walk, at ${formatShortDistance(sample.trailDistanceM, units)}`;
}

/** Null for a walk whose handler could see the trail from the start. */
export function describeBlindness({
  wasHidden,
  revealedAt,
  start,
}: Pick<Walk, "wasHidden" | "revealedAt" | "start">): string | null {
  if (!wasHidden) return null;
  if (revealedAt === null) return "Walked blind";
  return `Trail shown after ${formatDuration((revealedAt - start) / MS_PER_SECOND)}`;
}
