import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { OpenerPort } from '../ports';
import { getExistingFile } from './files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareFile(path: string, mimeType: string) {
  await shareAsync(getExistingFile(path).uri, { mimeType });
}

export const opener: OpenerPort = {
  async openFile(path, mimeType) {
    if (Platform.OS === 'ios') return shareFile(path, mimeType);
    await startActivityAsync('android.intent.action.VIEW', {
      data: getExistingFile(path).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
  shareFile,
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the Location Services switch.
  openLocationSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : Linking.sendIntent(ActivityAction.LOCATION_SOURCE_SETTINGS),
};
