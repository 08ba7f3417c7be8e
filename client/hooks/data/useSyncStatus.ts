import { useStore } from "zustand";

import { useSession } from "@/contexts/SessionContext";
import { listChangeIds } from "@/lib/storage/outbox";
import { getPullState } from "@/lib/storage/pullState";
import { type BackupState, getBackupState, type SyncStatus } from "@/lib/sync/status";

import { useLocalQuery } from "./useLocalQuery";

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useSession().syncStatus, select);
}

export function useIsOnline(): boolean {
  return useSyncStatus((status) => !status.isOffline);
}

/** Whether this phone has yet to receive the account's whole history. */
export function useIsFirstSyncPending(): boolean {
  const query = useLocalQuery(
    ["isFirstSyncPending"],
    (database) => !getPullState(database)?.isFirstSyncComplete,
  );
  return query.data ?? false;
}

/** The state of the record `recordId`, or of the whole account without one. Null while loading. */
export function useBackupState(recordId?: string): BackupState | null {
  const status = useStore(useSession().syncStatus);
  const { data: changeIds } = useLocalQuery(["unsentChangeIds", recordId], (database) =>
    listChangeIds(database, recordId),
  );
  return changeIds ? getBackupState(changeIds, status) : null;
}
