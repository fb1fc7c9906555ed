import { useEffect, useSyncExternalStore } from 'react';
import type { LocationAccess } from '../../device/ports';
import { useLocationStore } from './useLocationStore';

/** Returns the current access, or null until it is known. Shows the system prompt once a launch. */
export function useLocationAccess(): LocationAccess | null {
  const store = useLocationStore();
  const access = useSyncExternalStore(store.subscribeToAccess, store.getAccess);

  useEffect(() => {
    if (access === 'undetermined') store.requestAccessOnce();
  }, [access, store]);

  return access;
}
