import type { TrackSummary } from "@/lib/domain/records";
import type { Database } from "@/lib/services";
import { listTracksByOrigin } from "@/lib/storage/tracks";
import { listWalks } from "@/lib/storage/walkLists";

/** Whether this phone holds a trail hidden, and if so whether its result has been seen. */
export type HiddenCopyState = "none" | "walked" | "unwalked";

/** The server applies the same rule, but cannot know of a copy or a Hide that has not synced. */
export function getHiddenCopyState(database: Database, originId: string): HiddenCopyState {
  const hiddenCopies = listTracksByOrigin(database, originId).filter((track) => track.hidden);
  if (hiddenCopies.length === 0) return "none";
  const hasWalk = (track: TrackSummary): boolean =>
    listWalks(database, { trackId: track.id }, null, 1).items.length > 0;
  return hiddenCopies.every(hasWalk) ? "walked" : "unwalked";
}
