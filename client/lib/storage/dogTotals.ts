import { eq, sql } from "drizzle-orm";

import type { WalkSummary } from "@/lib/domain/records";
import type { Database } from "@/lib/services";

import { dogTotals } from "./schema";

/** Over closed walks only. The rate and the means are null when there is none. */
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
  const delta = {
    walkCount: sign,
    foundCount: walk.outcome === "found" ? sign : 0,
    brokenOffCount: walk.outcome === "broken_off" ? sign : 0,
    heldPctSum: sign * walk.metrics.heldPct,
    maxDevMSum: sign * walk.metrics.maxDevM,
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
        // Rounding error in a subtraction must not leave a sum below zero.
        heldPctSum: sql`max(0, ${dogTotals.heldPctSum} + ${delta.heldPctSum})`,
        maxDevMSum: sql`max(0, ${dogTotals.maxDevMSum} + ${delta.maxDevMSum})`,
      },
    })
    .run();
}

export function getDogStatistics(database: Database, dogId: string): DogStatistics {
  const totals = database.select().from(dogTotals).where(eq(dogTotals.dogId, dogId)).get();
  const { walkCount = 0, foundCount = 0, brokenOffCount = 0 } = totals ?? {};
  const getMean = (sum = 0): number | null => (walkCount > 0 ? sum / walkCount : null);
  return {
    walkCount,
    foundCount,
    brokenOffCount,
    foundPct: getMean(100 * foundCount),
    meanHeldPct: getMean(totals?.heldPctSum),
    meanMaxDevM: getMean(totals?.maxDevMSum),
  };
}
