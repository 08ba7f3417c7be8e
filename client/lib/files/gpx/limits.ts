import { FileError } from "@/lib/files/errors";

export const MAX_GPX_MEGABYTES = 20;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** These bound the memory that a file within the size limit can take. */
const COUNT_LIMITS = {
  points: 300_000,
  waypoints: 10_000,
  tracks: 2000,
  "levels of nesting": 64,
};

export function assertCountWithinLimit(subject: keyof typeof COUNT_LIMITS, count: number): void {
  const limit = COUNT_LIMITS[subject];
  if (count > limit) {
    throw new FileError(
      `The file has more than ${limit.toLocaleString()} ${subject}. Export only the track you need and try again.`,
    );
  }
}
