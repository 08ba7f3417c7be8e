import { getSampleAtTime } from "@/lib/analysis/cursor";
import { MAX_FIX_INTERVAL_MS } from "@/lib/analysis/gaps";
import type { Gap, Leg, WalkAnalysis } from "@/lib/analysis/types";
import type { Units, WalkSummary } from "@/lib/domain/records";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatDuration } from "@/lib/format/time";
import { formatShortDistance } from "@/lib/format/units";

export type SampledWalk = Pick<WalkAnalysis, "samples" | "walkGaps">;

type WalkTimes = Pick<WalkSummary, "start" | "end" | "trim">;

/** Whether there is enough of a recording to judge the dog by. */
export function hasUsableFixes({ samples }: Pick<WalkAnalysis, "samples">): boolean {
  return samples.length > 1;
}

/** The seconds without a fix at the start of `walk`, or null if they cost the walk none of the trail. */
export function getMissedStartS(
  { samples, corridorM }: Pick<WalkAnalysis, "samples" | "corridorM">,
  walk: WalkTimes,
): number | null {
  const start = walk.trim?.start ?? walk.start;
  const first = samples.at(0);
  if (!first || first.t - start <= MAX_FIX_INTERVAL_MS) return null;
  return first.trailDistanceM > corridorM ? (first.t - start) / MS_PER_SECOND : null;
}

/** The seconds without a fix at the end of `walk`, or null if they cost the walk none of the trail. */
export function getMissedEndS(
  { samples, corridorM }: Pick<WalkAnalysis, "samples" | "corridorM">,
  walk: WalkTimes,
  trailLengthM: number,
): number | null {
  const end = walk.trim?.end ?? walk.end;
  const last = samples.at(-1);
  if (!last || end - last.t <= MAX_FIX_INTERVAL_MS) return null;
  return trailLengthM - last.trailDistanceM > corridorM ? (end - last.t) / MS_PER_SECOND : null;
}

function getGapTrailDistancesM(gap: Gap, { samples }: SampledWalk): number[] {
  return [gap.start, gap.end].map((t) => getSampleAtTime(samples, t)?.trailDistanceM ?? 0);
}

export function hasGapOnLeg(leg: Leg, recording: SampledWalk): boolean {
  return recording.walkGaps.some((gap) => {
    const distancesM = getGapTrailDistancesM(gap, recording);
    return Math.min(...distancesM) < leg.endM && Math.max(...distancesM) > leg.startM;
  });
}

const MAX_NAMED_GAP_COUNT = 3;

/** "45 s at 120 m, 12 s at 300 m", naming the first few gaps of the walk. */
export function describeWalkGaps(recording: SampledWalk, units: Units): string {
  const names = recording.walkGaps.slice(0, MAX_NAMED_GAP_COUNT).map((gap) => {
    const [startM] = getGapTrailDistancesM(gap, recording);
    return `${formatDuration(gap.durationS)} at ${formatShortDistance(startM, units)}`;
  });
  const otherCount = recording.walkGaps.length - names.length;
  return [...names, ...(otherCount > 0 ? [`and ${otherCount} more`] : [])].join(", ");
}
