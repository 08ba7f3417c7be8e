import { getSampleAtTime } from "@/lib/analysis/cursor";
import type { Gap, Leg, WalkAnalysis } from "@/lib/analysis/types";
import type { Units } from "@/lib/domain/records";
import { formatDuration } from "@/lib/format/time";
import { formatShortDistance } from "@/lib/format/units";

type Recording = Pick<WalkAnalysis, "samples" | "walkGaps">;

/** Whether there is enough of a recording to judge the dog by. */
export function hasUsableFixes({ samples }: Pick<WalkAnalysis, "samples">): boolean {
  return samples.length > 1;
}

function getGapTrailDistancesM(gap: Gap, { samples }: Recording): number[] {
  return [gap.start, gap.end].map((t) => getSampleAtTime(samples, t)?.trailDistanceM ?? 0);
}

export function hasGapOnLeg(leg: Leg, recording: Recording): boolean {
  return recording.walkGaps.some((gap) => {
    const distancesM = getGapTrailDistancesM(gap, recording);
    return Math.min(...distancesM) < leg.endM && Math.max(...distancesM) > leg.startM;
  });
}

const MAX_NAMED_GAP_COUNT = 3;

/** "45 s at 120 m, 12 s at 300 m", naming the first few gaps of the walk. */
export function describeWalkGaps(recording: Recording, units: Units): string {
  const names = recording.walkGaps.slice(0, MAX_NAMED_GAP_COUNT).map((gap) => {
    const [startM] = getGapTrailDistancesM(gap, recording);
    return `${formatDuration(gap.durationS)} at ${formatShortDistance(startM, units)}`;
  });
  const otherCount = recording.walkGaps.length - names.length;
  return [...names, ...(otherCount > 0 ? [`and ${otherCount} more`] : [])].join(", ");
}
