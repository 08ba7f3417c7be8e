import { scoreWalk } from "@/lib/analysis/walkAnalysis";
import { MAX_WALK_EVENTS } from "@/lib/domain/limits";
import type { Track, Walk, WalkEvent } from "@/lib/domain/records";
import { UserFacingError } from "@/lib/errors";
import type { WalkUpdate } from "@/lib/storage/walks";

/** Adds the metrics and outline that follow from `changes`. */
export function rescoreWalk(
  track: Track,
  walk: Walk,
  changes: Partial<Pick<Walk, "trim" | "dogId" | "lineLengthM">>,
): WalkUpdate {
  return { ...changes, ...scoreWalk(track, { ...walk, ...changes }) };
}

/** Returns `events` in time order with `event`, unless it repeats one of them. */
export function insertEvent(events: readonly WalkEvent[], event: WalkEvent): WalkEvent[] {
  if (events.some(({ kind, t }) => kind === event.kind && t === event.t)) return [...events];
  if (events.length >= MAX_WALK_EVENTS) {
    throw new UserFacingError(`A walk can have ${MAX_WALK_EVENTS} calls. Remove one first.`);
  }
  return [...events, event].sort((first, second) => first.t - second.t);
}
