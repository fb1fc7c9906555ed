import { createFixBuffer } from '@swardline/mobile/src/device/fixBuffer';
import type { BackgroundLocationPort, LocationPort } from '@swardline/mobile/src/device/ports';
import { emitFix, subscribeToFixes } from '../simulator/gps';
import { addUsage, getState, requestPermission, updateState } from '../simulator/store';
import { storage } from './storage';

export const location: LocationPort = {
  getAccess: async () => getState().locationAccess,
  requestAccess: () => requestPermission('locationAccess'),
  watchFixes(listener) {
    const unsubscribe = subscribeToFixes((fix) => {
      if (getState().isForeground) listener(fix);
    });
    addUsage('gpsWatchCount', 1);
    setTimeout(emitFix);
    return () => {
      unsubscribe();
      addUsage('gpsWatchCount', -1);
    };
  },
};

const { appendFixes, readFixes, deleteFixes } = createFixBuffer(storage);

subscribeToFixes((fix) => {
  const { trackedUserId, isDiskFull } = getState();
  if (trackedUserId !== null && !isDiskFull) void appendFixes(trackedUserId, [fix]);
});

export const backgroundLocation: BackgroundLocationPort = {
  getPermission: async () => getState().backgroundPermission,
  requestPermission: () => requestPermission('backgroundPermission'),
  startTracking: async (userId) => updateState({ trackedUserId: userId }),
  stopTracking: async () => updateState({ trackedUserId: null }),
  readFixes,
  deleteFixes,
};
