import { expect, test } from 'vitest';
import { parsePositions } from '../../../test/support/simulateWalk';
import { isPointInPolygon } from './isPointInPolygon';

test.each([
  ['10,40', true],
  ['50,10', true],
  ['10,20', true],
  ['40,40', false],
  ['-5,20', false],
])('an L shape contains %s: %s', (pointText, expected) => {
  const [position] = parsePositions(pointText);
  expect(isPointInPolygon(position, parsePositions('0,0 60,0 60,20 20,20 20,50 0,50'))).toBe(
    expected,
  );
});

test.each([
  [180, true],
  [0, false],
])('a triangle across longitude 180 contains longitude %d: %s', (lng, expected) => {
  const vertices = [
    { lat: 0, lng: 179.9 },
    { lat: 0, lng: -179.9 },
    { lat: 1, lng: 180 },
  ];
  expect(isPointInPolygon({ lat: 0.1, lng }, vertices)).toBe(expected);
});
