import { useCallback } from 'react';
import type { Settings } from '../slices/settings';
import { useAppSelector, useUserStore } from '../StoreProvider';

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}

export function useUpdateSettings() {
  const userStore = useUserStore();
  return useCallback(
    (changes: Partial<Settings>) => userStore.updateSettings(changes),
    [userStore],
  );
}
