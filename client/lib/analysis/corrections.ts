import { least } from "d3-array";

import type { WalkEvent, WalkSummary } from "@/lib/domain/records";

import { getSampleAtTime } from "./cursor";
import { MAX_FIX_INTERVAL_MS } from "./gaps";
import { getDistanceM } from "./projection";
import type { CorrectedMarkerResult, MarkerResult, WalkAnalysis } from "./types";

/** Covers position error and the handler's delay in pressing the button; the line is added. */
const MAX_INDICATION_DISTANCE_M = 15;

type MarkerAnalysis = Pick<WalkAnalysis, "markers" | "samples" | "lineLengthM">;

function findIndicatedMarker(
  { markers, samples, lineLengthM }: MarkerAnalysis,
  event: WalkEvent,
): MarkerResult | undefined {
  const handler = getSampleAtTime(samples, event.t);
  if (!handler || Math.abs(handler.t - event.t) > MAX_FIX_INTERVAL_MS) return undefined;
  const nearMarkers = markers.filter(
    ({ marker }) => getDistanceM(handler, marker) <= MAX_INDICATION_DISTANCE_M + lineLengthM,
  );
  const dogM = handler.trailDistanceM + lineLengthM;
  return least(nearMarkers, (result) => Math.abs(result.trailDistanceM - dogM));
}

/** Applies the handler's word to the verdicts. An override takes precedence over an indication. */
export function applyCorrections(
  analysis: MarkerAnalysis,
  { markerOverrides, events }: Pick<WalkSummary, "markerOverrides" | "events">,
): CorrectedMarkerResult[] {
  const indicatedMarkers = new Set(
    events
      .filter((event) => event.kind === "indicated")
      .map((event) => findIndicatedMarker(analysis, event)),
  );
  return analysis.markers.map((result) => {
    const hasOverride = result.marker.id in markerOverrides;
    const indicatedVerdict = indicatedMarkers.has(result) ? "worked" : result.verdict;
    const effectiveVerdict = hasOverride ? markerOverrides[result.marker.id] : indicatedVerdict;
    const source = hasOverride ? "override" : "indication";
    const correction = effectiveVerdict === result.verdict ? null : source;
    return { ...result, effectiveVerdict, correction };
  });
}
