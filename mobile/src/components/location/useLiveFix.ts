import type { Fix } from '@swardline/core';
import { useEffect, useEffectEvent } from 'react';
import { useFocusedSubscription } from '../useFocusedSubscription';
import { useLocationStore } from './useLocationStore';

/** Returns the latest fix, which may be stale. Renders on each fix, so use it in a leaf component. */
export function useLiveFix(): Fix | null {
  const store = useLocationStore();
  return useFocusedSubscription(store.subscribeToFix, store.getFix);
}

/** Calls `listener` with each new fix while `isEnabled`, without rendering. */
export function useFixListener(listener: (fix: Fix) => void, isEnabled = true) {
  const store = useLocationStore();
  const handleFix = useEffectEvent(listener);

  useEffect(() => {
    if (!isEnabled) return;
    return store.subscribeToFix(() => {
      const fix = store.getFix();
      if (fix) handleFix(fix);
    });
  }, [isEnabled, store]);
}

/** Keeps the GPS on without rendering, and returns a function that reads the latest fix. */
export function useFixGetter(): () => Fix | null {
  const store = useLocationStore();
  useEffect(() => store.subscribeToFix(() => {}), [store]);
  return store.getFix;
}
