import type { Coordinate, EpochMs, Outline, Point, TimeRange } from "./geometry";

export type Units = "km" | "mi";

export const TRACK_TYPES = ["blood", "drag", "hoof"] as const;
export type TrackType = (typeof TRACK_TYPES)[number];

/** In display order: wound beds first. */
export const MARKER_KINDS = ["wound", "blood", "corner", "stop", "other"] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

export const OUTCOMES = ["found", "not_found", "broken_off"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export type MarkerVerdict = "worked" | "passed";

export interface User {
  id: string;
  email: string;
  /** Null until profile setup is complete. */
  displayName: string | null;
  friendCode: string;
  units: Units;
  defaultCorridorM: number;
  createdAt: EpochMs;
}

export interface Dog {
  id: string;
  name: string;
  breed: string | null;
  /** `YYYY-MM-DD`. */
  birthDate: string | null;
  /** A path on the server, set by the server after an upload. */
  photoUrl: string | null;
  archived: boolean;
  /** 0 means that the phone is with the dog; null means that the handler has not been asked. */
  lineLengthM: number | null;
  createdAt: EpochMs;
}

export interface Weather {
  t: EpochMs;
  tempC: number;
  windMs: number;
  /** The direction that the wind comes from, clockwise from north. */
  windDirDeg: number;
  precipMm: number;
  humidityPct: number;
  source: string;
}

/** The weather between laying and walking. */
export interface AgeingWeather extends TimeRange {
  precipMm: number;
  minTempC: number;
  maxTempC: number;
  source: string;
}

export interface Marker extends Coordinate {
  id: string;
  /** Position along the trail, from 1. */
  seq: number;
  kind: MarkerKind;
  t: EpochMs;
  note: string | null;
}

/** A track without its path and markers: what lists read. */
export interface TrackSummary {
  id: string;
  name: string;
  type: TrackType;
  bloodMl: number | null;
  laidStart: EpochMs;
  laidEnd: EpochMs;
  lengthM: number;
  /** Its first vertex is the start of the trail. */
  outline: Outline;
  hidden: boolean;
  copiedFromId: string | null;
  /** The first track in a chain of copies; null on an original. */
  originId: string | null;
  layWeather: Weather | null;
  notes: string | null;
  /** The only note that a hidden track shows. */
  startNote: string | null;
  /** The dog that the trail was laid for. */
  dogId: string | null;
  targetAgeH: number | null;
  templateId: string | null;
  createdAt: EpochMs;
}

/** A laid trail. `path` and `markers` do not change once it is saved. */
export interface Track extends TrackSummary {
  path: Point[];
  markers: Marker[];
}

export interface Metrics {
  heldPct: number;
  maxDevM: number;
  excursions: number;
  workedMarkerIds: string[];
  passedMarkerIds: string[];
  distanceM: number;
  durationS: number;
  ageH: number;
}

export type WalkEventKind = "indicated" | "put_back";

/** Something that the handler reported during the walk or added in replay. */
export interface WalkEvent {
  id: string;
  kind: WalkEventKind;
  t: EpochMs;
}

/** A walk without its path: what lists and statistics read. */
export interface WalkSummary {
  id: string;
  trackId: string;
  dogId: string;
  start: EpochMs;
  end: EpochMs;
  /** A walk that is still recording exists only in the recorder's tables. */
  state: "review" | "closed";
  corridorM: number;
  voiceEveryM: number | null;
  autoEnd: boolean;
  /** Whether auto-end stopped the recording. */
  autoEnded: boolean;
  lineLengthM: number;
  /** Whether the track was hidden when the walk started. */
  wasHidden: boolean;
  revealedAt: EpochMs | null;
  relaidAt: EpochMs | null;
  /** The part of the path that is scored; null means all of it. */
  trim: TimeRange | null;
  /** Of the trimmed path. */
  outline: Outline;
  /** Of the trimmed path. They do not change once the walk is closed. */
  metrics: Metrics;
  outcome: Outcome | null;
  notes: string | null;
  shared: boolean;
  events: WalkEvent[];
  /** The handler's corrections, by marker id. */
  markerOverrides: Record<string, MarkerVerdict>;
  walkWeather: Weather | null;
  ageingWeather: AgeingWeather | null;
  createdAt: EpochMs;
}

export interface Walk extends WalkSummary {
  /** The whole recording, before `trim` is applied. */
  path: Point[];
}
