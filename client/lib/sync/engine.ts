import type { ApiClient } from "@/lib/api/client";
import { createEmitter, type Emitter } from "@/lib/emitter";
import { UserFacingError } from "@/lib/errors";
import type { Services } from "@/lib/services";
import type { Unsubscribe } from "@/lib/services/location";
import type { EncodedTrack } from "@/lib/storage/changes";
import { type AccountDatabase, runInTransaction } from "@/lib/storage/database";
import { listChangeIds } from "@/lib/storage/outbox";
import { storePulledRecords } from "@/lib/storage/pulledRecords";

import { createEventSocket, type ServerEvent } from "./eventSocket";
import { createSyncScheduler } from "./scheduler";
import type { SyncStatus } from "./status";

export interface SyncEngine {
  events: Emitter<ServerEvent>;
  /** Syncs now, and after each edit, server event, reconnect and return to the foreground. */
  start(): void;
  /** Ends syncing for good. Resolves when the database is no longer in use. */
  stop(): Promise<void>;
  /** Pushes without waiting for backoff, then pulls. Rejects if either is incomplete. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, and sends refused changes again too. */
  retryFailed(): Promise<void>;
  /** Resolves once the server has every change of the record, and rejects if it cannot. */
  syncRecord(recordId: string): Promise<void>;
  /** Stores a track that the server has just created, without waiting for the next pull. */
  storeTrack(track: EncodedTrack): void;
}

interface SyncEngineOptions {
  services: Pick<Services, "clock" | "keyValue" | "lifecycle" | "network">;
  userId: string;
  token: string;
  api: ApiClient;
  database: AccountDatabase;
  onStatusChange(update: Partial<SyncStatus>): void;
}

const IGNORE_BACKOFF = { dueBy: Infinity };

export function createSyncEngine({ services, token, ...options }: SyncEngineOptions): SyncEngine {
  const { clock, keyValue, lifecycle, network } = services;
  const { database, onStatusChange } = options;
  const controller = new AbortController();
  const scheduler = createSyncScheduler({ ...options, clock, keyValue, signal: controller.signal });
  const events = createEmitter<ServerEvent>();
  const socket = createEventSocket({
    network,
    token,
    onEvent: events.emit,
    // The run gets the same refusal, and pauses the queue.
    onTokenRefused: () => scheduler.requestRun(),
  });
  let subscriptions: Unsubscribe[] = [];

  function resume(): void {
    if (lifecycle.isForeground()) socket.open();
    void scheduler.requestRun(IGNORE_BACKOFF);
  }

  function handleConnectivity(isConnected: boolean): void {
    // A socket can look open long after its network has gone.
    socket.close();
    onStatusChange({ isOffline: !isConnected });
    if (isConnected) resume();
  }

  async function runOrThrow(includesFailed: boolean): Promise<void> {
    const { error } = await scheduler.requestRun({ ...IGNORE_BACKOFF, includesFailed });
    if (error) throw error;
  }

  async function syncRecord(recordId: string): Promise<void> {
    const isUnsent = (): boolean => listChangeIds(database, recordId).length > 0;
    if (!isUnsent()) return;
    const { error } = await scheduler.requestRun({ ...IGNORE_BACKOFF, includesFailed: true });
    if (!isUnsent()) return;
    throw error ?? new UserFacingError("It could not be backed up. See Backup in Settings.");
  }

  return {
    events,
    start() {
      subscriptions = [
        database.writes.subscribe((origin) => {
          if (origin === "local") void scheduler.requestRun();
        }),
        events.subscribe((event) => {
          if (event === "sync") void scheduler.requestRun();
          if (event === "ready") void scheduler.requestRun(IGNORE_BACKOFF);
        }),
        network.onConnectivityChange(handleConnectivity),
        lifecycle.onForegroundChange((isForeground) => (isForeground ? resume() : socket.close())),
      ];
      resume();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      socket.close();
      controller.abort();
      return scheduler.stop();
    },
    syncNow: () => runOrThrow(false),
    retryFailed: () => runOrThrow(true),
    syncRecord,
    storeTrack(track) {
      runInTransaction(database, () => storePulledRecords(database, { tracks: [track] }), "remote");
    },
  };
}
