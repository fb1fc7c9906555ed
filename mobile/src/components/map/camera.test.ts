import { getDistanceM } from '@swardline/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_ZOOM } from '../../device/mapPort';
import { arePositionsFramed, fitViewport, panViewport, zoomViewport } from './camera';
import { createScreenProjection, getMetersPerDp } from './projection';

const SIZE = { width: 360, height: 450 };
const VIEWPORT = { ...SIZE, center: { lat: 49.25, lng: -123.1 }, zoom: 18 };

const viewportArbitrary = fc
  .tuple(fc.integer({ min: -70, max: 70 }), fc.integer({ min: -179, max: 179 }), fc.nat(80))
  .map(([lat, lng, step]) => ({ ...SIZE, center: { lat, lng }, zoom: 12 + step / 10 }));
const pointArbitrary = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });

function matchPoint(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test('the scale agrees with the ground distance at any latitude', () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const { unproject } = createScreenProjection(viewport);
      const distanceM = getDistanceM(unproject({ x: 150, y: 185 }), unproject({ x: 210, y: 265 }));
      expect(distanceM / (100 * getMetersPerDp(viewport))).toBeCloseTo(1);
    }),
  );
});

test('a pan moves the content with the finger', () => {
  const { project } = createScreenProjection(panViewport(VIEWPORT, { x: 30, y: -50 }));
  expect(project(VIEWPORT.center)).toEqual(matchPoint(210, 175));
});

test('a pan past the edge of the world keeps the centre valid', () => {
  const { center } = panViewport({ ...VIEWPORT, zoom: 3 }, { x: 5000, y: 5000 });
  expect(Math.abs(center.lat)).toBeLessThan(90);
  expect(Math.abs(center.lng)).toBeLessThanOrEqual(180);
});

test('a zoom keeps the position under its focus', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      pointArbitrary,
      fc.integer({ min: -3, max: 3 }),
      (viewport, focus, zoomDelta) => {
        const position = createScreenProjection(viewport).unproject(focus);
        const { project } = createScreenProjection(zoomViewport(viewport, zoomDelta, focus));
        expect(project(position)).toEqual(matchPoint(focus.x, focus.y));
      },
    ),
  );
});

test('a zoom stops at the maximum', () => {
  expect(zoomViewport(VIEWPORT, 10).zoom).toBe(MAX_ZOOM);
});

test('a fitted viewport frames every position', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      fc.array(pointArbitrary, { minLength: 1 }),
      (viewport, points) => {
        const positions = points.map(createScreenProjection(viewport).unproject);
        expect(arePositionsFramed(fitViewport(SIZE, positions, MAX_ZOOM), positions)).toBe(true);
      },
    ),
  );
});

test('a single position is fitted at maxZoom', () => {
  expect(fitViewport(SIZE, [VIEWPORT.center], 19).zoom).toBe(19);
});
