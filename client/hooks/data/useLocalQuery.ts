import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { LOCAL_QUERY_KEY, useSession } from "@/contexts/SessionContext";
import type { AccountDatabase } from "@/lib/storage/database";
import type { Page, PageCursor } from "@/lib/storage/paging";

export type LocalPagesResult<Item> = UseInfiniteQueryResult<Item[]> & { loadMore(): void };

const LOCAL_QUERY_OPTIONS = {
  retry: false,
  // Writes invalidate these queries, so time alone never makes them stale.
  staleTime: Infinity,
  // A screen never opens on a cached copy, and decoded paths are freed when it closes.
  gcTime: 0,
} as const;

/** Reads from the phone's database, and again after each write. `key` holds all of `read`'s inputs. */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  read: (database: AccountDatabase) => Data,
): UseQueryResult<Data> {
  const { database, userId } = useSession();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, userId, ...key],
    queryFn: () => read(database),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Like `useLocalQuery`, for a list. `data` holds the items of every page loaded so far. */
export function useLocalPages<Item>(
  key: readonly unknown[],
  readPage: (database: AccountDatabase, cursor: PageCursor | null) => Page<Item>,
): LocalPagesResult<Item> {
  const { database, userId } = useSession();
  const query = useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, userId, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    // The spread below reads every property, so the list would render twice for each refresh.
    notifyOnChangeProps: ["data", "error", "status", "hasNextPage"],
  });
  const loadMore = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return { ...query, loadMore };
}
