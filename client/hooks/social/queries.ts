import type { QueryClient } from "@tanstack/react-query";

/** The first element of the key of every query for friends, their tracks, codes and the feed. */
export const SOCIAL_QUERY_KEY = "social";
export const FEED_QUERY_KEY = [SOCIAL_QUERY_KEY, "feed"];

export const SOCIAL_QUERY_OPTIONS = {
  // A failure shows at once, and a reconnect refetches through `useSocialEvents`.
  retry: false,
  // Access can end at any time, so a screen never opens on another user's data from memory.
  gcTime: 0,
} as const;

export async function refreshSocialQueries(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [SOCIAL_QUERY_KEY] };
  // Invalidation alone keeps a first request that is in flight, whose response may be outdated.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
