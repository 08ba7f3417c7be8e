import type { Coordinate, EpochMs, Outline, TimeRange } from "@/lib/domain/geometry";
import type { Marker, MarkerVerdict, Metrics, Track, Walk } from "@/lib/domain/records";

/** The fields of a track that the analysis reads. */
export type TrackInput = Pick<Track, "path" | "markers" | "laidStart">;

/** The fields of a walk that the analysis reads. */
export type WalkInput = Pick<Walk, "path" | "start" | "corridorM" | "lineLengthM"> &
  Partial<Pick<Walk, "trim" | "relaidAt" | "walkWeather">>;

/** Relative to the direction in which the trail was laid. */
type Side = "left" | "right";

/** A walk point with its relation to the trail. */
export interface WalkSample extends Coordinate {
  t: EpochMs;
  /** The distance along the trail of the point's projection. */
  trailDistanceM: number;
  walkDistanceM: number;
  /** The shortest distance to the trail, positive on its right. */
  driftM: number;
  speedMps: number;
  altM: number | null;
  /** Whether the step from the previous sample is a gap. */
  isAfterGap: boolean;
}

/** An interval without a fix during which the phone moved. */
export interface Gap extends TimeRange {
  from: Coordinate;
  to: Coordinate;
  durationS: number;
  /** In a straight line. */
  distanceM: number;
}

export interface Excursion extends TimeRange {
  /** Where the walk left the corridor. */
  trailDistanceM: number;
  side: Side;
  maxDevM: number;
  /** The distance walked outside the corridor. */
  lengthM: number;
  durationS: number;
  hasReturned: boolean;
  /** Whether the trail was not recorded beside `peak`. */
  isBesideTrailGap: boolean;
  /** The sample with the largest deviation. */
  peak: WalkSample;
}

/** `distanceM` is from the marker, and `t` is the start of the pause or the closest approach. */
export type MarkerEvidence =
  | { kind: "stopped"; t: EpochMs; distanceM: number; durationS: number; isEstimated: boolean }
  | { kind: "passed" | "corner_taken" | "walk_ended"; t: EpochMs; distanceM: number }
  | { kind: "not_reached" };

export interface MarkerResult {
  marker: Marker;
  trailDistanceM: number;
  verdict: MarkerVerdict;
  evidence: MarkerEvidence;
}

export interface CorrectedMarkerResult extends MarkerResult {
  effectiveVerdict: MarkerVerdict;
  /** Why `effectiveVerdict` differs from `verdict`; null when it does not. */
  correction: "override" | "indication" | null;
}

/** A polyline for the map. Consecutive segments share an end vertex. */
export interface LineSegment<Kind extends string> {
  kind: Kind;
  coordinates: Coordinate[];
}

export type PathSegment = LineSegment<"recorded" | "gap">;
export type WalkSegment = LineSegment<"inside" | "outside" | "gap">;

export interface ChartPoint {
  trailDistanceM: number;
  value: number;
  t: EpochMs;
}

/** Runs in ascending trail distance, split where the walk has no data. Empty without any data. */
export type ChartSeries = ChartPoint[][];

export interface WalkCharts {
  speedMps: ChartSeries;
  driftM: ChartSeries;
  elevationM: ChartSeries;
}

export type LegWind = "head" | "tail" | "cross_from_left" | "cross_from_right";

export interface Leg {
  /** Trail distances. */
  startM: number;
  endM: number;
  lengthM: number;
  bearingDeg: number;
  heldPct: number;
  /** Positive to the right; null when the walk was never beside the leg. */
  meanDriftM: number | null;
  /** Null without weather or in calm air. */
  wind: LegWind | null;
}

/** `corners[index]` joins `legs[index]` and `legs[index + 1]`. */
export interface Corner extends Coordinate {
  trailDistanceM: number;
  /** Null for a detected turn. */
  markerId: string | null;
  /** From -180 to 180, positive to the right. */
  turnDeg: number;
  /** Whether the walk passed the corner during a gap, so that its work there is unknown. */
  isInWalkGap: boolean;
  /** When the walk arrived at the corner; null when it did not. */
  t: EpochMs | null;
  /** How far the walk continued in the old direction; null when it did not arrive. */
  overshootM: number | null;
  /** From the arrival until the walk was on the new leg; null when either did not happen. */
  timeToNewLegS: number | null;
}

/** What is stored with a walk. */
export interface WalkScore {
  outline: Outline;
  metrics: Metrics;
}

/** Everything that the result shows, for the trimmed path. */
export interface WalkAnalysis {
  metrics: Metrics;
  trailLengthM: number;
  corridorM: number;
  lineLengthM: number;
  /** One per path point, in time order. Too many to draw: use the segments and the charts. */
  samples: WalkSample[];
  /** In `seq` order. */
  markers: MarkerResult[];
  excursions: Excursion[];
  walkGaps: Gap[];
  trailGaps: Gap[];
  walkSegments: WalkSegment[];
  trailSegments: PathSegment[];
  charts: WalkCharts;
  legs: Leg[];
  corners: Corner[];
  /** A cut for a walk that began away from the start or ran on after the end; otherwise null. */
  suggestedTrim: TimeRange | null;
}
