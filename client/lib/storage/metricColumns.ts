import { type SQL, sql } from "drizzle-orm";

import type { Metrics } from "@/lib/domain/records";

import { walks } from "./schema";

/** Lets SQLite read one number, so that a long history parses no metrics JSON in JavaScript. */
export function selectMetric(name: keyof Metrics): SQL<number> {
  return sql<number>`json_extract(${walks.metrics}, ${`$.${name}`})`;
}

/** Null for a walk that fails `hasGpsFigures`, which keeps it out of averages. */
export function selectGpsMetric(name: "heldPct" | "maxDevM"): SQL<number | null> {
  return sql`case when ${selectMetric("distanceM")} > 0 then ${selectMetric(name)} end`;
}
