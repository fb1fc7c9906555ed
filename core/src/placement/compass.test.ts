import { expect, test } from 'vitest';
import { convertToRadians, normalizeSignedDeg } from '../geo';
import { addCompassSample, getGeomagneticField, getTrueHeading } from './compass';

const MID_2027_MS = Date.UTC(2027, 6, 2);
const LOS_ANGELES = { lat: 34.05, lng: -118.24 };
const FIELD = { declinationDeg: 0, strengthUt: 48 };

function createState(headingsDeg, { strengthUt = 48, intervalMs = 100 } = {}) {
  return headingsDeg
    .map(convertToRadians)
    .map((headingRad, index) => ({
      magneticFieldUt: {
        x: -strengthUt * Math.sin(headingRad),
        y: strengthUt * Math.cos(headingRad),
        z: 0,
      },
      acceleration: { x: 0, y: 0, z: 1 },
      timestampMs: index * intervalMs,
    }))
    .reduce(addCompassSample, null);
}

test.each([
  ['Los Angeles', LOS_ANGELES, 11.28],
  ['Seattle', { lat: 47.61, lng: -122.33 }, 14.78],
  ['Boston', { lat: 42.36, lng: -71.06 }, -13.88],
])('gives the declination in %s', (_, position, expectedDeg) => {
  expect(getGeomagneticField(position, MID_2027_MS).declinationDeg).toBeCloseTo(expectedDeg, 1);
});

test('does not extrapolate the model to a wrong clock', () => {
  expect(getGeomagneticField(LOS_ANGELES, 0).declinationDeg).toBeCloseTo(11.4, 0);
});

test('magnetic 90° in Los Angeles is a true heading of 101°', () => {
  const field = getGeomagneticField(LOS_ANGELES, MID_2027_MS);
  expect(getTrueHeading(createState([90]), field).headingDeg).toBeCloseTo(101.28, 1);
});

test('smooths across 359° to 0°', () => {
  const { headingDeg } = getTrueHeading(createState(Array(20).fill([357, 3]).flat()), FIELD);
  expect(Math.abs(normalizeSignedDeg(headingDeg))).toBeLessThan(1);
});

test('smoothing does not depend on the sample rate', () => {
  const slowState = createState([0, 40], { intervalMs: 200 });
  const fastState = createState([0, ...Array(10).fill(40)], { intervalMs: 20 });
  expect(fastState.magneticHeadingDeg).toBeCloseTo(slowState.magneticHeadingDeg);
});

test.each([1, 5, 10, 20])('a deliberate turn is steady after %i samples', (sampleCount) => {
  expect(getTrueHeading(createState([0, ...Array(sampleCount).fill(170)]), FIELD).ok).toBe(true);
});

test('an oscillating heading is unsteady', () => {
  const state = createState(Array(20).fill([60, 120]).flat());
  expect(getTrueHeading(state, FIELD)).toEqual({ ok: false, reason: 'unsteady' });
});

test.each([35, 61])('a field of %i µT against a modelled 48 µT is interference', (strengthUt) => {
  const state = createState([90], { strengthUt });
  expect(getTrueHeading(state, FIELD)).toEqual({ ok: false, reason: 'interference' });
});

test('a compass without samples is missing', () => {
  expect(getTrueHeading(createState([]), FIELD)).toEqual({ ok: false, reason: 'missing' });
});
