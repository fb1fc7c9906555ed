import { expect, jest, test } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';
import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a secret is written so that a locked iPhone can read it', async () => {
  await secrets.setItem('session', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a read error is not reported as a missing secret', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('keychain locked'));
  await expect(secrets.getItem('session')).rejects.toThrow('keychain locked');
});
