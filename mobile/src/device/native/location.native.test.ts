import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { convertToFix, location } from './location';

jest.mock('expo-location');
jest.useFakeTimers();

const removeWatch = jest.fn();

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

test.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false, ios: { accuracy: 'reduced' } }, 'denied'],
])('permission %j gives %s access', async (permission, expectedAccess) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await location.getAccess()).toBe(expectedAccess);
});

test('access is disabled while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.getAccess()).toBe('disabled');
});

test.each([null, 0, -1])('an accuracy of %p is unknown', (accuracy) => {
  expect(convertToFix({ coords: { accuracy } }).accuracyM).toBeNull();
});

test('the watch asks for an unfiltered GPS fix each second', () => {
  location.watchFixes(jest.fn());
  expect(Location.watchPositionAsync.mock.calls[0][0]).toEqual({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test('a fix keeps the time at which it was measured', () => {
  const listener = jest.fn();
  location.watchFixes(listener);
  const [, emitPosition] = Location.watchPositionAsync.mock.calls[0];
  emitPosition({ coords: { latitude: 1, longitude: 2, accuracy: 3 }, timestamp: 4000 });
  expect(listener).toHaveBeenCalledWith({ lat: 1, lng: 2, accuracyM: 3, timestampMs: 4000 });
});

test('unsubscribing before the watch has started still removes it', async () => {
  const unsubscribe = location.watchFixes(jest.fn());
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test('a watch that fails to start is retried', async () => {
  Location.watchPositionAsync.mockRejectedValueOnce(new Error('unavailable'));
  location.watchFixes(jest.fn());
  await jest.runAllTimersAsync();
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
});

test('a watch that ends with an error is replaced', async () => {
  location.watchFixes(jest.fn());
  const [, , emitError] = Location.watchPositionAsync.mock.calls[0];
  emitError('unavailable');
  await jest.runAllTimersAsync();
  expect(removeWatch).toHaveBeenCalledTimes(1);
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
});
