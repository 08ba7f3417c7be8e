import { and, desc, eq, getTableColumns } from "drizzle-orm";

import type { TrackType, WalkSummary } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import {
  createPage,
  DEFAULT_PAGE_SIZE,
  isBeforeCursor,
  type Page,
  type PageCursor,
} from "./paging";
import { dogs, tracks, walks } from "./schema";

export interface WalkListItem extends WalkSummary {
  dogName: string;
  trackName: string;
  trackType: TrackType;
  trackLengthM: number;
}

export interface WalkFilter {
  trackId?: string;
  dogId?: string;
  state?: WalkSummary["state"];
}

export function listWalks(
  database: Database,
  { trackId, dogId, state }: WalkFilter = {},
  cursor: PageCursor | null = null,
  pageSize = DEFAULT_PAGE_SIZE,
): Page<WalkListItem> {
  const rows = database
    .select({
      ...getTableColumns(walks),
      dogName: dogs.name,
      trackName: tracks.name,
      trackType: tracks.type,
      trackLengthM: tracks.lengthM,
    })
    .from(walks)
    .innerJoin(tracks, eq(tracks.id, walks.trackId))
    .innerJoin(dogs, eq(dogs.id, walks.dogId))
    .where(
      and(
        trackId ? eq(walks.trackId, trackId) : undefined,
        dogId ? eq(walks.dogId, dogId) : undefined,
        state && eq(walks.state, state),
        isBeforeCursor(walks.start, walks.id, cursor),
      ),
    )
    .orderBy(desc(walks.start), desc(walks.id))
    .limit(pageSize + 1)
    .all();
  return createPage(rows, pageSize, (walk) => walk.start);
}
