import type { Fix } from '@swardline/core';
import * as Location from 'expo-location';
import type { LocationAccess, LocationPort } from '../ports';
import { convertPermission } from './convertPermission';

const WATCH_RETRY_DELAY_MS = 2000;

export const GPS_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android otherwise asks for network positioning, and refuses GPS when the user declines.
  mayShowUserSettingsDialog: false,
};

export function convertToFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    timestampMs: timestamp,
  };
}

async function getAccess(): Promise<LocationAccess> {
  // Checked first because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const permission = await Location.getForegroundPermissionsAsync();
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return permission.granted && isApproximate ? 'approximate' : convertPermission(permission);
}

export const location: LocationPort = {
  getAccess,
  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },
  watchFixes(listener) {
    let isStopped = false;
    let subscription: Location.LocationSubscription | undefined;

    async function startWatch() {
      if (isStopped) return;
      subscription?.remove();
      try {
        subscription = await Location.watchPositionAsync(
          GPS_OPTIONS,
          (position) => listener(convertToFix(position)),
          scheduleRestart,
        );
        if (isStopped) subscription.remove();
      } catch {
        scheduleRestart();
      }
    }

    // iOS ends a watch at its first error.
    function scheduleRestart() {
      setTimeout(() => void startWatch(), WATCH_RETRY_DELAY_MS);
    }

    void startWatch();
    return () => {
      isStopped = true;
      subscription?.remove();
    };
  },
};
