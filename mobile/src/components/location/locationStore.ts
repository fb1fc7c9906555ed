import type { Fix } from '@swardline/core';
import type { LocationAccess, Ports, Unsubscribe } from '../../device/ports';

/** Android's quick settings switch location off without moving the app to the background. */
const ACCESS_POLL_INTERVAL_MS = 2000;

export type LocationStore = ReturnType<typeof createLocationStore>;

/** Shares one GPS watch, which runs only while it has a subscriber, access and the foreground. */
export function createLocationStore({ location, appState }: Pick<Ports, 'location' | 'appState'>) {
  const accessListeners = new Set<() => void>();
  const fixListeners = new Set<() => void>();
  let access: LocationAccess | null = null;
  let fix: Fix | null = null;
  let isForeground = true;
  let hasRequestedAccess = false;
  let stopFixWatch: Unsubscribe | null = null;
  let stopAccessWatch: Unsubscribe | null = null;

  function setFix(nextFix: Fix | null) {
    fix = nextFix;
    for (const listener of [...fixListeners]) listener();
  }

  async function updateAccess(result: Promise<LocationAccess>) {
    // After a failed query the last known value stands until the next poll.
    const nextAccess = await result.catch(() => access);
    if (nextAccess === access) return;
    access = nextAccess;
    updateFixWatch();
    for (const listener of [...accessListeners]) listener();
  }

  function refreshAccess() {
    if (isForeground) void updateAccess(location.getAccess());
  }

  function requestAccess() {
    hasRequestedAccess = true;
    return updateAccess(location.requestAccess());
  }

  function updateFixWatch() {
    if (fixListeners.size > 0 && isForeground && access === 'granted') {
      stopFixWatch ??= location.watchFixes(setFix);
    } else if (stopFixWatch) {
      stopFixWatch();
      stopFixWatch = null;
      setFix(null);
    }
  }

  function startAccessWatch(): Unsubscribe {
    isForeground = true;
    refreshAccess();
    const timer = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
    const unsubscribe = appState.watchForeground((nextIsForeground) => {
      isForeground = nextIsForeground;
      updateFixWatch();
      refreshAccess();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  function addListener(listeners: Set<() => void>, listener: () => void): Unsubscribe {
    listeners.add(listener);
    stopAccessWatch ??= startAccessWatch();
    updateFixWatch();
    return () => {
      listeners.delete(listener);
      updateFixWatch();
      if (accessListeners.size + fixListeners.size > 0) return;
      stopAccessWatch?.();
      stopAccessWatch = null;
    };
  }

  return {
    getAccess: () => access,
    getFix: () => fix,
    requestAccess,
    requestAccessOnce() {
      if (!hasRequestedAccess) void requestAccess();
    },
    subscribeToAccess: (listener: () => void) => addListener(accessListeners, listener),
    subscribeToFix: (listener: () => void) => addListener(fixListeners, listener),
  };
}
