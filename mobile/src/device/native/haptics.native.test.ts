import { expect, jest, test } from '@jest/globals';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics');

test('a tick is a light impact', () => {
  haptics.playTick();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test("a success is the system's success pattern", () => {
  haptics.playSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
