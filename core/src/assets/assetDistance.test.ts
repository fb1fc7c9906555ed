import { expect, test } from 'vitest';
import { getDestination } from '../geo';
import { formatRelativePosition, sortByDistance } from './assetDistance';

const origin = { lat: 61.2, lng: -149.9 };

test('sorts by metres, not by degrees', () => {
  const north = getDestination(origin, 0, 100);
  const east = getDestination(origin, 90, 90);
  expect(sortByDistance([north, east], origin)).toEqual([east, north]);
});

test.each([
  [45, 35, 'metric', '35 m NE'],
  [350, 30.48, 'imperial', '100 ft N'],
  [180, 2500, 'metric', '2.5 km S'],
  [270, 8047, 'imperial', '5 mi W'],
  [90, 0.3, 'metric', 'Here'],
])('formats %d° and %d m in %s units as %j', (bearingDeg, distanceM, unitSystem, expectedText) => {
  const target = getDestination(origin, bearingDeg, distanceM);
  expect(formatRelativePosition(origin, target, unitSystem)).toBe(expectedText);
});
