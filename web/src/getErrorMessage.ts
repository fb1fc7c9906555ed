import { getApiErrorMessage, hasApiErrorCode } from '@swardline/core';

/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  // The sign-in page covers this message until the user has signed in again.
  if (hasApiErrorCode(error, 'session_expired'))
    return 'You were signed out before this finished. Try again.';
  return error instanceof UserFacingError ? error.message : getApiErrorMessage(error);
}
