import asyncStorageSize from '@swardline/mobile/plugins/asyncStorageSize.json';
import type { StoragePort } from '@swardline/mobile/src/device/ports';

const BYTES_PER_MB = 1024 * 1024;
/** The size of Android's SQLite CursorWindow. */
const MAX_VALUE_BYTES = 2 * BYTES_PER_MB;

/** The subset of `Map<string, string>` that the storage needs. Any method may be asynchronous. */
export interface StorageBackend {
  get(key: string): string | undefined | Promise<string | undefined>;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

function getByteLength(value = ''): number {
  return new TextEncoder().encode(value).length;
}

/**
 * Wraps `backend` in a StoragePort with the limits of AsyncStorage on Android. Android accepts an
 * oversized value and then fails to read it. This rejects the write, so the fault shows at once.
 */
export function createLimitedStorage(
  backend: StorageBackend,
  maxTotalBytes = asyncStorageSize.sizeMb * BYTES_PER_MB,
): StoragePort {
  const byteLengths = new Map<string, number>();
  let totalBytes = 0;
  let initialMeasurement: Promise<void> | undefined;

  function recordByteLength(key: string, byteLength: number) {
    totalBytes += byteLength - (byteLengths.get(key) ?? 0);
    byteLengths.set(key, byteLength);
  }

  async function measureStoredValues() {
    for (const key of await getAllKeys()) {
      recordByteLength(key, getByteLength(await backend.get(key)));
    }
  }

  async function getAllKeys() {
    return [...(await backend.keys())];
  }

  async function getItem(key: string) {
    return (await backend.get(key)) ?? null;
  }

  async function setItem(key: string, value: string) {
    await (initialMeasurement ??= measureStoredValues());
    const byteLength = getByteLength(value);
    if (byteLength > MAX_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}, ${byteLength} bytes`);
    }
    if (totalBytes - (byteLengths.get(key) ?? 0) + byteLength > maxTotalBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    await backend.set(key, value);
    recordByteLength(key, byteLength);
  }

  async function removeItem(key: string) {
    await (initialMeasurement ??= measureStoredValues());
    await backend.delete(key);
    recordByteLength(key, 0);
  }

  return {
    getAllKeys,
    getItem,
    setItem,
    removeItem,
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),
    async multiRemove(keys) {
      await Promise.all(keys.map(removeItem));
    },
  };
}
