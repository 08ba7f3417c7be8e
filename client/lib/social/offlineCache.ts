import { eq } from "drizzle-orm";

import type { Database } from "@/lib/services";
import { cachedResponses } from "@/lib/storage/syncSchema";

import type { FeedPage, Friendship } from "./types";

interface CachedResponses {
  friendships: Friendship[];
  /** The newest page only. */
  feedPage: FeedPage;
}

export function readCachedResponse<Key extends keyof CachedResponses>(
  database: Database,
  key: Key,
): CachedResponses[Key] | undefined {
  const row = database.select().from(cachedResponses).where(eq(cachedResponses.key, key)).get();
  return row?.value as CachedResponses[Key] | undefined;
}

export function writeCachedResponse<Key extends keyof CachedResponses>(
  database: Database,
  key: Key,
  value: CachedResponses[Key],
): void {
  try {
    database
      .insert(cachedResponses)
      .values({ key, value })
      .onConflictDoUpdate({ target: cachedResponses.key, set: { value } })
      .run();
  } catch (error) {
    // A full disk must not keep a response that has arrived off the screen.
    console.warn(`Writing the cached response "${key}" failed`, error);
  }
}

export function omitAuthors(page: FeedPage, authorIds: readonly string[]): FeedPage {
  return { ...page, posts: page.posts.filter((post) => !authorIds.includes(post.authorId)) };
}

export function purgeCachedPosts(database: Database, authorIds: readonly string[]): void {
  const page = readCachedResponse(database, "feedPage");
  if (page) writeCachedResponse(database, "feedPage", omitAuthors(page, authorIds));
}
