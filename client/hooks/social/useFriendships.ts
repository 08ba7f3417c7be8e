import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useSession } from "@/contexts/SessionContext";
import { readData } from "@/lib/api/client";
import type { Database } from "@/lib/services";
import { groupFriendships, listRemovedUserIds } from "@/lib/social/friendships";
import {
  omitAuthors,
  purgeCachedPosts,
  readCachedResponse,
  writeCachedResponse,
} from "@/lib/social/offlineCache";
import type { FeedPage, FriendRequestResult, Friendship } from "@/lib/social/types";

import {
  FEED_QUERY_KEY,
  refreshSocialQueries,
  SOCIAL_QUERY_KEY,
  SOCIAL_QUERY_OPTIONS,
} from "./queries";

interface FriendshipActions {
  sendRequest(code: string): Promise<FriendRequestResult>;
  answerRequest(friendship: Friendship, state: "accepted" | "declined"): Promise<void>;
  /** Cancels a request or removes a friend. */
  deleteFriendship(friendship: Friendship): Promise<void>;
}

const FRIENDSHIPS_QUERY_KEY = [SOCIAL_QUERY_KEY, "friendships"];

/** Keeps `friendships` for offline use, and drops the posts of anyone who is no longer a friend. */
function storeFriendships(
  database: Database,
  queryClient: QueryClient,
  friendships: Friendship[],
): void {
  const previous = readCachedResponse(database, "friendships") ?? [];
  const removedUserIds = listRemovedUserIds(previous, friendships);
  if (removedUserIds.length > 0) {
    purgeCachedPosts(database, removedUserIds);
    queryClient.setQueryData<InfiniteData<FeedPage>>(
      FEED_QUERY_KEY,
      (feed) =>
        feed && { ...feed, pages: feed.pages.map((page) => omitAuthors(page, removedUserIds)) },
    );
  }
  writeCachedResponse(database, "friendships", friendships);
}

export function useFriendships(): UseQueryResult<Friendship[]> {
  const { api, database } = useSession();
  const queryClient = useQueryClient();
  return useQuery({
    ...SOCIAL_QUERY_OPTIONS,
    queryKey: FRIENDSHIPS_QUERY_KEY,
    async queryFn({ signal }) {
      const friendships = await readData(api.GET("/friends", { signal }));
      storeFriendships(database, queryClient, friendships);
      return friendships;
    },
    initialData: () => readCachedResponse(database, "friendships"),
  });
}

export function useIncomingRequestCount(): number {
  const { data: friendships = [] } = useFriendships();
  return groupFriendships(friendships).incoming.length;
}

export function useFriendshipActions(): FriendshipActions {
  const { api, database } = useSession();
  const queryClient = useQueryClient();

  // The list changes without a further request, which could fail where the first one succeeded.
  function replaceFriendship(id: string, replacement: Friendship | null): void {
    const current = queryClient.getQueryData<Friendship[]>(FRIENDSHIPS_QUERY_KEY) ?? [];
    const others = current.filter((friendship) => friendship.id !== id);
    const friendships = replacement ? [...others, replacement] : others;
    storeFriendships(database, queryClient, friendships);
    queryClient.setQueryData(FRIENDSHIPS_QUERY_KEY, friendships);
    void refreshSocialQueries(queryClient);
  }

  return {
    async sendRequest(code) {
      const result = await readData(api.POST("/friends", { body: { code } }));
      replaceFriendship(result.id, result);
      return result;
    },
    async answerRequest({ id }, state) {
      const request = api.PATCH("/friends/{id}", { params: { path: { id } }, body: { state } });
      replaceFriendship(id, await readData(request));
    },
    async deleteFriendship({ id }) {
      await api.DELETE("/friends/{id}", { params: { path: { id } } });
      replaceFriendship(id, null);
    },
  };
}
