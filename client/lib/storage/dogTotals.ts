import { eq, sql } from "drizzle-orm";

import type { WalkSummary } from "@/lib/domain/records";
import { hasGpsFigures } from "@/lib/domain/walkFacts";
import type { Database } from "@/lib/services";

import { dogTotals } from "./schema";

/** Over closed walks only. The means leave out walks with no GPS. Null means no such walk. */
export interface DogStatistics {
  walkCount: number;
  foundCount: number;
  brokenOffCount: number;
  foundPct: number | null;
  meanHeldPct: number | null;
  meanMaxDevM: number | null;
}

/** Adds `walk` to its dog's totals (`sign` 1) or takes it out of them (`sign` -1). */
export function adjustDogTotals(database: Database, walk: WalkSummary, sign: 1 | -1): void {
  if (walk.state !== "closed") return;
  const scoredCount = hasGpsFigures(walk.metrics) ? sign : 0;
  const delta = {
    walkCount: sign,
    foundCount: walk.outcome === "found" ? sign : 0,
    brokenOffCount: walk.outcome === "broken_off" ? sign : 0,
    scoredCount,
    heldPctSum: scoredCount * walk.metrics.heldPct,
    maxDevMSum: scoredCount * walk.metrics.maxDevM,
  };
  database
    .insert(dogTotals)
    .values({ dogId: walk.dogId, ...delta })
    .onConflictDoUpdate({
      target: dogTotals.dogId,
      set: {
        walkCount: sql`${dogTotals.walkCount} + ${delta.walkCount}`,
        foundCount: sql`${dogTotals.foundCount} + ${delta.foundCount}`,
        brokenOffCount: sql`${dogTotals.brokenOffCount} + ${delta.brokenOffCount}`,
        scoredCount: sql`${dogTotals.scoredCount} + ${delta.scoredCount}`,
        // Rounding error in a subtraction must not leave a sum below zero.
        heldPctSum: sql`max(0, ${dogTotals.heldPctSum} + ${delta.heldPctSum})`,
        maxDevMSum: sql`max(0, ${dogTotals.maxDevMSum} + ${delta.maxDevMSum})`,
      },
    })
    .run();
}

export function getDogStatistics(database: Database, dogId: string): DogStatistics {
  const totals = database.select().from(dogTotals).where(eq(dogTotals.dogId, dogId)).get();
  const { walkCount = 0, foundCount = 0, brokenOffCount = 0, scoredCount = 0 } = totals ?? {};
  const getMean = (sum = 0): number | null => (scoredCount > 0 ? sum / scoredCount : null);
  return {
    walkCount,
    foundCount,
    brokenOffCount,
    foundPct: walkCount > 0 ? (100 * foundCount) / walkCount : null,
    meanHeldPct: getMean(totals?.heldPctSum),
    meanMaxDevM: getMean(totals?.maxDevMSum),
  };
}
