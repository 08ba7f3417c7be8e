import type { EpochMs } from "@/lib/domain/geometry";

import type { PullProgress } from "./pull";

export interface SyncStatus {
  isSyncing: boolean;
  /** Whether the phone has no connection, or its last request got no answer. */
  isOffline: boolean;
  /** Whether the server has refused the token. Nothing is sent until the user signs in again. */
  isTokenExpired: boolean;
  /** Whether the token was refused because its account no longer exists. */
  isAccountDeleted: boolean;
  /** Why the last run was incomplete, in the user's words. */
  errorMessage: string | null;
  /** The reason for each refused change, by change id. */
  failures: Record<string, string>;
  /** Set while a pull of several pages is incomplete. */
  pullProgress: PullProgress | null;
  lastSyncedAt: EpochMs | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  isOffline: false,
  isTokenExpired: false,
  isAccountDeleted: false,
  errorMessage: null,
  failures: {},
  pullProgress: null,
  lastSyncedAt: null,
};

export type BackupState =
  { kind: "backedUp" | "syncing" | "savedOnPhone" } | { kind: "failed"; reason: string };

/** The state of one record, or of the whole account, whose unsent changes are `changeIds`. */
export function getBackupState(changeIds: string[], status: SyncStatus): BackupState {
  if (changeIds.length === 0) return { kind: "backedUp" };
  const failedId = changeIds.find((id) => id in status.failures);
  if (failedId) return { kind: "failed", reason: status.failures[failedId] };
  return { kind: status.isSyncing && !status.isOffline ? "syncing" : "savedOnPhone" };
}
