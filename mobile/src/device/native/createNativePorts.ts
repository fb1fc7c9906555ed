import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { z } from 'zod';
import { alignFixTimestamps } from '../alignFixTimestamps';
import type { Ports } from '../ports';
import { appState } from './appState';
import { backgroundLocation } from './backgroundLocation';
import { camera } from './camera';
import { compass } from './compass';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { GoogleMap } from './GoogleMap';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { network } from './network';
import { opener } from './opener';
import { photoPicker } from './photoPicker';
import { secrets } from './secrets';

/** The `extra` field of app.config.ts. */
const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  hasMapsKey: z.record(z.string(), z.boolean()),
});

export function createNativePorts(): Ports {
  const { apiUrl, hasMapsKey } = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  const clock = { getTimeMs: Date.now };
  return {
    api: { baseUrl: apiUrl },
    appState,
    camera,
    clock,
    compass,
    datePicker: { DatePicker },
    files,
    haptics,
    ids: { createUuid: randomUUID },
    keepAwake,
    ...alignFixTimestamps({ location, backgroundLocation, clock }),
    // Mounting a Google map without a key crashes on Android.
    map: { ImageryMap: hasMapsKey[Platform.OS] ? GoogleMap : null },
    network,
    opener,
    photoPicker,
    secrets,
    storage: AsyncStorage,
  };
}
