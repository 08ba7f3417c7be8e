import type { TrackSummary } from "./records";

/** Returns the id that a track shares with all of its copies. */
export function getOriginId(track: Pick<TrackSummary, "id" | "originId">): string {
  return track.originId ?? track.id;
}
