import { CancelledError } from "./errors";

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reports `fraction`, yields to the event loop so that the UI can update, and honours `signal`. */
export async function reportProgressAndYield(
  options: TaskOptions,
  fraction: number,
): Promise<void> {
  options.onProgress?.(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (options.signal?.aborted) throw new CancelledError("The task's signal was aborted");
}
