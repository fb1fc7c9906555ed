import { getApiErrorMessage } from '@swardline/core';

/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : getApiErrorMessage(error);
}
