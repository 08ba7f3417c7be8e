/** An error whose message is written for the user and is shown as it is. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : "Something went wrong. Please try again.";
}
