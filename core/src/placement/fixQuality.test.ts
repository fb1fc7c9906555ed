import { expect, test } from 'vitest';
import { formatAccuracy, isAccuracyPoor, isFixFresh } from './fixQuality';

test.each([
  [0, true],
  [5000, true],
  [5001, false],
  [60_000, false],
])('an accurate fix aged %i ms has freshness %s', (ageMs, expected) => {
  expect(isFixFresh({ lat: 0, lng: 0, accuracyM: 2, timestampMs: 0 }, ageMs)).toBe(expected);
});

test.each([
  [15, false],
  [15.1, true],
  [null, true],
])('accuracy %s m is poor: %s', (accuracyM, expected) => {
  expect(isAccuracyPoor(accuracyM)).toBe(expected);
});

test.each([
  [4.2, 'metric', '±4 m'],
  [4, 'imperial', '±13 ft'],
  [0.03, 'metric', '±0.03 m'],
])('formats accuracy %f m in %s units', (accuracyM, unitSystem, expected) => {
  expect(formatAccuracy(accuracyM, unitSystem)).toBe(expected);
});
