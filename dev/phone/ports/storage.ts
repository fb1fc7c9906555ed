import type { SecretsPort, StoragePort } from '@swardline/mobile/src/device/ports';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { getState } from '../simulator/store';
import { createLimitedStorage } from './limitedStorage';

const SECRET_KEY_PREFIX = 'swardline.secret.';

const valueStore = createStore('swardline-storage', 'values');

export function assertDiskSpace() {
  if (getState().isDiskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
}

export const storage: StoragePort = createLimitedStorage({
  get: (key) => get<string>(key, valueStore),
  set(key, value) {
    assertDiskSpace();
    return set(key, value, valueStore);
  },
  delete: (key) => del(key, valueStore),
  keys: () => keys<string>(valueStore),
});

export const secrets: SecretsPort = {
  getItem: async (key) => localStorage.getItem(SECRET_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECRET_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECRET_KEY_PREFIX + key),
};
