import { decodePath } from "@/lib/domain/pathCodec";
import type { Track } from "@/lib/domain/records";

import type { FriendTrack } from "./types";

/**
 * Shapes a friend's track for the components that show the user's own. A hidden one keeps only its
 * start, and so does one that this phone holds a hidden copy of.
 */
export function createTrackPreview(friendTrack: FriendTrack, hasHiddenCopy: boolean): Track {
  const { start, path, outline, ...fields } = friendTrack;
  const track = { ...fields, copiedFromId: null, dogId: null, templateId: null };
  if (path && outline && !hasHiddenCopy) return { ...track, outline, path: decodePath(path) };
  return {
    ...track,
    hidden: true,
    outline: [[start.lat, start.lon]],
    path: [{ ...start, t: track.laidStart, accM: 0 }],
    markers: [],
    notes: null,
  };
}
