import { greatest, group, least, median } from "d3-array";

import type { LocatedMarker } from "./markerLocation";
import { findPauses, MIN_PAUSE_S, type Pause } from "./pauses";
import { getPlanarDistanceM } from "./projection";
import type { MarkerEvidence } from "./types";
import type { WalkContext } from "./walkContext";

const WORKED_RADIUS_M = 5;

/** The along-trail position error between two recordings under trees. */
const ESTIMATE_TOLERANCE_M = 12;

export type StopEvidence = Extract<MarkerEvidence, { kind: "stopped" }>;

/** The longest pause that spent `MIN_PAUSE_S` within `WORKED_RADIUS_M` of `marker`. */
function findMeasuredStop(
  context: WalkContext,
  marker: LocatedMarker,
  pauseBySampleIndex: ReadonlyMap<number, Pause>,
): StopEvidence | undefined {
  const nearIndices = context.findSamples(marker, WORKED_RADIUS_M);
  const stops: StopEvidence[] = [];
  for (const [pause, indices] of group(nearIndices, (index) => pauseBySampleIndex.get(index))) {
    if (!pause) continue;
    const nearShare = indices.length / (pause.lastIndex - pause.firstIndex + 1);
    if (pause.durationS * nearShare < MIN_PAUSE_S) continue;
    stops.push({
      kind: "stopped",
      t: context.samples[pause.firstIndex].t,
      distanceM: getPlanarDistanceM(marker, context.samples[indices[0]]),
      durationS: pause.durationS,
      isEstimated: false,
    });
  }
  return greatest(stops, (stop) => stop.durationS);
}

/** The marker that a dog `lineLengthM` ahead of the paused handler was at, if any. */
function estimateStop(
  { samples, markers, corridorM, lineLengthM }: WalkContext,
  pause: Pause,
): { markerId: string; stop: StopEvidence } | undefined {
  const insideSamples = samples
    .slice(pause.firstIndex, pause.lastIndex + 1)
    .filter((sample) => sample.deviationM <= corridorM);
  const handlerM = median(insideSamples, (sample) => sample.trailDistanceM);
  if (handlerM === undefined) return undefined;

  const getErrorM = (marker: LocatedMarker): number =>
    Math.abs(marker.trailDistanceM - (handlerM + lineLengthM));
  const nearest = least(markers, getErrorM);
  if (!nearest || getErrorM(nearest) > ESTIMATE_TOLERANCE_M + lineLengthM / 2) return undefined;
  return {
    markerId: nearest.marker.id,
    stop: {
      kind: "stopped",
      t: samples[pause.firstIndex].t,
      distanceM: getErrorM(nearest),
      durationS: pause.durationS,
      isEstimated: true,
    },
  };
}

/** Returns the stop at each worked marker, by marker id. A measured stop replaces an estimate. */
export function findMarkerStops(context: WalkContext): Map<string, StopEvidence> {
  const pauses = findPauses(context.path);
  const stops = new Map<string, StopEvidence>();
  const pauseBySampleIndex = new Map<number, Pause>();

  for (const pause of pauses) {
    for (let index = pause.firstIndex; index <= pause.lastIndex; index++) {
      pauseBySampleIndex.set(index, pause);
    }
    const estimate = context.lineLengthM > 0 ? estimateStop(context, pause) : undefined;
    if (estimate && pause.durationS > (stops.get(estimate.markerId)?.durationS ?? 0)) {
      stops.set(estimate.markerId, estimate.stop);
    }
  }
  for (const located of context.markers) {
    const stop = findMeasuredStop(context, located, pauseBySampleIndex);
    if (stop) stops.set(located.marker.id, stop);
  }
  return stops;
}
