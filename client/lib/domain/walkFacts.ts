import type { Metrics, Outcome, WalkEvent, WalkSummary } from "./records";

/** Null in review, where an outcome may be chosen but does not count yet. */
export function getClosedOutcome(walk: Pick<WalkSummary, "state" | "outcome">): Outcome | null {
  return walk.state === "closed" ? walk.outcome : null;
}

/** A walk with no distance had no GPS, so its held share and deviation say nothing about the dog. */
export function hasGpsFigures({ distanceM }: Pick<Metrics, "distanceM">): boolean {
  return distanceM > 0;
}

/** Whether the track stayed hidden from the start of the walk to its end. */
export function isBlindWalk(walk: Pick<WalkSummary, "wasHidden" | "revealedAt">): boolean {
  return walk.wasHidden && walk.revealedAt === null;
}

export function countPutBacks(events: readonly WalkEvent[]): number {
  return events.filter((event) => event.kind === "put_back").length;
}
