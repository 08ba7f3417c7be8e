import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Point } from "@/lib/domain/geometry";
import { decodePath } from "@/lib/domain/pathCodec";

/** Compare shows two walks with their tracks, above a result with two more paths. */
const MAX_CACHED_PATH_COUNT = 6;

/** Least recently used first. */
const pathsByJson = new Map<string, Point[]>();

/** Selects a path column as its JSON text, for `decodeStoredPath`. */
export function selectPathJson(column: SQLiteColumn): SQL<string> {
  return sql<string>`${column}`;
}

/**
 * Open screens read their records again after every write. An unchanged path is returned as the
 * same array, so it is not decoded, compared or analysed again. Callers must not modify it.
 */
export function decodeStoredPath(json: string): Point[] {
  const path = pathsByJson.get(json) ?? decodePath(JSON.parse(json));
  pathsByJson.delete(json);
  pathsByJson.set(json, path);
  if (pathsByJson.size > MAX_CACHED_PATH_COUNT) {
    const [oldestJson] = pathsByJson.keys();
    pathsByJson.delete(oldestJson);
  }
  return path;
}
