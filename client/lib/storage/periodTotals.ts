import { and, count, eq, gte, lt, sql } from "drizzle-orm";

import type { TimeRange } from "@/lib/domain/geometry";
import type { Database } from "@/lib/services";

import { selectGpsMetric, selectMetric } from "./metricColumns";
import { walks } from "./schema";

interface PeriodTotals {
  walkCount: number;
  foundCount: number;
  distanceM: number;
  meanHeldPct: number | null;
}

/** Totals of the closed walks that started from `start` up to, not including, `end`. */
export function getPeriodTotals(database: Database, { start, end }: TimeRange): PeriodTotals {
  const [totals] = database
    .select({
      walkCount: count(),
      foundCount: sql<number>`total(${walks.outcome} = 'found')`,
      distanceM: sql<number>`total(${selectMetric("distanceM")})`,
      meanHeldPct: sql<number | null>`avg(${selectGpsMetric("heldPct")})`,
    })
    .from(walks)
    .where(and(eq(walks.state, "closed"), gte(walks.start, start), lt(walks.start, end)))
    .all();
  return totals;
}
