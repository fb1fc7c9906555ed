import { expect, jest, test } from '@jest/globals';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { compass } from './compass';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const FIELD_UT = { x: 5, y: 23, z: -40 };

function emitMeasurement(sensor, measurement) {
  const [listener] = sensor.addListener.mock.calls[0];
  listener(measurement);
}

test.each([
  ['android', { x: 0.1, y: 0.2, z: 0.9 }],
  ['ios', { x: -0.1, y: -0.2, z: -0.9 }],
])('on %s, the acceleration of a face-up phone has a positive z', (platform, measurement) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  compass.watchSamples(listener);
  emitMeasurement(Accelerometer, measurement);
  emitMeasurement(Magnetometer, FIELD_UT);
  expect(listener.mock.calls[0][0]).toMatchObject({
    magneticFieldUt: FIELD_UT,
    acceleration: { x: 0.1, y: 0.2, z: 0.9 },
  });
});

test('there is no sample until the tilt is known', () => {
  const listener = jest.fn();
  compass.watchSamples(listener);
  emitMeasurement(Magnetometer, FIELD_UT);
  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing stops both sensors', () => {
  const unsubscribe = compass.watchSamples(jest.fn());
  unsubscribe();
  expect(Accelerometer.addListener.mock.results[0].value.remove).toHaveBeenCalled();
  expect(Magnetometer.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});
