/** An error whose message is written for the user and is shown as it is. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : "Something went wrong. Please try again.";
}

/** Explains a failed write to the phone's storage, unless `error` already has its own message. */
export function toWriteError(error: unknown): UserFacingError {
  if (error instanceof UserFacingError) return error;
  return new UserFacingError("That wasn't saved. Check that the phone has free storage.", {
    cause: error,
  });
}
