import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useSession } from "@/contexts/SessionContext";
import type { Track, Walk } from "@/lib/domain/records";
import { readCachedResponse, writeCachedResponse } from "@/lib/social/offlineCache";
import { fetchFeedPage, fetchPost } from "@/lib/social/requests";
import type { FeedPage, Post, PostRecords } from "@/lib/social/types";
import { decodeTrack } from "@/lib/storage/tracks";
import { decodeWalk } from "@/lib/storage/walks";

import { FEED_QUERY_KEY, SOCIAL_QUERY_KEY, SOCIAL_QUERY_OPTIONS } from "./queries";

interface Feed {
  query: UseInfiniteQueryResult<Post[]>;
  /** Refetches the newest page only, however many are loaded. */
  refresh(): Promise<unknown>;
}

export interface DecodedPost {
  post: Post;
  track: Track;
  walk: Walk;
}

function listPosts({ pages }: InfiniteData<FeedPage>): Post[] {
  return pages.flatMap((page) => page.posts);
}

export function useFeed(): Feed {
  const { api, database } = useSession();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...SOCIAL_QUERY_OPTIONS,
    queryKey: FEED_QUERY_KEY,
    async queryFn({ pageParam: before, signal }) {
      const page = await fetchFeedPage(api, before, signal);
      if (before === null) writeCachedResponse(database, "feedPage", page);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    initialData() {
      const page = readCachedResponse(database, "feedPage");
      return page && { pages: [page], pageParams: [null] };
    },
    select: listPosts,
  });

  function refresh(): Promise<unknown> {
    queryClient.setQueryData<InfiniteData<FeedPage>>(
      FEED_QUERY_KEY,
      (feed) => feed && { pages: feed.pages.slice(0, 1), pageParams: [null] },
    );
    return query.refetch();
  }

  return { query, refresh };
}

function decodePost({ post, track, walk }: PostRecords): DecodedPost {
  return { post, track: decodeTrack(track), walk: decodeWalk(walk) };
}

export function usePost(postId: string): UseQueryResult<DecodedPost> {
  const { api } = useSession();
  return useQuery({
    ...SOCIAL_QUERY_OPTIONS,
    queryKey: [SOCIAL_QUERY_KEY, "post", postId],
    queryFn: () => fetchPost(api, postId),
    select: decodePost,
  });
}
