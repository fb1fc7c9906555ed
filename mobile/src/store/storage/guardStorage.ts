import type { StoragePort } from '../../device/ports';
import { rethrowWithMessage, UserFacingError } from '../UserFacingError';

export const READ_FAILED_MESSAGE =
  'The work saved on this phone could not be read. Nothing has been changed.';
export const WRITE_FAILED_MESSAGE =
  'Could not save to this phone. Free up some storage space, then try again.';

/**
 * Gives `storage` failures user-facing messages, and rejects writes once `signal` is aborted, so
 * that a late response in a closed session cannot overwrite what the next session stored.
 */
export function guardStorage(storage: StoragePort, signal: AbortSignal): StoragePort {
  const handleReadError = rethrowWithMessage(READ_FAILED_MESSAGE);

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (signal.aborted) throw new UserFacingError('Sign in again to save.');
    await write().catch(rethrowWithMessage(WRITE_FAILED_MESSAGE));
  }

  return {
    getItem: (key) => storage.getItem(key).catch(handleReadError),
    getAllKeys: () => storage.getAllKeys().catch(handleReadError),
    multiGet: (keys) => storage.multiGet(keys).catch(handleReadError),
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
    multiRemove: (keys) => runWrite(() => storage.multiRemove(keys)),
  };
}
