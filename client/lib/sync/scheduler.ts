import { ApiError } from "@/lib/api/errors";

import { getBackoffMs } from "./backoff";
import { type RunContext, type RunRequest, type RunResult, runSync } from "./runner";

interface SyncScheduler {
  /** Resolves with the result of a run that starts after this call. */
  requestRun(request?: Partial<RunRequest>): Promise<RunResult>;
  /** Resolves when no run is under way. Abort the context's signal first. */
  stop(): Promise<void>;
}

/** Runs one sync at a time, merges the requests that arrive meanwhile, and retries on a timer. */
export function createSyncScheduler(context: RunContext): SyncScheduler {
  let lastRun: Promise<RunResult> = Promise.resolve({ error: null, nextAttemptAt: null });
  let waitingRequest: RunRequest | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failedRunCount = 0;

  function scheduleRetry({ error, nextAttemptAt }: RunResult): void {
    failedRunCount = error ? failedRunCount + 1 : 0;
    const now = context.clock.now();
    const dueBy = nextAttemptAt ?? (error ? now + getBackoffMs(failedRunCount) : null);
    if (dueBy !== null) retryTimer = setTimeout(() => requestRun({ dueBy }), dueBy - now);
  }

  function isPaused({ error }: RunResult): boolean {
    return context.signal.aborted || (error instanceof ApiError && error.isUnauthorized);
  }

  async function startRun(request: RunRequest, previousResult: RunResult): Promise<RunResult> {
    waitingRequest = null;
    clearTimeout(retryTimer);
    if (isPaused(previousResult)) return previousResult;
    // A retry may have fallen due while this request waited, and its timer is now cleared.
    const dueBy = Math.max(request.dueBy, context.clock.now());
    const result = await runSync(context, { ...request, dueBy });
    if (!isPaused(result)) scheduleRetry(result);
    return result;
  }

  function requestRun({
    dueBy = context.clock.now(),
    includesFailed = false,
  }: Partial<RunRequest> = {}): Promise<RunResult> {
    if (waitingRequest) {
      waitingRequest.dueBy = Math.max(waitingRequest.dueBy, dueBy);
      waitingRequest.includesFailed ||= includesFailed;
    } else {
      const request = { dueBy, includesFailed };
      waitingRequest = request;
      lastRun = lastRun.then((previousResult) => startRun(request, previousResult));
    }
    return lastRun;
  }

  async function stop(): Promise<void> {
    clearTimeout(retryTimer);
    await lastRun;
  }

  return { requestRun, stop };
}
