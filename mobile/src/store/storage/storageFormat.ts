import type { RecordKind } from '@swardline/core';

/** Increment after any change to a key or a stored value that an older app would misread. */
export const STORAGE_FORMAT_VERSION = 1;

/** A UTF-16 code unit is at most 3 bytes of UTF-8, so a value of this length is under 512 kB. */
export const MAX_VALUE_LENGTH = 170_000;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const AUTH_KEY = 'auth';

export function getStateKey(userId: string): string {
  return `users/${userId}/state`;
}

export function getChunkKeyPrefix(userId: string, projectId: string, kind: RecordKind): string {
  return `users/${userId}/projects/${projectId}/${kind}/`;
}

/** A null `projectId` selects the values that all of the user's projects share. */
export function getValueKeyPrefix(userId: string, projectId: string | null): string {
  return projectId === null
    ? `users/${userId}/values/`
    : `users/${userId}/projects/${projectId}/values/`;
}
