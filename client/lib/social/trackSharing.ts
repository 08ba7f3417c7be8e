import { type ApiClient, readData } from "@/lib/api/client";
import { getOriginId } from "@/lib/domain/trackFacts";
import type { EncodedTrack } from "@/lib/storage/changes";
import type { AccountDatabase } from "@/lib/storage/database";
import { updateTrack } from "@/lib/storage/tracks";
import type { SyncEngine } from "@/lib/sync/engine";

import { getHiddenCopyState } from "./hiddenCopies";
import type { ShareCode } from "./types";

interface SharingContext {
  api: ApiClient;
  database: AccountDatabase;
  sync: Pick<SyncEngine, "syncRecord" | "storeTrack">;
}

/** Lists the unexpired codes of a track, the one that lasts longest first. */
export async function listShareCodes(
  { api, sync }: SharingContext,
  trackId: string,
): Promise<ShareCode[]> {
  await sync.syncRecord(trackId);
  return readData(api.GET("/share-codes", { params: { query: { trackId } } }));
}

export async function createShareCode(
  { api, database, sync }: SharingContext,
  body: { trackId: string; blind: boolean },
): Promise<ShareCode> {
  await sync.syncRecord(body.trackId);
  const shareCode = await readData(api.POST("/share-codes", { body }));
  // The server has hidden the original, and this phone must not wait for a pull to follow.
  if (body.blind) updateTrack(database, body.trackId, { hidden: true });
  return shareCode;
}

/** Stores a copy that the server has made, hidden if this phone holds the same trail hidden. */
export function storeCopy({ database, sync }: SharingContext, copy: EncodedTrack): void {
  const hasHiddenCopy = getHiddenCopyState(database, getOriginId(copy)) !== "none";
  sync.storeTrack(copy);
  if (hasHiddenCopy) updateTrack(database, copy.id, { hidden: true });
}
