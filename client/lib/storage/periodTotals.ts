import { and, count, eq, gte, lt, sql } from "drizzle-orm";

import type { TimeRange } from "@/lib/domain/geometry";
import type { Database } from "@/lib/services";

import { selectGpsMetric, selectMetric } from "./metricColumns";
import { tracks, walks } from "./schema";

interface PeriodTotals {
  trackCount: number;
  /** This and the following figures count closed walks only. */
  walkCount: number;
  foundCount: number;
  distanceM: number;
  meanHeldPct: number | null;
}

/** Totals of the tracks laid and the walks started from `start` up to, not including, `end`. */
export function getPeriodTotals(database: Database, { start, end }: TimeRange): PeriodTotals {
  const [trackTotals] = database
    .select({ trackCount: count() })
    .from(tracks)
    .where(and(gte(tracks.laidStart, start), lt(tracks.laidStart, end)))
    .all();
  const [walkTotals] = database
    .select({
      walkCount: count(),
      foundCount: sql<number>`total(${walks.outcome} = 'found')`,
      distanceM: sql<number>`total(${selectMetric("distanceM")})`,
      meanHeldPct: sql<number | null>`avg(${selectGpsMetric("heldPct")})`,
    })
    .from(walks)
    .where(and(eq(walks.state, "closed"), gte(walks.start, start), lt(walks.start, end)))
    .all();
  return { ...trackTotals, ...walkTotals };
}
