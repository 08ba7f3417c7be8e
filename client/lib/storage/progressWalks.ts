import { and, desc, eq, sql } from "drizzle-orm";

import type { ProgressWalk } from "@/lib/analysis/progress";
import type { Outcome } from "@/lib/domain/records";
import { countPutBacks, isBlindWalk } from "@/lib/domain/walkFacts";
import type { Database } from "@/lib/services";

import { selectGpsMetric, selectMetric } from "./metricColumns";
import { tracks, walks } from "./schema";

/** The dog's closed walks in ascending time; with `maxCount`, only the newest of them. */
export function listProgressWalks(
  database: Database,
  dogId: string,
  maxCount?: number,
): ProgressWalk[] {
  const query = database
    .select({
      id: walks.id,
      start: walks.start,
      outcome: sql<Outcome>`${walks.outcome}`,
      heldPct: selectGpsMetric("heldPct"),
      maxDevM: selectGpsMetric("maxDevM"),
      ageH: selectMetric("ageH"),
      events: walks.events,
      wasHidden: walks.wasHidden,
      revealedAt: walks.revealedAt,
      trackName: tracks.name,
      trackType: tracks.type,
      trackLengthM: tracks.lengthM,
    })
    .from(walks)
    .innerJoin(tracks, eq(tracks.id, walks.trackId))
    // The unary plus keeps SQLite on the dog's index instead of the state's.
    .where(and(eq(walks.dogId, dogId), sql`+${walks.state} = 'closed'`))
    .orderBy(desc(walks.start), desc(walks.id));
  const rows = (maxCount === undefined ? query : query.limit(maxCount)).all();
  return rows.reverse().map(({ events, wasHidden, revealedAt, ...walk }) => ({
    ...walk,
    putBackCount: countPutBacks(events),
    isBlind: isBlindWalk({ wasHidden, revealedAt }),
  }));
}
