import { UserFacingError } from "@/lib/errors";

/** A file that cannot be read, imported or written. `message` names the cause in the user's words. */
export class FileError extends UserFacingError {
  override name = "FileError";
}

/** Thrown at the next checkpoint of a task whose `signal` was aborted. */
export class CancelledError extends Error {
  override name = "CancelledError";
}
