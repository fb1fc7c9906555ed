import { convertToRadians, type CompassSample } from '@swardline/core';
import type { CompassPort } from '@swardline/mobile/src/device/ports';
import { magneticField } from 'magvar';
import { getState, getTimeMs } from '../simulator/store';

const SAMPLE_INTERVAL_MS = 100;
const NT_PER_UT = 1000;
/** The gain in field strength next to a steel fence or a vehicle. */
const DISTURBANCE_FACTOR = 1.8;

/** Rotates the model's field from north, east and down axes into device axes. */
function createSample(): CompassSample {
  const { position, headingDeg, orientation, compass } = getState();
  const timestampMs = getTimeMs();
  const field = magneticField(position.lat, position.lng);
  const scale = (compass === 'disturbed' ? DISTURBANCE_FACTOR : 1) / NT_PER_UT;
  const headingRad = convertToRadians(headingDeg);
  const forwardUt = (field.x * Math.cos(headingRad) + field.y * Math.sin(headingRad)) * scale;
  const rightUt = (field.y * Math.cos(headingRad) - field.x * Math.sin(headingRad)) * scale;
  const upUt = -field.z * scale;
  if (orientation === 'flat') {
    const magneticFieldUt = { x: rightUt, y: forwardUt, z: upUt };
    return { magneticFieldUt, acceleration: { x: 0, y: 0, z: 1 }, timestampMs };
  }
  const magneticFieldUt = { x: rightUt, y: upUt, z: -forwardUt };
  return { magneticFieldUt, acceleration: { x: 0, y: 1, z: 0 }, timestampMs };
}

export const compass: CompassPort = {
  watchSamples(listener) {
    const timer = setInterval(() => {
      if (getState().compass !== 'missing') listener(createSample());
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
