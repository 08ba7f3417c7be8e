import { readData } from "@/lib/api/client";
import type { paths } from "@/lib/api/generated";
import { runInTransaction } from "@/lib/storage/database";
import {
  applyReleasedTombstone,
  listReleasedTombstones,
  type PulledRecords,
  storePulledRecords,
} from "@/lib/storage/pulledRecords";
import { getPullState, setPullState } from "@/lib/storage/pullState";

import type { SyncContext } from "./context";

type SyncPage = paths["/sync"]["get"]["responses"][200]["content"]["application/json"];

export interface PullProgress {
  pulledCount: number;
  totalCount: number;
}

function countPulledRecords({ dogs, tracks, walks, tombstones }: Required<PulledRecords>): number {
  return dogs.length + tracks.length + walks.length + tombstones.length;
}

/** Stores every page after the saved cursor. Each page commits with its cursor, so a pull resumes. */
export async function pullChanges(
  { api, database, signal }: SyncContext,
  onProgress: (progress: PullProgress) => void,
): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const state = getPullState(database);
    const query = { since: state?.cursor };
    const response = await readData(api.GET("/sync", { params: { query }, signal }));
    // openapi-fetch widens the outlines' [lat, lon] tuples to arrays.
    const page = response as SyncPage;
    hasMore = page.hasMore;
    if (state?.isFirstSyncComplete && page.cursor === state.cursor) break;

    const pulledCount = (state?.pulledCount ?? 0) + countPulledRecords(page);
    const storePage = (): void => {
      storePulledRecords(database, page);
      setPullState(database, {
        cursor: page.cursor,
        isFirstSyncComplete: state?.isFirstSyncComplete || !page.hasMore,
        pulledCount: page.hasMore ? pulledCount : 0,
      });
    };
    runInTransaction(database, storePage, "remote");
    if (hasMore) onProgress({ pulledCount, totalCount: pulledCount + page.remainingCount });
  }
  for (const tombstone of listReleasedTombstones(database)) {
    runInTransaction(database, () => applyReleasedTombstone(database, tombstone), "remote");
  }
}
