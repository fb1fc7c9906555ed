import AsyncStorage from '@react-native-async-storage/async-storage';
import { colors, TaskQueue } from '@swardline/core';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createFixBuffer } from '../fixBuffer';
import type { BackgroundLocationPort } from '../ports';
import { convertPermission } from './convertPermission';
import { convertToFix, GPS_OPTIONS } from './location';

const TASK_NAME = 'swardline-walk';
const TRACKED_USER_KEY = 'backgroundLocation/userId';

const { appendFixes, readFixes, deleteFixes } = createFixBuffer(AsyncStorage);

/** Must run at module scope: the system unregisters a task that is undefined when a fix arrives. */
export function defineBackgroundLocationTask() {
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) return;
    const userId = await AsyncStorage.getItem(TRACKED_USER_KEY);
    if (userId !== null) await appendFixes(userId, data.locations.map(convertToFix));
  });
}

async function startTracking(userId: string) {
  await AsyncStorage.setItem(TRACKED_USER_KEY, userId);
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    ...GPS_OPTIONS,
    activityType: Location.ActivityType.Fitness,
    // The documented default is false, but the native default is true.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Measuring an area',
      notificationBody: 'Swardline is following your walk. Open it to pause or finish.',
      notificationColor: colors.primary,
    },
  });
}

async function stopTracking() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
  await AsyncStorage.removeItem(TRACKED_USER_KEY);
}

// A stop that overtook a pending start would leave the GPS running.
const queue = new TaskQueue();

export const backgroundLocation: BackgroundLocationPort = {
  getPermission: () => Location.getBackgroundPermissionsAsync().then(convertPermission),
  requestPermission: () => Location.requestBackgroundPermissionsAsync().then(convertPermission),
  startTracking: (userId) => queue.runTask(() => startTracking(userId)),
  stopTracking: () => queue.runTask(stopTracking),
  readFixes,
  deleteFixes,
};
