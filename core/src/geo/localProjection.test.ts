import { expect, test } from 'vitest';
import { createLocalProjection } from './localProjection';

const projection = createLocalProjection({ lat: -16.8, lng: 179.9995 });
const northEastCorner = { lat: -16.799096387, lng: -179.999561902 };

test('project measures the short way across longitude 180', () => {
  expect(projection.project(northEastCorner)).toEqual({
    x: expect.closeTo(100, 2),
    y: expect.closeTo(100, 2),
  });
});

test('unproject wraps a longitude past 180', () => {
  expect(projection.unproject({ x: 100, y: 100 }).lng).toBeCloseTo(northEastCorner.lng, 7);
});
