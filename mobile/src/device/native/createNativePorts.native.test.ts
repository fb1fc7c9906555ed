import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { createNativePorts } from './createNativePorts';
import { GoogleMap } from './GoogleMap';

jest.mock('./GoogleMap', () => ({ GoogleMap: () => null }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: { apiUrl: 'https://example.com', hasMapsKey: { android: false, ios: true } },
  },
}));

test('the API address comes from the build settings', () => {
  expect(createNativePorts().api.baseUrl).toBe('https://example.com');
});

test('a platform with a Maps key gets the Google map', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(createNativePorts().map.ImageryMap).toBe(GoogleMap);
});

test('a platform without a Maps key gets no imagery map', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createNativePorts().map.ImageryMap).toBeNull();
});
