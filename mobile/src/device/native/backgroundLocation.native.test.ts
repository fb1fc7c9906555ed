import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { backgroundLocation, defineBackgroundLocationTask } from './backgroundLocation';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const FIX_EVENT = {
  data: { locations: [{ coords: { latitude: 1, longitude: 2, accuracy: 3 }, timestamp: 4000 }] },
};

function runTask(event) {
  defineBackgroundLocationTask();
  const [, executeTask] = defineTask.mock.calls[0];
  return executeTask(event);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  Location.hasStartedLocationUpdatesAsync.mockImplementation(
    async () => Location.startLocationUpdatesAsync.mock.calls.length > 0,
  );
});

test('tracking uses a foreground service and never pauses by itself', async () => {
  await backgroundLocation.startTracking('ana');
  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Measuring an area' },
  });
});

test('the task stores fixes for the tracked user', async () => {
  await backgroundLocation.startTracking('ana');
  await runTask(FIX_EVENT);
  expect(await backgroundLocation.readFixes('ana')).toEqual([
    { lat: 1, lng: 2, accuracyM: 3, timestampMs: 4000 },
  ]);
});

test('the task drops fixes that arrive after tracking has stopped', async () => {
  await backgroundLocation.startTracking('ana');
  await backgroundLocation.stopTracking();
  await runTask(FIX_EVENT);
  expect(await backgroundLocation.readFixes('ana')).toEqual([]);
});

test('the task ignores an error event', async () => {
  await backgroundLocation.startTracking('ana');
  await runTask({ data: null, error: { message: 'location unknown' } });
  expect(await backgroundLocation.readFixes('ana')).toEqual([]);
});

test('stopping does nothing when tracking is not running', async () => {
  await backgroundLocation.stopTracking();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('stopping during a pending start stops the GPS', async () => {
  await Promise.all([backgroundLocation.startTracking('ana'), backgroundLocation.stopTracking()]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});
