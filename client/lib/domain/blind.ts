import type { WalkSummary } from "./records";

/** Whether the track stayed hidden from the start of the walk to its end. */
export function isBlindWalk(walk: Pick<WalkSummary, "wasHidden" | "revealedAt">): boolean {
  return walk.wasHidden && walk.revealedAt === null;
}
