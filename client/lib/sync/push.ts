import { readData } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { EpochMs } from "@/lib/domain/geometry";
import { runInTransaction } from "@/lib/storage/database";
import {
  type ChangeHeader,
  listChangeHeaders,
  listChanges,
  removeChanges,
} from "@/lib/storage/outbox";
import { advancePullCursor } from "@/lib/storage/pullState";

import { isCreate, selectBatch } from "./batch";
import type { SyncContext } from "./context";
import { uploadPhoto } from "./photos";
import { postponeChanges, type Queue, updateEntry } from "./queue";
import { isMissingParentCode, restoreParent, restoreUnknownRecord } from "./restoreRecords";

/** After this many failed requests the fault is taken to be the server's, and the run ends. */
const MAX_FAILED_REQUESTS = 3;

interface Refusal {
  changeId: string;
  code: string | null;
  message: string | null;
}

/** Sends `changeIds`, removes the applied ones from the outbox, and returns the refused ones. */
async function sendChanges(context: SyncContext, changeIds: string[]): Promise<Refusal[]> {
  const { api, database, signal } = context;
  const changes = listChanges(database, changeIds);
  if (changes[0].kind === "dog.photo") {
    await uploadPhoto(context, changes[0]);
    return [];
  }
  const body = { changes: changes.filter((change) => change.kind !== "dog.photo") };
  const { results, cursorAdvance } = await readData(api.POST("/sync", { body, signal }));
  const appliedIds = results
    .filter((result) => result.status === "applied")
    .map((result) => result.changeId);
  const acknowledgeChanges = (): void => {
    removeChanges(database, appliedIds);
    if (cursorAdvance) advancePullCursor(database, cursorAdvance);
  };
  runInTransaction(database, acknowledgeChanges, "remote");
  return results.filter((result) => result.status === "refused");
}

function handleRefusal({ database }: SyncContext, queue: Queue, refusal: Refusal): void {
  const { changeId, code, message } = refusal;
  const headers = listChangeHeaders(database);
  const header = headers.find(({ id }) => id === changeId);
  // The user has deleted the record while the request was under way.
  if (!header) return;
  if (isMissingParentCode(code)) {
    const parentId = code === "missing_track" ? header.trackId : header.dogId;
    if (hasCreate(headers, parentId)) return;
    if (runInTransaction(database, () => restoreParent(database, header, code), "remote")) return;
  }
  if (code === "not_found") {
    if (runInTransaction(database, () => restoreUnknownRecord(database, header), "remote")) return;
  }
  updateEntry(queue, changeId, { failure: message ?? "The server did not accept it." });
}

function hasCreate(headers: ChangeHeader[], recordId: string | null): boolean {
  return headers.some((header) => header.recordId === recordId && isCreate(header));
}

/**
 * Sends every change that is due by `dueBy`, and records each failure in `queue`. Returns the last
 * retryable error, or null if there was none. Rejects when further requests would be pointless.
 */
export async function pushChanges(
  context: SyncContext,
  queue: Queue,
  dueBy: EpochMs,
): Promise<ApiError | null> {
  const postponedIds = new Set<string>();
  const retryableErrors: ApiError[] = [];
  const isIsolated = (id: string): boolean => queue.get(id)?.isIsolated ?? false;
  const isDue = (id: string): boolean => {
    const entry = queue.get(id);
    return !entry || (!postponedIds.has(id) && !entry.failure && entry.nextAttemptAt <= dueBy);
  };

  for (;;) {
    const batch = selectBatch(listChangeHeaders(context.database), { isDue, isIsolated });
    const changeIds = batch.map((header) => header.id);
    if (changeIds.length === 0) return retryableErrors.at(-1) ?? null;
    try {
      const refusals = await sendChanges(context, changeIds);
      for (const refusal of refusals) handleRefusal(context, queue, refusal);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isUnauthorized) throw error;
      if (error.isRetryable) {
        postponeChanges(queue, changeIds, error, context.clock.now());
        for (const id of changeIds) postponedIds.add(id);
        retryableErrors.push(error);
        const affectsAll = error.kind === "unreachable" || error.isRateLimited;
        if (affectsAll || retryableErrors.length === MAX_FAILED_REQUESTS) throw error;
      } else if (changeIds.length > 1) {
        // The whole request was refused; sending singly finds the change that caused it.
        for (const id of changeIds) updateEntry(queue, id, { isIsolated: true });
      } else {
        updateEntry(queue, changeIds[0], { failure: error.message });
      }
    }
  }
}
