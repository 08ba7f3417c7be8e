import type { ApiError } from "@/lib/api/errors";
import type { EpochMs } from "@/lib/domain/geometry";
import { MS_PER_SECOND } from "@/lib/domain/time";
import type { KeyValueStorage } from "@/lib/services";

import { getBackoffMs } from "./backoff";

/** The delivery state of a change that has been tried. A change with no entry is due now. */
export interface QueueEntry {
  attemptCount: number;
  nextAttemptAt: EpochMs;
  /** Whether to send it alone, because a batch that held it kept failing. */
  isIsolated: boolean;
  /** Why the server refused it. It is not sent again until the user retries. */
  failure: string | null;
}

/** By change id. */
export type Queue = Map<string, QueueEntry>;

const NEW_ENTRY: QueueEntry = {
  attemptCount: 0,
  nextAttemptAt: 0,
  isIsolated: false,
  failure: null,
};
const ATTEMPTS_BEFORE_ISOLATION = 2;

function getStorageKey(userId: string): string {
  return `sync.queue.${userId}`;
}

export async function loadQueue(keyValue: KeyValueStorage, userId: string): Promise<Queue> {
  return new Map(JSON.parse((await keyValue.getItem(getStorageKey(userId))) ?? "[]"));
}

export function saveQueue(keyValue: KeyValueStorage, userId: string, queue: Queue): Promise<void> {
  const key = getStorageKey(userId);
  return queue.size > 0
    ? keyValue.setItem(key, JSON.stringify([...queue]))
    : keyValue.removeItem(key);
}

export function updateEntry(queue: Queue, changeId: string, update: Partial<QueueEntry>): void {
  queue.set(changeId, { ...(queue.get(changeId) ?? NEW_ENTRY), ...update });
}

/** Schedules another attempt for changes whose request failed with the retryable `error`. */
export function postponeChanges(
  queue: Queue,
  changeIds: string[],
  error: ApiError,
  now: EpochMs,
): void {
  const attemptCount = 1 + Math.max(...changeIds.map((id) => queue.get(id)?.attemptCount ?? 0));
  const delayMs = Math.max(getBackoffMs(attemptCount), (error.retryAfterS ?? 0) * MS_PER_SECOND);
  const mayBeCausedByContent = error.kind !== "unreachable" && !error.isRateLimited;
  for (const id of changeIds) {
    updateEntry(queue, id, { attemptCount, nextAttemptAt: now + delayMs });
    if (mayBeCausedByContent && attemptCount >= ATTEMPTS_BEFORE_ISOLATION) {
      updateEntry(queue, id, { isIsolated: true });
    }
  }
}

/** The earliest attempt that is scheduled after `time`, if any. */
export function getNextAttemptTime(queue: Queue, time: EpochMs): EpochMs | null {
  const times = [...queue.values()]
    .filter((entry) => entry.failure === null && entry.nextAttemptAt > time)
    .map((entry) => entry.nextAttemptAt);
  return times.length > 0 ? Math.min(...times) : null;
}

/** The reason for each refused change, by change id. */
export function getFailures(queue: Queue): Record<string, string> {
  return Object.fromEntries(
    [...queue].flatMap(([id, { failure }]) => (failure === null ? [] : [[id, failure]])),
  );
}
