import type { Metrics, Outcome, WalkSummary } from "./records";

/** Null in review, where an outcome may be chosen but does not count yet. */
export function getClosedOutcome(walk: Pick<WalkSummary, "state" | "outcome">): Outcome | null {
  return walk.state === "closed" ? walk.outcome : null;
}

/** A walk with no distance had no GPS, so its held share and deviation say nothing about the dog. */
export function hasGpsFigures({ distanceM }: Pick<Metrics, "distanceM">): boolean {
  return distanceM > 0;
}
