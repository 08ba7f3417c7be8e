import { MS_PER_MINUTE, MS_PER_SECOND } from "@/lib/domain/time";

const FIRST_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_DELAY_MS = 5 * MS_PER_MINUTE;

/**
 * The delay after `attemptCount` failed attempts. It doubles each time, and its upper half is
 * random, so that phones do not all return at once after an outage.
 */
export function getBackoffMs(attemptCount: number, maxDelayMs = MAX_DELAY_MS): number {
  const ceilingMs = Math.min(maxDelayMs, FIRST_DELAY_MS * 2 ** (attemptCount - 1));
  return Math.round((ceilingMs * (1 + Math.random())) / 2);
}
