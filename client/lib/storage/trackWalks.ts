import { count, eq } from "drizzle-orm";

import type { Database } from "@/lib/services";

import { walks } from "./schema";

export function countTrackWalks(database: Database, trackId: string): number {
  const [{ walkCount }] = database
    .select({ walkCount: count() })
    .from(walks)
    .where(eq(walks.trackId, trackId))
    .all();
  return walkCount;
}
