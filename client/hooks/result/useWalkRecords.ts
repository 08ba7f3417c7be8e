import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import type { Track, Walk } from "@/lib/domain/records";
import { getDog } from "@/lib/storage/dogs";
import { getTrack } from "@/lib/storage/tracks";
import { getWalk } from "@/lib/storage/walks";

export interface WalkRecords {
  walk: Walk;
  track: Track;
  dogName: string;
}

/** A walk with its track and its dog's name; null when the walk or its track does not exist. */
export function useWalkRecords(walkId: string): UseQueryResult<WalkRecords | null> {
  return useLocalQuery(["walkRecords", walkId], (database) => {
    const walk = getWalk(database, walkId);
    const track = walk && getTrack(database, walk.trackId);
    if (!walk || !track) return null;
    return { walk, track, dogName: getDog(database, walk.dogId)?.name ?? "Dog" };
  });
}
