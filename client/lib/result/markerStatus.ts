import { applyCorrections } from "@/lib/analysis/corrections";
import type { CorrectedMarkerResult, WalkAnalysis } from "@/lib/analysis/types";
import type { MarkerVerdict, Units, Walk } from "@/lib/domain/records";
import { formatDuration } from "@/lib/format/time";
import { formatShortDistance } from "@/lib/format/units";

import { hasUsableFixes, type SampledWalk } from "./recordingFaults";

/** A verdict, except that a passed marker is only called so when the dog could have worked it. */
export type MarkerStatus = MarkerVerdict | "reached" | "taken" | "not_reached" | "not_recorded";

export const MARKER_STATUS_LABELS: Record<MarkerStatus, string> = {
  worked: "Worked",
  passed: "Passed",
  reached: "Reached",
  taken: "Taken",
  not_reached: "Not reached",
  not_recorded: "No GPS",
};

const EXPECTED_STATUSES: MarkerStatus[] = ["worked", "passed", "not_reached"];

const EVIDENCE_STATUSES = {
  stopped: "passed",
  passed: "passed",
  walk_ended: "reached",
  corner_taken: "taken",
  not_reached: "not_reached",
} as const;

/** Whether the walk's closest recorded approach to the marker borders a GPS gap. */
function isUnrecorded({ evidence }: CorrectedMarkerResult, recording: SampledWalk): boolean {
  if (!hasUsableFixes(recording)) return true;
  return (
    evidence.kind === "passed" &&
    recording.walkGaps.some((gap) => gap.start <= evidence.t && evidence.t <= gap.end)
  );
}

export function getMarkerStatus(
  result: CorrectedMarkerResult,
  recording: SampledWalk,
): MarkerStatus {
  if (result.effectiveVerdict === "worked") return "worked";
  return isUnrecorded(result, recording) ? "not_recorded" : EVIDENCE_STATUSES[result.evidence.kind];
}

/** What the recording shows at the marker, in the handler's words. */
export function describeEvidence(
  result: CorrectedMarkerResult,
  recording: SampledWalk,
  units: Units,
): string {
  const { evidence } = result;
  if (isUnrecorded(result, recording)) return "Not recorded, the GPS was out";
  switch (evidence.kind) {
    case "stopped": {
      const pause = `Stopped ${formatDuration(evidence.durationS)}`;
      return evidence.isEstimated
        ? `${pause}, estimated from the line`
        : `${pause}, ${formatShortDistance(evidence.distanceM, units)} away`;
    }
    case "passed":
      return `Passed ${formatShortDistance(evidence.distanceM, units)} away`;
    case "corner_taken":
      return "Corner taken";
    case "walk_ended":
      return "Reached, the walk ended here";
    case "not_reached":
      return "Not reached";
  }
}

/** Returns the overrides that flip the marker's verdict, without one that is not needed. */
export function toggleVerdict(
  { marker, effectiveVerdict }: CorrectedMarkerResult,
  analysis: WalkAnalysis,
  { events, markerOverrides }: Pick<Walk, "events" | "markerOverrides">,
): Walk["markerOverrides"] {
  const verdict = effectiveVerdict === "worked" ? "passed" : "worked";
  const otherOverrides = { ...markerOverrides };
  delete otherOverrides[marker.id];
  const uncorrected = applyCorrections(analysis, { events, markerOverrides: otherOverrides }).find(
    (result) => result.marker.id === marker.id,
  );
  return uncorrected?.effectiveVerdict === verdict
    ? otherOverrides
    : { ...otherOverrides, [marker.id]: verdict };
}

interface MarkerCounts {
  workedCount: number;
  /** Leaves out corners that were taken, the marker where the walk ended, and unrecorded ones. */
  expectedCount: number;
}

export function countWorkedMarkers(
  analysis: WalkAnalysis,
  walk: Pick<Walk, "events" | "markerOverrides">,
): MarkerCounts {
  const statuses = applyCorrections(analysis, walk).map((result) =>
    getMarkerStatus(result, analysis),
  );
  return {
    workedCount: statuses.filter((status) => status === "worked").length,
    expectedCount: statuses.filter((status) => EXPECTED_STATUSES.includes(status)).length,
  };
}
