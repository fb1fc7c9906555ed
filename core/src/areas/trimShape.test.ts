import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRandom } from '../../../dev/random';
import {
  parseOffsets,
  parsePositions,
  parseWalkedVertices,
  sampleLap,
  sampleRoute,
  simulateWalk,
} from '../../../test/support/simulateWalk';
import { measureArea } from '../geo/measureArea';
import { trimShape } from './trimShape';

const WALK_COUNT = 1000;
const LAWN = '0,0 30,0 30,20 0,20';

/** Returns the area of each walk that can be saved after at most one trim. */
function simulateSavedAreasM2(samples) {
  const random = createRandom(2024);
  return Array.from({ length: WALK_COUNT }, () => simulateWalk(samples, random))
    .map((vertices) => (measureArea(vertices).ok ? vertices : trimShape(vertices)))
    .filter((vertices) => vertices !== null)
    .map((vertices) => measureArea(vertices).areaM2);
}

test.each([
  ['a loop at the start', '0,0 30,0 30,20 2,20 2,-3 8,-2', 560],
  ['a loop at a corner', '0,0 32,0 30,-2 30,20 0,20', 600],
  ['loops at two corners', '0,0 32,0 30,-2 30,22 32,20 0,20', 600],
  ['an edge that doubles back', '0,0 34,0 30,0 30,20 0,20', 600],
])('trimShape removes %s', (_name, pointsText, expectedAreaM2) => {
  expect(measureArea(trimShape(parsePositions(pointsText))).areaM2).toBeCloseTo(expectedAreaM2, 1);
});

test('trimShape preserves the accuracy of walked vertices', () => {
  const vertices = parseWalkedVertices('0,0 32,0 30,-2 30,20 0,20');
  expect(trimShape(vertices).map((vertex) => vertex.accuracyM)).toEqual([3, 3, 3, 3]);
});

test.each([
  ['100 m wide', '0,0 100,100 100,0 0,100'],
  ['2 m wide', '0,0 2,2 2,0 0,2'],
  ['with lobes of 100 m and 4 m', '100,0 100,100 0,100 0,-4 -4,-4 -4,0'],
  ['with lobes of 6 m and 2 m', '6,0 6,6 0,6 0,-2 -2,-2 -2,0'],
  ['with a long, thin lobe', '100,0 100,100 0,100 0,-1 -40,-1 -40,0'],
])('a figure of eight %s is not trimmed', (_name, pointsText) => {
  expect(trimShape(parsePositions(pointsText))).toBeNull();
});

test('a small figure of eight of four dropped vertices is not trimmed', () => {
  const vertices = parseWalkedVertices('0,0 8,8 7,0 0,8');
  expect(trimShape(vertices)).toBeNull();
});

test.each([
  ['30 × 20 m', '0,0 30,20 30,0 0,20'],
  ['with lobes of 60 m and 15 m', '60,0 60,60 0,60 0,-15 -15,-15 -15,0'],
  ['that starts at its crossing', '0,0 40,0 40,40 0,40 0,-15 -15,-15 -15,0'],
])('no noisy walk of a figure of eight %s is trimmed', (_name, pointsText) => {
  expect(simulateSavedAreasM2(sampleLap(parseOffsets(pointsText), 8))).toEqual([]);
});

test.each([
  ['a 30 × 20 m lawn', 8, LAWN],
  ['a 30 × 20 m lawn', 25, LAWN],
  ['a lawn from the middle of an edge', 8, '15,0 30,0 30,20 0,20 0,0'],
  ['a lawn from just before a corner', 15, '25,0 30,0 30,20 0,20 0,0'],
  ['an L-shaped lawn', 8, '0,0 60,0 60,20 20,20 20,50 0,50'],
  ['a 120 × 80 m field', 8, '0,0 120,0 120,80 0,80'],
])(
  '99 in 100 noisy walks of %s that overshoot by %d m save after one trim',
  (_name, overshootM, pointsText) => {
    const areasM2 = simulateSavedAreasM2(sampleLap(parseOffsets(pointsText), overshootM));
    expect(areasM2.length / WALK_COUNT).toBeGreaterThanOrEqual(0.99);
  },
);

test('99 in 100 noisy walks that continue 8 m straight past the start corner save after one trim', () => {
  const areasM2 = simulateSavedAreasM2(sampleRoute(parseOffsets(`${LAWN} 0,-8`)));
  expect(areasM2.length / WALK_COUNT).toBeGreaterThanOrEqual(0.99);
});

test('noisy walks of a 30 × 20 m lawn that overshoot by 8 m have a median area error of at most 8%', () => {
  const errorRatios = simulateSavedAreasM2(sampleLap(parseOffsets(LAWN), 8))
    .map((areaM2) => Math.abs(areaM2 / 600 - 1))
    .toSorted((first, second) => first - second);
  expect(errorRatios[Math.floor(errorRatios.length / 2)]).toBeLessThanOrEqual(0.08);
});

test('any crossing shape is either left alone or trimmed to a valid shape with fewer vertices', () => {
  const offsetsArbitrary = fc.array(fc.tuple(fc.nat(12), fc.nat(12)), {
    minLength: 4,
    maxLength: 10,
  });
  fc.assert(
    fc.property(offsetsArbitrary, (offsets) => {
      const vertices = parseWalkedVertices(offsets.join(' '));
      fc.pre(measureArea(vertices).reason === 'edges_cross');
      const trimmedVertices = trimShape(vertices);
      return (
        trimmedVertices === null ||
        (measureArea(trimmedVertices).ok && trimmedVertices.length < vertices.length)
      );
    }),
    { numRuns: 1000 },
  );
});
