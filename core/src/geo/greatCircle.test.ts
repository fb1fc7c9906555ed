import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeSignedDeg } from './angles';
import { getBearingDeg, getDestination, getDistanceM } from './greatCircle';

const legArbitrary = fc.record({
  from: fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  }),
  bearingDeg: fc.integer({ min: 0, max: 359 }),
  distanceM: fc.integer({ min: 1, max: 10_000 }),
});

test('getDistanceM returns the distance that getDestination travelled', () => {
  fc.assert(
    fc.property(legArbitrary, ({ from, bearingDeg, distanceM }) => {
      const destination = getDestination(from, bearingDeg, distanceM);
      expect(getDistanceM(from, destination)).toBeCloseTo(distanceM, 5);
    }),
  );
});

test('getBearingDeg returns the bearing that getDestination followed', () => {
  fc.assert(
    fc.property(legArbitrary, ({ from, bearingDeg, distanceM }) => {
      const destination = getDestination(from, bearingDeg, distanceM);
      expect(normalizeSignedDeg(getBearingDeg(from, destination) - bearingDeg)).toBeCloseTo(0, 4);
    }),
  );
});

test('a bearing to the west is 270, not -90', () => {
  expect(getBearingDeg({ lat: 0, lng: 0 }, { lat: 0, lng: -1 })).toBe(270);
});
