import type { Database, KeyValueStorage } from "@/lib/services";
import { getWalkRow } from "@/lib/storage/rows";

// A walk can end in a pocket, and the process can be gone by the time the app is opened.
const UNSEEN_WALK_KEY = "recording.unseenWalkId";

/** A failure is only logged: the walk itself is saved, and is listed as waiting for review. */
export function storeUnseenWalkId(keyValue: KeyValueStorage, walkId: string): Promise<void> {
  return keyValue
    .setItem(UNSEEN_WALK_KEY, walkId)
    .catch((error: unknown) => console.warn(`${UNSEEN_WALK_KEY} could not be stored`, error));
}

export function clearUnseenWalkId(keyValue: KeyValueStorage): Promise<void> {
  return keyValue.removeItem(UNSEEN_WALK_KEY);
}

/** Returns null unless the walk is in `database` and still in review. */
export async function loadUnseenWalkId(
  keyValue: KeyValueStorage,
  database: Database,
): Promise<string | null> {
  const walkId = await keyValue.getItem(UNSEEN_WALK_KEY);
  return walkId && getWalkRow(database, walkId)?.state === "review" ? walkId : null;
}
