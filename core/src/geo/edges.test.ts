import { expect, test } from 'vitest';
import { parsePositions } from '../../../test/support/simulateWalk';
import { findNearestEdgeIndex, getEdgeMidpoint, getOutlineLengthM } from './edges';

test.each([
  ['15,-3', 0],
  ['33,10', 1],
  ['2,10', 3],
])('the edge of a rectangle nearest to %s has index %d', (pointText, expectedIndex) => {
  const [position] = parsePositions(pointText);
  expect(findNearestEdgeIndex(parsePositions('0,0 30,0 30,20 0,20'), position)).toBe(expectedIndex);
});

test('the midpoint of an edge across longitude 180 is on the short arc', () => {
  expect(
    getEdgeMidpoint([
      { lat: 0, lng: 179 },
      { lat: 2, lng: -177 },
    ]),
  ).toEqual({ lat: 1, lng: -179 });
});

test.each([
  ['0,0', 0],
  ['0,0 30,0', 30],
  ['0,0 30,0 30,40', 120],
])('the outline of %s is %d m long', (pointsText, expectedLengthM) => {
  expect(getOutlineLengthM(parsePositions(pointsText))).toBeCloseTo(expectedLengthM, 0);
});
