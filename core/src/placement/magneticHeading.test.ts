import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToRadians, normalizeSignedDeg } from '../geo';
import { getMagneticHeadingDeg } from './magneticHeading';

/** Expresses `vector` in axes that were rotated by `angleDeg` from axis `from` towards axis `to`. */
function rotateAxes(vector, [from, to, angleDeg]) {
  const cosine = Math.cos(convertToRadians(angleDeg));
  const sine = Math.sin(convertToRadians(angleDeg));
  return {
    ...vector,
    [from]: cosine * vector[from] + sine * vector[to],
    [to]: cosine * vector[to] - sine * vector[from],
  };
}

/** Applies `rotations` to a phone that lies flat and points north. */
function createSample(rotations) {
  return {
    magneticFieldUt: rotations.reduce(rotateAxes, { x: 0, y: 24, z: -40 }),
    acceleration: rotations.reduce(rotateAxes, { x: 0, y: 0, z: 1 }),
    timestampMs: 0,
  };
}

function assertHeadingIgnoresTilt(basePitchDeg, rollAxes) {
  const tiltArbitrary = fc.integer({ min: -30, max: 30 });
  fc.assert(
    fc.property(fc.nat(359), tiltArbitrary, tiltArbitrary, (headingDeg, pitchDeg, rollDeg) => {
      const sample = createSample([
        ['y', 'x', headingDeg],
        ['y', 'z', basePitchDeg + pitchDeg],
        [...rollAxes, rollDeg],
      ]);
      expect(normalizeSignedDeg(getMagneticHeadingDeg(sample) - headingDeg)).toBeCloseTo(0);
    }),
  );
}

test('a flat phone with north on its left points east', () => {
  const sample = { magneticFieldUt: { x: -24, y: 0, z: -40 }, acceleration: { x: 0, y: 0, z: 1 } };
  expect(getMagneticHeadingDeg(sample)).toBeCloseTo(90);
});

test('a roughly flat phone aims with its top edge', () => {
  assertHeadingIgnoresTilt(0, ['x', 'z']);
});

test('a roughly upright phone aims with its back', () => {
  assertHeadingIgnoresTilt(90, ['x', 'y']);
});

test('a magnetometer that reads zero gives no heading', () => {
  const sample = { ...createSample([]), magneticFieldUt: { x: 0, y: 0, z: 0 } };
  expect(getMagneticHeadingDeg(sample)).toBeNull();
});
