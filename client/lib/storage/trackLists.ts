import {
  and,
  desc,
  eq,
  exists,
  getTableColumns,
  gte,
  notExists,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";

import type { EpochMs } from "@/lib/domain/geometry";
import type { Outcome, TrackSummary, TrackType } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import {
  createPage,
  DEFAULT_PAGE_SIZE,
  isBeforeCursor,
  type Page,
  type PageCursor,
} from "./paging";
import { dogs, tracks, walks } from "./schema";

export interface TrackListItem extends TrackSummary {
  /** Of the dog that the trail was laid for. */
  dogName: string | null;
  /** Walks in review included. */
  walkCount: number;
  /** This and the following field are of the newest closed walk. */
  lastOutcome: Outcome | null;
  lastPutBackCount: number;
}

export interface TrackFilter {
  /** Matches tracks that were laid for this dog or walked by it. */
  dogId?: string;
  type?: TrackType;
}

const isWalkOfTrack = eq(walks.trackId, tracks.id);

const putBackCount = sql`(
  select count(*) from json_each(${walks.events}) where json_extract(value, '$.kind') = 'put_back'
)`;

// Without the hint, SQLite may pick the index on state and scan every closed walk for each track.
function selectFromLastWalk<Value>(expression: SQLWrapper): SQL<Value> {
  return sql`(
    select ${expression} from ${walks} indexed by walks_by_track
    where ${isWalkOfTrack} and ${walks.state} = 'closed'
    order by ${walks.start} desc limit 1
  )`;
}

function selectWalksOfTrack(database: Database, condition?: SQL): SQL {
  return database
    .select({ id: walks.id })
    .from(walks)
    .where(and(isWalkOfTrack, condition))
    .getSQL();
}

function readTrackItems(
  database: Database,
  where: SQL | undefined,
  limit: number,
): TrackListItem[] {
  return database
    .select({
      ...getTableColumns(tracks),
      dogName: dogs.name,
      walkCount: sql<number>`(select count(*) from ${walks} where ${isWalkOfTrack})`,
      lastOutcome: selectFromLastWalk<Outcome | null>(walks.outcome),
      lastPutBackCount: sql<number>`coalesce(${selectFromLastWalk(putBackCount)}, 0)`,
    })
    .from(tracks)
    .leftJoin(dogs, eq(dogs.id, tracks.dogId))
    .where(where)
    .orderBy(desc(tracks.laidStart), desc(tracks.id))
    .limit(limit)
    .all();
}

export function listTracks(
  database: Database,
  { dogId, type }: TrackFilter = {},
  cursor: PageCursor | null = null,
  pageSize = DEFAULT_PAGE_SIZE,
): Page<TrackListItem> {
  const matchesDog = dogId
    ? or(
        eq(tracks.dogId, dogId),
        exists(sql`(${selectWalksOfTrack(database, eq(walks.dogId, dogId))})`),
      )
    : undefined;
  const where = and(
    matchesDog,
    type && eq(tracks.type, type),
    isBeforeCursor(tracks.laidStart, tracks.id, cursor),
  );
  const rows = readTrackItems(database, where, pageSize + 1);
  return createPage(rows, pageSize, (track) => track.laidStart);
}

/** The newest tracks that were laid at or after `laidSince` and have no walk. */
export function listAgeingTracks(
  database: Database,
  laidSince: EpochMs,
  limit = DEFAULT_PAGE_SIZE,
): TrackListItem[] {
  const isUnwalked = notExists(sql`(${selectWalksOfTrack(database)})`);
  return readTrackItems(database, and(gte(tracks.laidStart, laidSince), isUnwalked), limit);
}
