import { expect, test } from 'vitest';
import {
  createIndex,
  createSquareArea,
  createTreeEntry,
  createTreeGrid,
  getPositionAt,
  VIEWPORT,
} from '../../../../../test/support/mapScene';
import { getAssetMarkers } from './assetMarkers';
import { findPressTarget } from './hitTesting';
import { getVisibleAreas } from './visibleAreas';

const AREAS = [createSquareArea('Bed', 50, 50, 40), createSquareArea('Lawn', 0, 0, 300)];

function pressAt(position, entries = [], viewport = VIEWPORT) {
  const index = createIndex(entries);
  const scene = {
    ...getAssetMarkers(index, viewport),
    visibleAreas: getVisibleAreas(AREAS, viewport),
  };
  return findPressTarget(position, scene, index, viewport);
}

test('the nearest pin wins over its neighbour and the area under it', () => {
  const entries = [createTreeEntry('T-1', 100, 200), createTreeEntry('T-2', 135, 200)];
  expect(pressAt(getPositionAt(120, 200), entries).asset.label).toBe('T-2');
});

test('overlapping pins are listed', () => {
  const entries = [createTreeEntry('T-1', 100, 200), createTreeEntry('T-2', 105, 200)];
  expect(pressAt(getPositionAt(100, 200), entries).assets).toHaveLength(2);
});

test('an area inside another wins', () => {
  expect(pressAt(getPositionAt(70, 70)).area.name).toBe('Bed');
});

test('empty ground has no target', () => {
  expect(pressAt(getPositionAt(340, 400))).toBeNull();
});

test('a cluster zooms in to its assets', () => {
  const target = pressAt(VIEWPORT.center, createTreeGrid(100, 40), { ...VIEWPORT, zoom: 13 });
  expect(target.viewport.zoom).toBeGreaterThan(18);
});

test.each([13, 21])('assets that share a position are listed at zoom %i', (zoom) => {
  expect(
    pressAt(VIEWPORT.center, createTreeGrid(400, 0), { ...VIEWPORT, zoom }).assets,
  ).toHaveLength(400);
});
