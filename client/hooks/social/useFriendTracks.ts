import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useSession } from "@/contexts/SessionContext";
import { fetchFriendTrack, fetchFriendTrackPage, type FriendTrackKey } from "@/lib/social/requests";
import type { FriendTrack, FriendTrackPage, FriendTrackSummary } from "@/lib/social/types";

import { SOCIAL_QUERY_KEY, SOCIAL_QUERY_OPTIONS } from "./queries";

function listTracks({ pages }: InfiniteData<FriendTrackPage>): FriendTrackSummary[] {
  return pages.flatMap((page) => page.tracks);
}

export function useFriendTracks(userId: string): UseInfiniteQueryResult<FriendTrackSummary[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    ...SOCIAL_QUERY_OPTIONS,
    queryKey: [SOCIAL_QUERY_KEY, "friendTracks", userId],
    queryFn: ({ pageParam }) => fetchFriendTrackPage(api, userId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listTracks,
  });
}

export function useFriendTrack({ userId, trackId }: FriendTrackKey): UseQueryResult<FriendTrack> {
  const { api } = useSession();
  return useQuery({
    ...SOCIAL_QUERY_OPTIONS,
    queryKey: [SOCIAL_QUERY_KEY, "friendTrack", userId, trackId],
    queryFn: () => fetchFriendTrack(api, { userId, trackId }),
  });
}
