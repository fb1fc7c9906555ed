import type { Ports } from '@swardline/mobile/src/device/ports';
import { addUsage, getState, getTimeMs, watchStateValue } from '../simulator/store';
import { camera } from './camera';
import { compass } from './compass';
import { DatePicker } from './DatePicker';
import { files, opener } from './files';
import { backgroundLocation, location } from './location';
import { photoPicker } from './photoPicker';
import { secrets, storage } from './storage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

export const previewPorts: Ports = {
  api: { baseUrl: apiUrl },
  appState: { watchForeground: (listener) => watchStateValue('isForeground', listener) },
  backgroundLocation,
  camera,
  clock: { getTimeMs },
  compass,
  datePicker: { DatePicker },
  files,
  haptics: {
    playTick: () => {},
    playSuccess: () => {},
  },
  ids: { createUuid: () => crypto.randomUUID() },
  keepAwake: {
    acquireWakeLock() {
      addUsage('wakeLockCount', 1);
      return () => addUsage('wakeLockCount', -1);
    },
  },
  location,
  map: { ImageryMap: null },
  network: {
    watchConnectivity(listener) {
      listener(!getState().isAirplaneMode);
      return watchStateValue('isAirplaneMode', (isAirplaneMode) => listener(!isAirplaneMode));
    },
  },
  opener,
  photoPicker,
  secrets,
  storage,
};
