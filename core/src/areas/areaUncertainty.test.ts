import { expect, test } from 'vitest';
import { createRandom } from '../../../dev/random';
import {
  parseOffsets,
  parsePositions,
  parseWalkedVertices,
  sampleLap,
  simulateWalk,
} from '../../../test/support/simulateWalk';
import { createAreaGeometry } from './areaGeometry';
import { formatAreaUncertainty, getAreaUncertaintyM2, isShapeTooNarrow } from './areaUncertainty';
import { measureArea } from '../geo/measureArea';

test('a tapped area has no uncertainty', () => {
  expect(getAreaUncertaintyM2({ perimeterM: 100, accuracyM: null })).toBeNull();
});

test.each([
  ['0,0 30,0 30,20 0,20', 600],
  ['0,0 120,0 120,80 0,80', 9600],
])('the uncertainty covers the true area in most noisy walks of %s', (pointsText, trueAreaM2) => {
  const random = createRandom(1);
  const samples = sampleLap(parseOffsets(pointsText), 0);
  const areas = Array.from({ length: 300 }, () => simulateWalk(samples, random))
    .filter((vertices) => measureArea(vertices).ok)
    .map((vertices) => createAreaGeometry(vertices, measureArea(vertices)));
  const coveredAreas = areas.filter(
    (area) => Math.abs(area.areaM2 - trueAreaM2) <= getAreaUncertaintyM2(area),
  );
  expect(coveredAreas.length / areas.length).toBeGreaterThan(0.7);
  expect(coveredAreas.length / areas.length).toBeLessThan(0.95);
});

test.each([
  ['a 2 m parkway', true, '0,0 60,0 60,2 0,2'],
  ['a 2 m border around a corner', true, '0,0 60,0 60,60 58,60 58,2 0,2'],
  ['a parkway whose sides cross', true, '0,0 60,2 60,0 0,2'],
  ['a 30 × 20 m lawn', false, '0,0 30,0 30,20 0,20'],
  ['a 50 m figure of eight', false, '0,0 50,50 50,0 0,50'],
])('%s is too narrow for 3 m accuracy: %s', (_name, expected, pointsText) => {
  const vertices = parseWalkedVertices(pointsText);
  expect(isShapeTooNarrow(vertices, measureArea(vertices))).toBe(expected);
});

test('a tapped strip is never too narrow', () => {
  const vertices = parsePositions('0,0 60,0 60,1 0,1');
  expect(isShapeTooNarrow(vertices, measureArea(vertices))).toBe(false);
});

test.each([
  ['metric', '± 120 m²'],
  ['imperial', '± 1,300 ft²'],
])('a %s user sees the uncertainty with two significant digits', (unitSystem, expected) => {
  expect(formatAreaUncertainty({ perimeterM: 103, accuracyM: 4 }, unitSystem)).toBe(expected);
});
