import type { Vector3 } from '@swardline/core';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { CompassPort } from '../ports';

const SAMPLE_INTERVAL_MS = 100;

export const compass: CompassPort = {
  watchSamples(listener) {
    // Core Motion reports gravity and Android the reaction to it. Expo passes both on unchanged.
    const sign = Platform.OS === 'ios' ? -1 : 1;
    let acceleration: Vector3 | undefined;

    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const accelerometerSubscription = Accelerometer.addListener(({ x, y, z }) => {
      acceleration = { x: sign * x, y: sign * y, z: sign * z };
    });
    const magnetometerSubscription = Magnetometer.addListener(({ x, y, z }) => {
      // The sensor's own timestamp counts from boot.
      if (acceleration)
        listener({ magneticFieldUt: { x, y, z }, acceleration, timestampMs: Date.now() });
    });
    return () => {
      accelerometerSubscription.remove();
      magnetometerSubscription.remove();
    };
  },
};
