import { max } from "d3-array";

import type { Metrics } from "@/lib/domain/records";
import { MS_PER_HOUR, MS_PER_SECOND } from "@/lib/domain/time";
import { roundToDigits } from "@/lib/numbers";

import { buildCharts } from "./chartSeries";
import { buildCorners } from "./corners";
import { buildOutline, buildVertexSegments, buildWalkSegments } from "./display";
import { findExcursions } from "./excursions";
import { findGaps } from "./gaps";
import { findLegBoundaries } from "./legBoundaries";
import { buildLegs } from "./legs";
import { buildMarkerResults } from "./markerResults";
import { findMarkerStops, type StopEvidence } from "./markerStops";
import { suggestTrim } from "./trimSuggestion";
import type { Excursion, TrackInput, WalkAnalysis, WalkInput, WalkScore } from "./types";
import { buildWalkContext, type WalkContext } from "./walkContext";

interface Evaluation {
  context: WalkContext;
  excursions: Excursion[];
  stops: Map<string, StopEvidence>;
  metrics: Metrics;
}

/** Up to the last fix, like every other figure. */
function getDurationS({ start, path, trim }: WalkInput): number {
  const end = path.at(-1)?.t ?? start;
  const durationMs = Math.min(end, trim?.end ?? end) - Math.max(start, trim?.start ?? start);
  return Math.max(Math.round(durationMs / MS_PER_SECOND), 0);
}

function evaluateWalk(track: TrackInput, walk: WalkInput): Evaluation {
  const context = buildWalkContext(track, walk);
  const excursions = findExcursions(context);
  const stops = findMarkerStops(context);
  const markerIds = context.markers.map(({ marker }) => marker.id);
  const ageMs = Math.max(walk.start - (walk.relaidAt ?? track.laidStart), 0);
  const metrics: Metrics = {
    heldPct: roundToDigits(context.coverage.getHeldPct(), 1),
    maxDevM: roundToDigits(max(context.samples, (sample) => sample.deviationM) ?? 0, 1),
    excursions: excursions.length,
    workedMarkerIds: markerIds.filter((id) => stops.has(id)),
    passedMarkerIds: markerIds.filter((id) => !stops.has(id)),
    distanceM: roundToDigits(context.samples.at(-1)?.walkDistanceM ?? 0, 1),
    durationS: getDurationS(walk),
    ageH: roundToDigits(ageMs / MS_PER_HOUR, 2),
  };
  return { context, excursions, stops, metrics };
}

/** Computes what is stored with a walk. `track.path` has at least one point. */
export function scoreWalk(track: TrackInput, walk: WalkInput): WalkScore {
  const { context, metrics } = evaluateWalk(track, walk);
  return { outline: buildOutline(context.path), metrics };
}

/** Computes everything that the result shows. `track.path` has at least one point. */
export function analyzeWalk(track: TrackInput, walk: WalkInput): WalkAnalysis {
  const { context, excursions, stops, metrics } = evaluateWalk(track, walk);
  const { trail, samples } = context;
  const boundaries = findLegBoundaries(context);
  const corners = buildCorners(context, boundaries);
  return {
    metrics,
    trailLengthM: trail.lengthM,
    corridorM: walk.corridorM,
    lineLengthM: walk.lineLengthM,
    samples,
    markers: buildMarkerResults(context, stops, corners),
    excursions,
    walkGaps: findGaps(context.path),
    trailGaps: findGaps(track.path),
    walkSegments: buildWalkSegments(context, excursions),
    trailSegments: buildVertexSegments(trail.vertices),
    charts: buildCharts(samples, trail.lengthM),
    legs: buildLegs(context, boundaries, walk.walkWeather ?? null),
    corners,
    suggestedTrim: suggestTrim(context),
  };
}
