import { formatPosition } from '@swardline/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { positionFormSchema } from './positionFormSchema';

function getErrorMessages(position) {
  return positionFormSchema.safeParse({ position }).error?.issues.map((issue) => issue.message);
}

test.each([
  '34.5, -118.25',
  ' 34.5,-118.25 ',
  '34.5\t−118.25',
  '(34.5; -118.25)',
  '34,5 -118,25',
  '34,5, -118,25',
  '34.5° N, 118.25° W',
  '34.5 n 118.25 w',
  `34°30'00.0"N 118°15'00.0"W`,
  '34° 30′ N, 118° 15′ W',
])('parses %j', (position) => {
  expect(positionFormSchema.parse({ position }).position).toEqual({ lat: 34.5, lng: -118.25 });
});

test.each([
  '',
  '34.5',
  '34,5',
  '34,5,118',
  'Main Street',
  '118 W, 34 N',
  `34°75'N 118°W`,
  '1, '.repeat(100),
])('asks for a latitude and a longitude when given %j', (position) => {
  expect(getErrorMessages(position)).toEqual([expect.stringContaining('Enter a latitude')]);
});

test('names the order when the longitude comes first', () => {
  expect(getErrorMessages('-118.25, 34.5')).toEqual([expect.stringContaining('Put the latitude')]);
});

test('parses every formatted position', () => {
  const createAngleArbitrary = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(createAngleArbitrary(90), createAngleArbitrary(180), (lat, lng) => {
      const { position } = positionFormSchema.parse({ position: formatPosition({ lat, lng }) });
      expect(position).toEqual({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });
    }),
  );
});
