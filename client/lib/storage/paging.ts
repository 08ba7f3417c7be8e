import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { EpochMs } from "@/lib/domain/geometry";

export const DEFAULT_PAGE_SIZE = 20;

/** The sort key of a page's last item. Lists are ordered newest first. */
export interface PageCursor {
  t: EpochMs;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}

export function isBeforeCursor(
  timeColumn: SQLiteColumn,
  idColumn: SQLiteColumn,
  cursor: PageCursor | null,
): SQL | undefined {
  return cursor ? sql`(${timeColumn}, ${idColumn}) < (${cursor.t}, ${cursor.id})` : undefined;
}

/** Builds a page from `rows`, which were read with a limit of `pageSize + 1`. */
export function createPage<Item extends { id: string }>(
  rows: Item[],
  pageSize: number,
  getTime: (item: Item) => EpochMs,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items[pageSize - 1];
  const nextCursor = rows.length > pageSize ? { t: getTime(lastItem), id: lastItem.id } : null;
  return { items, nextCursor };
}

/** Yields every item of a paged list, holding one page in memory at a time. */
export function* iteratePages<Item>(
  readPage: (cursor: PageCursor | null) => Page<Item>,
): Generator<Item> {
  let cursor: PageCursor | null = null;
  do {
    const page = readPage(cursor);
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
