import { expect, jest, test } from '@jest/globals';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { opener } from './opener';

jest.mock('expo-intent-launcher');
jest.mock('expo-sharing');
jest.mock('./files', () => ({
  getExistingFile: (path) => ({ uri: `file:///${path}`, contentUri: `content://${path}` }),
}));

test('Android opens a file in a viewer that may read its content URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await opener.openFile('plan.pdf', 'application/pdf');
  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://plan.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

test('iOS opens a file in the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await opener.openFile('plan.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///plan.pdf', { mimeType: 'application/pdf' });
});

test('Android opens the device-wide location switch', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await opener.openLocationSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
