import { max } from "d3-array";

import type { LocatedMarker } from "./markerLocation";
import type { StopEvidence } from "./markerStops";
import { getPlanarDistanceM } from "./projection";
import type { Corner, MarkerEvidence, MarkerResult } from "./types";
import type { WalkContext } from "./walkContext";

/** Slightly more than auto-end's radius, so that an automatic end is always within it. */
const REACHED_RADIUS_M = 12;

/** Explains each marker's verdict, given the `stops` that decide it. */
export function buildMarkerResults(
  context: WalkContext,
  stops: ReadonlyMap<string, StopEvidence>,
  corners: readonly Corner[],
): MarkerResult[] {
  const { samples, markers, corridorM, lineLengthM } = context;
  const reachM = REACHED_RADIUS_M + lineLengthM;
  const furthestM =
    max(samples, (sample) => (sample.deviationM <= corridorM ? sample.trailDistanceM : null)) ??
    -Infinity;
  const takenCornerIds = new Set(
    corners.filter((corner) => corner.timeToNewLegS !== null).map((corner) => corner.markerId),
  );

  function explainPassedMarker(located: LocatedMarker): MarkerEvidence {
    const lastSample = samples.at(-1);
    if (!lastSample) return { kind: "not_reached" };

    const endDistanceM = getPlanarDistanceM(located, lastSample);
    const isLastMarker = located === markers.at(-1);
    // On a loop the last marker is also near a walk that never left the start.
    const hasLeftStart = furthestM >= located.trailDistanceM / 2;
    if (isLastMarker && hasLeftStart && endDistanceM <= reachM) {
      return { kind: "walk_ended", t: lastSample.t, distanceM: endDistanceM };
    }
    if (furthestM + reachM < located.trailDistanceM) return { kind: "not_reached" };

    const closest = samples[context.findSamples(located, Infinity, 1)[0]];
    return {
      kind: takenCornerIds.has(located.marker.id) ? "corner_taken" : "passed",
      t: closest.t,
      distanceM: getPlanarDistanceM(located, closest),
    };
  }

  return markers.map((located) => {
    const stop = stops.get(located.marker.id);
    return {
      marker: located.marker,
      trailDistanceM: located.trailDistanceM,
      verdict: stop ? "worked" : "passed",
      evidence: stop ?? explainPassedMarker(located),
    };
  });
}
