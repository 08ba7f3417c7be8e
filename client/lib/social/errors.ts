import { ApiError } from "@/lib/api/errors";

const NOT_FOUND = 404;

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.isOffline;
}

/** The server answers alike for a deleted record and for one that the user may no longer see. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === NOT_FOUND;
}
