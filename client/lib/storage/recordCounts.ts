import { count, eq } from "drizzle-orm";

import type { Database } from "@/lib/services";

import { tracks, walks } from "./schema";

export function countTrackWalks(database: Database, trackId: string): number {
  const [{ walkCount }] = database
    .select({ walkCount: count() })
    .from(walks)
    .where(eq(walks.trackId, trackId))
    .all();
  return walkCount;
}

export function countRecords(database: Database): { trackCount: number; walkCount: number } {
  const [{ trackCount }] = database.select({ trackCount: count() }).from(tracks).all();
  const [{ walkCount }] = database.select({ walkCount: count() }).from(walks).all();
  return { trackCount, walkCount };
}

export function countHiddenTracks(database: Database): number {
  const [{ trackCount }] = database
    .select({ trackCount: count() })
    .from(tracks)
    .where(eq(tracks.hidden, true))
    .all();
  return trackCount;
}
