import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { StoragePort } from '../device/ports';
import { deviceSlice } from './slices/device';
import { projectsSlice } from './slices/projects';
import { recordsSlice } from './slices/records';
import { settingsSlice } from './slices/settings';
import { syncStatusSlice } from './slices/syncStatus';
import { CoalescingWriter } from './storage/CoalescingWriter';

const WRITE_THROTTLE_MS = 250;

const rootReducer = combineSlices(
  deviceSlice,
  projectsSlice,
  recordsSlice,
  settingsSlice,
  syncStatusSlice,
);
export type RootState = ReturnType<typeof rootReducer>;
export type PersistedStore = Awaited<ReturnType<typeof createPersistedStore>>;

/** Creates a Redux store whose small slices persist under `key`. Rejects when `key` is unreadable. */
export async function createPersistedStore(storage: StoragePort, key: string) {
  // After a failed read of its own, redux-persist would start empty and overwrite the stored state.
  const storedText = await storage.getItem(key);
  const storedState = storedText === null ? undefined : JSON.parse(storedText);
  const writer = new CoalescingWriter(storage);

  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key,
        keyPrefix: '',
        whitelist: [deviceSlice.name, projectsSlice.name, settingsSlice.name],
        timeout: 0,
        throttle: WRITE_THROTTLE_MS,
        serialize: false,
        getStoredState: () => Promise.resolve(storedState),
        storage: {
          ...storage,
          // redux-persist hides a failed write. flushState repeats it and reports the failure.
          setItem: (_key, state) => Promise.allSettled([writer.writeValue(key, { ...state })]),
        },
      },
      rootReducer,
    ),
    // Both checks traverse the whole state after each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });

  /** Resolves once the persisted slices are stored, and rejects when they cannot be. */
  async function flushState(): Promise<void> {
    await persistor.flush();
    await writer.flushValues();
  }

  return { ...store, flushState };
}
