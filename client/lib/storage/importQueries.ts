import { extent } from "d3-array";
import { and, between, desc, eq, gte, lte, sql } from "drizzle-orm";

import { createProjection } from "@/lib/analysis/projection";
import type { Point, TimeRange } from "@/lib/domain/geometry";
import type { TrackSummary, WalkSummary } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import { tracks, walks } from "./schema";
import { listTracksByOrigin } from "./tracks";

/** How far outside a walk's bounds a track may start and still be offered for it. */
const START_SEARCH_MARGIN_M = 100;
const MAX_CANDIDATE_COUNT = 12;

/** Finds a stored track with the origin of `track`, a hidden one first, or else with its route. */
export function findDuplicateTrack(database: Database, track: TrackSummary): TrackSummary | null {
  const relatives = track.originId ? listTracksByOrigin(database, track.originId) : [];
  return (
    relatives.find((relative) => relative.hidden) ??
    relatives.at(0) ??
    database.select().from(tracks).where(eq(tracks.outline, track.outline)).limit(1).get() ??
    null
  );
}

/** Finds a walk of the track that overlaps `range`: a trimmed export of it matches too. */
export function findOverlappingWalk(
  database: Database,
  trackId: string,
  { start, end }: TimeRange,
): WalkSummary | null {
  const isOverlapping = and(
    eq(walks.trackId, trackId),
    lte(walks.start, end),
    gte(walks.end, start),
  );
  return database.select().from(walks).where(isOverlapping).limit(1).get() ?? null;
}

/** The newest tracks that were laid before `path` began and that start in its area. */
export function listTracksNearPath(database: Database, path: Point[]): TrackSummary[] {
  const { project, unproject } = createProjection(path[0]);
  const points = path.map(project);
  const [minX = 0, maxX = 0] = extent(points, (point) => point.x);
  const [minY = 0, maxY = 0] = extent(points, (point) => point.y);
  const southWest = unproject({ x: minX - START_SEARCH_MARGIN_M, y: minY - START_SEARCH_MARGIN_M });
  const northEast = unproject({ x: maxX + START_SEARCH_MARGIN_M, y: maxY + START_SEARCH_MARGIN_M });
  return database
    .select()
    .from(tracks)
    .where(
      and(
        lte(tracks.laidStart, path[0].t),
        between(sql`json_extract(${tracks.outline}, '$[0][0]')`, southWest.lat, northEast.lat),
        between(sql`json_extract(${tracks.outline}, '$[0][1]')`, southWest.lon, northEast.lon),
      ),
    )
    .orderBy(desc(tracks.laidStart))
    .limit(MAX_CANDIDATE_COUNT)
    .all();
}
