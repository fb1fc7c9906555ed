import { expect, test } from 'vitest';
import throwCases from '../../../test/cases/throw.json';
import { throwPoint } from './throwPoint';

test.each(throwCases)('throwPoint matches the reference: $name', (throwCase) => {
  expect(throwPoint(throwCase.fix, throwCase.bearingDeg, throwCase.distanceM)).toEqual({
    lat: expect.closeTo(throwCase.expect.lat, 10),
    lng: expect.closeTo(throwCase.expect.lng, 10),
    accuracyM: expect.closeTo(throwCase.expect.accuracyM, 10),
  });
});

test('a throw from a fix of unknown accuracy has unknown accuracy', () => {
  expect(throwPoint({ lat: 0, lng: 0, accuracyM: null }, 90, 100).accuracyM).toBeNull();
});
