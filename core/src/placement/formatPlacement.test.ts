import { expect, test } from 'vitest';
import { createDropPlacement, createTapPlacement, createThrowPlacement } from './createPlacement';
import { describePlacement } from './formatPlacement';

const FIX = { lat: 0, lng: 0, accuracyM: 4, timestampMs: 0 };

test.each([
  ['Placed by tap', createTapPlacement(FIX)],
  ['GPS drop, ±4 m', createDropPlacement(FIX)],
  ['GPS drop, accuracy unknown', createDropPlacement({ ...FIX, accuracyM: null })],
  ['Throw of 100 m at 90°, ±9 m', createThrowPlacement(FIX, 90, 100)],
])('describes a placement as "%s"', (expected, placement) => {
  expect(describePlacement(placement, 'metric')).toBe(expected);
});
