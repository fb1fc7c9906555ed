/// <reference path="./magvar.d.ts" />
import { clamp } from 'date-fns';
import { magneticField } from 'magvar';
import type { LatLng } from '../entities';
import { normalizeBearingDeg, normalizeSignedDeg } from '../geo';
import { getMagneticHeadingDeg, getMagnitude, type CompassSample } from './magneticHeading';

/** A compass that emits no sample for this long counts as missing. */
export const COMPASS_TIMEOUT_MS = 2000;

const HEADING_TIME_CONSTANT_MS = 250;
const JITTER_TIME_CONSTANT_MS = 1500;
const MAX_JITTER_DEG = 15;
/** Caps one sample's contribution to the jitter, so that a deliberate turn is not unsteady. */
const MAX_DEVIATION_DEG = 30;
const MAX_FIELD_STRENGTH_ERROR = 0.25;
const NANOTESLAS_PER_MICROTESLA = 1000;

/** The validity period of WMM2025. Declination drifts about 0.1° a year outside it. */
const MODEL_INTERVAL = { start: Date.UTC(2025, 0, 2), end: Date.UTC(2029, 11, 30) };

/** Exponential moving averages of the compass samples. */
export interface CompassState {
  magneticHeadingDeg: number;
  jitterDeg: number;
  fieldStrengthUt: number;
  timestampMs: number;
}

export interface GeomagneticField {
  declinationDeg: number;
  strengthUt: number;
}

export type TrueHeading =
  { ok: true; headingDeg: number } | { ok: false; reason: 'missing' | 'unsteady' | 'interference' };

export function getGeomagneticField({ lat, lng }: LatLng, timeMs: number): GeomagneticField {
  const field = magneticField(lat, lng, 0, clamp(timeMs, MODEL_INTERVAL));
  return { declinationDeg: field.declination, strengthUt: field.f / NANOTESLAS_PER_MICROTESLA };
}

export function addCompassSample(
  state: CompassState | null,
  sample: CompassSample,
): CompassState | null {
  const { timestampMs } = sample;
  const magneticHeadingDeg = getMagneticHeadingDeg(sample);
  if (magneticHeadingDeg === null) return null;

  const fieldStrengthUt = getMagnitude(sample.magneticFieldUt);
  if (!state) return { magneticHeadingDeg, jitterDeg: 0, fieldStrengthUt, timestampMs };

  const elapsedMs = Math.max(0, timestampMs - state.timestampMs);
  const weight = 1 - Math.exp(-elapsedMs / HEADING_TIME_CONSTANT_MS);
  const jitterWeight = 1 - Math.exp(-elapsedMs / JITTER_TIME_CONSTANT_MS);
  const deltaDeg = normalizeSignedDeg(magneticHeadingDeg - state.magneticHeadingDeg);
  const deviationDeg = Math.min(Math.abs(deltaDeg), MAX_DEVIATION_DEG);
  return {
    magneticHeadingDeg: normalizeBearingDeg(state.magneticHeadingDeg + weight * deltaDeg),
    jitterDeg: state.jitterDeg + jitterWeight * (deviationDeg - state.jitterDeg),
    fieldStrengthUt: state.fieldStrengthUt + weight * (fieldStrengthUt - state.fieldStrengthUt),
    timestampMs,
  };
}

/** The magnetometer reports no accuracy, so quality is inferred from field strength and jitter. */
export function getTrueHeading(state: CompassState | null, field: GeomagneticField): TrueHeading {
  if (!state) return { ok: false, reason: 'missing' };
  if (Math.abs(state.fieldStrengthUt / field.strengthUt - 1) > MAX_FIELD_STRENGTH_ERROR) {
    return { ok: false, reason: 'interference' };
  }
  if (state.jitterDeg > MAX_JITTER_DEG) return { ok: false, reason: 'unsteady' };
  return {
    ok: true,
    headingDeg: normalizeBearingDeg(state.magneticHeadingDeg + field.declinationDeg),
  };
}
