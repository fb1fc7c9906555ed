import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDestination, getDistanceM } from '../geo';
import { addAveragingFix, getAveragedPlacement, startAveraging } from './averaging';
import { createDropPlacement } from './createPlacement';

const ORIGIN = { lat: 34.05, lng: -118.24 };

function createFix([eastM, accuracyM], index = 0) {
  return { ...getDestination(ORIGIN, 90, eastM), accuracyM, timestampMs: index * 1000 };
}

/** Each sample is [metres east of ORIGIN, accuracy in metres]. */
function runAveraging(dropSample, samples) {
  const averaging = startAveraging(createDropPlacement(createFix(dropSample)));
  return samples.map(createFix).reduce(addAveragingFix, averaging);
}

test('noise on both sides of the true position cancels', () => {
  const averaging = runAveraging(
    [2, 5],
    [-1, 1, -2].map((eastM) => [eastM, 5]),
  );
  expect(getDistanceM(getAveragedPlacement(averaging), ORIGIN)).toBeCloseTo(0);
});

test('accurate fixes replace a poor drop', () => {
  const placement = getAveragedPlacement(runAveraging([18, 30], Array(3).fill([0, 4])));
  expect(getDistanceM(placement, ORIGIN)).toBeCloseTo(0);
  expect(placement.accuracyM).toBe(4);
});

test('never claims better accuracy than the best sample', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 2 }), (accuraciesM) => {
      const [dropSample, ...samples] = accuraciesM.map((accuracyM) => [0, accuracyM]);
      const { accuracyM } = getAveragedPlacement(runAveraging(dropSample, samples));
      expect(accuracyM).toBeGreaterThanOrEqual(Math.min(...accuraciesM));
    }),
  );
});

test('accuracy stays unknown when no sample has one', () => {
  expect(getAveragedPlacement(runAveraging([0, null], [[1, null]])).accuracyM).toBeNull();
});

test('completes after ten fixes', () => {
  expect(runAveraging([0, 5], Array(9).fill([0, 5])).status).toBe('collecting');
  expect(runAveraging([0, 5], Array(10).fill([0, 5])).status).toBe('complete');
});

test('counts a repeated fix once', () => {
  const averaging = runAveraging([0, 5], [[0, 5]]);
  expect(addAveragingFix(averaging, createFix([0, 5])).fixes).toHaveLength(1);
});

test.each([3, 25])('a 10 m walk at ±%i m stops averaging and leaves the pin', (accuracyM) => {
  const samples = Array.from({ length: 10 }, (_, index) => [index * 1.2, accuracyM]);
  const averaging = runAveraging([0, accuracyM], samples);
  expect(averaging.status).toBe('moved');
  expect(getAveragedPlacement(averaging)).toEqual(averaging.placement);
});

test('refuses to start 20 m from an accurate drop', () => {
  expect(runAveraging([0, 4], [[20, 4]]).status).toBe('moved');
});
