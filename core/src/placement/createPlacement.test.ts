import { expect, test } from 'vitest';
import { createDropPlacement, createTapPlacement, createThrowPlacement } from './createPlacement';

const FIX = { lat: 0, lng: 0, accuracyM: 4, timestampMs: 1000 };

test('a throw records its bearing, its distance and the widened accuracy', () => {
  expect(createThrowPlacement(FIX, 90, 100)).toEqual({
    lat: expect.closeTo(0, 9),
    lng: expect.closeTo(0.0009, 5),
    placeMethod: 'throw',
    accuracyM: 9,
    throwBearingDeg: 90,
    throwDistanceM: 100,
  });
});

test('a drop applied over a throw resets the throw fields', () => {
  expect({ ...createThrowPlacement(FIX, 90, 100), ...createDropPlacement(FIX) }).toEqual({
    lat: 0,
    lng: 0,
    placeMethod: 'drop',
    accuracyM: 4,
    throwBearingDeg: null,
    throwDistanceM: null,
  });
});

test('a tap applied over a drop resets the accuracy', () => {
  expect({ ...createDropPlacement(FIX), ...createTapPlacement({ lat: 1, lng: 2 }) }).toMatchObject({
    lat: 1,
    lng: 2,
    placeMethod: 'tap',
    accuracyM: null,
  });
});
