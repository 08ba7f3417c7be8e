/** Milliseconds since the Unix epoch. Every time in the app and on the wire has this unit. */
export type EpochMs = number;

export interface Coordinate {
  lat: number;
  lon: number;
}

/** A raw location sample. `alt` and `speedMps` are absent when the receiver does not know them. */
export interface Fix extends Coordinate {
  t: EpochMs;
  accM: number;
  alt?: number;
  speedMps?: number;
}

/** A sample in a finished path: filtered, thinned and ordered by time. */
export type Point = Fix;

/** A simplified polyline for thumbnails, as `[lat, lon]` pairs. At most `MAX_OUTLINE_VERTICES`. */
export type Outline = [lat: number, lon: number][];

export interface TimeRange {
  start: EpochMs;
  end: EpochMs;
}
