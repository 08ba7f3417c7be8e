import type { Coordinate, EpochMs } from "@/lib/domain/geometry";
import type { MarkerKind, Weather } from "@/lib/domain/records";

import type { TrackExtension } from "./extension";

export interface GpxPoint extends Coordinate {
  t?: EpochMs;
  alt?: number;
  accM?: number;
  speedMps?: number;
}

export interface GpxWaypoint extends GpxPoint {
  name?: string;
  description?: string;
  type?: string;
  /** Present when the waypoint is a marker that Spoorline exported. */
  markerKind?: MarkerKind;
}

/** A `<trk>` with its segments joined, or an `<rte>`. */
export interface GpxLine {
  isRoute: boolean;
  points: GpxPoint[];
  name?: string;
  description?: string;
  /** Present when the line is a track that Spoorline exported. */
  trackExtension?: TrackExtension;
  layWeather?: Weather;
  /** True when the line is a walk that Spoorline exported. */
  isExportedWalk?: boolean;
}

export interface GpxDocument {
  /** Each non-empty track, then each non-empty route. */
  lines: GpxLine[];
  waypoints: GpxWaypoint[];
}
