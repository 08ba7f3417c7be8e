import type { UseQueryResult } from "@tanstack/react-query";

import type { Dog, Track, TrackSummary } from "@/lib/domain/records";
import { getDog, listDogs } from "@/lib/storage/dogs";
import { type DogStatistics, getDogStatistics } from "@/lib/storage/dogTotals";
import { countRecords } from "@/lib/storage/recordCounts";
import { listTracks, type TrackFilter, type TrackListItem } from "@/lib/storage/trackLists";
import { getTrack, getTrackSummary } from "@/lib/storage/tracks";
import { listWalks, type WalkFilter, type WalkListItem } from "@/lib/storage/walkLists";

import { type LocalPagesResult, useLocalPages, useLocalQuery } from "./useLocalQuery";

export function useDogs(): UseQueryResult<Dog[]> {
  return useLocalQuery(["dogs"], listDogs);
}

export function useDog(dogId: string): UseQueryResult<Dog | null> {
  return useLocalQuery(["dog", dogId], (database) => getDog(database, dogId));
}

export function useDogStatistics(dogId: string): UseQueryResult<DogStatistics> {
  return useLocalQuery(["dogStatistics", dogId], (database) => getDogStatistics(database, dogId));
}

export function useTrack(trackId: string): UseQueryResult<Track | null> {
  return useLocalQuery(["track", trackId], (database) => getTrack(database, trackId));
}

export function useTrackSummary(trackId: string): UseQueryResult<TrackSummary | null> {
  return useLocalQuery(["trackSummary", trackId], (database) => getTrackSummary(database, trackId));
}

export function useTracks(filter: TrackFilter = {}): LocalPagesResult<TrackListItem> {
  return useLocalPages(["tracks", filter], (database, cursor) =>
    listTracks(database, filter, cursor),
  );
}

export function useWalks(filter: WalkFilter = {}): LocalPagesResult<WalkListItem> {
  return useLocalPages(["walks", filter], (database, cursor) =>
    listWalks(database, filter, cursor),
  );
}

export function useRecordCounts(): UseQueryResult<ReturnType<typeof countRecords>> {
  return useLocalQuery(["recordCounts"], countRecords);
}
