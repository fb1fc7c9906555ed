import { getApiErrorMessage } from '@swardline/core';

/** An error whose `message` is written for the user and can be shown as it is. */
export class UserFacingError extends Error {}

/** Returns a `catch` handler that wraps a technical error in `message`. */
export function rethrowWithMessage(message: string): (cause: unknown) => never {
  return (cause) => {
    throw cause instanceof UserFacingError ? cause : new UserFacingError(message, { cause });
  };
}

/** Returns the text to show a user for any error from a store action. */
export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : getApiErrorMessage(error);
}
