import { ApiError } from "@/lib/api/errors";
import type { EpochMs } from "@/lib/domain/geometry";
import { getUserMessage } from "@/lib/errors";
import type { KeyValueStorage } from "@/lib/services";
import { listChangeIds } from "@/lib/storage/outbox";

import type { SyncContext } from "./context";
import { pullChanges } from "./pull";
import { pushChanges } from "./push";
import { getFailures, getNextAttemptTime, loadQueue, type Queue, saveQueue } from "./queue";
import type { SyncStatus } from "./status";

export interface RunRequest {
  /** Changes whose next attempt is scheduled up to this time are sent. */
  dueBy: EpochMs;
  /** Whether refused changes are sent again too. */
  includesFailed: boolean;
}

export interface RunResult {
  /** Null if everything that was due has been pushed, and the pull is complete. */
  error: unknown;
  nextAttemptAt: EpochMs | null;
}

export interface RunContext extends SyncContext {
  userId: string;
  keyValue: KeyValueStorage;
  onStatusChange(update: Partial<SyncStatus>): void;
}

async function pushAndSaveQueue(
  context: RunContext,
  queue: Queue,
  dueBy: EpochMs,
): Promise<ApiError | null> {
  try {
    return await pushChanges(context, queue, dueBy);
  } finally {
    const unsentIds = new Set(listChangeIds(context.database));
    for (const id of queue.keys()) if (!unsentIds.has(id)) queue.delete(id);
    context.onStatusChange({ failures: getFailures(queue) });
    await saveQueue(context.keyValue, context.userId, queue);
  }
}

/** Pushes, then pulls. It reports any failure in the status and in its result, and never rejects. */
export async function runSync(context: RunContext, request: RunRequest): Promise<RunResult> {
  const { clock, onStatusChange } = context;
  const startTime = clock.now();
  let queue: Queue = new Map();
  let error: unknown;
  onStatusChange({ isSyncing: true });
  try {
    queue = await loadQueue(context.keyValue, context.userId);
    if (request.includesFailed) for (const id of Object.keys(getFailures(queue))) queue.delete(id);
    onStatusChange({ failures: getFailures(queue) });
    error = await pushAndSaveQueue(context, queue, request.dueBy);
    await pullChanges(context, (pullProgress) => onStatusChange({ pullProgress }));
    onStatusChange({ pullProgress: null, lastSyncedAt: clock.now() });
  } catch (runError) {
    error = runError;
  }
  onStatusChange({
    isSyncing: false,
    isOffline: error instanceof ApiError && error.kind === "unreachable",
    isTokenExpired: error instanceof ApiError && error.isUnauthorized,
    errorMessage: error ? getUserMessage(error) : null,
  });
  return { error, nextAttemptAt: getNextAttemptTime(queue, startTime) };
}
