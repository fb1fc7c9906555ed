import { expect, test } from 'vitest';
import { NO_ZOOM, panPhoto, scalePhoto } from './photoZoom';

const SIZE = { width: 400, height: 600 };

test('a pinch keeps the point between the fingers fixed', () => {
  expect(scalePhoto(NO_ZOOM, 2, { x: 300, y: 100 }, SIZE)).toEqual({ scale: 2, x: -100, y: 200 });
});

test('pinching in stops at the whole photo', () => {
  const zoom = scalePhoto({ scale: 2, x: -100, y: 200 }, 0.1, { x: 0, y: 0 }, SIZE);

  expect(zoom).toEqual({ scale: 1, x: expect.closeTo(0), y: expect.closeTo(0) });
});

test('a pan stops at the edges', () => {
  const zoom = panPhoto({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, SIZE);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -300 });
});
