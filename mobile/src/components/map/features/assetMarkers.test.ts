import { expect, test } from 'vitest';
import {
  createIndex,
  createTreeEntry,
  createTreeGrid,
  VIEWPORT,
} from '../../../../../test/support/mapScene';
import { fitViewport, panViewport } from '../camera';
import { getAssetMarkers, MAX_PIN_COUNT } from './assetMarkers';

const cityIndex = createIndex(createTreeGrid(50_000, 40));
const propertyIndex = createIndex(createTreeGrid(150, 60));

test('a property of 150 assets shows individual pins when fitted', () => {
  const viewport = fitViewport(VIEWPORT, propertyIndex.getCorners(), 19);
  expect(getAssetMarkers(propertyIndex, viewport).pins).toHaveLength(150);
});

test('a distant property is one cluster', () => {
  const { clusters } = getAssetMarkers(propertyIndex, { ...VIEWPORT, zoom: 13 });
  expect(clusters.map((cluster) => cluster.label)).toEqual(['Group of 150 assets']);
});

test('clusters count every asset exactly once', () => {
  const { pins, clusters } = getAssetMarkers(cityIndex, { ...VIEWPORT, zoom: 14 });
  expect(clusters.reduce((total, { count }) => total + count, pins.length)).toBe(50_000);
});

test.each([
  ['phone', 412, 730],
  ['tablet', 1024, 1200],
])('a %s stays within the marker limit at every zoom', (_, width, height) => {
  for (let zoom = 10; zoom <= 21; zoom += 0.25) {
    const { pins, clusters } = getAssetMarkers(cityIndex, { ...VIEWPORT, width, height, zoom });
    expect(pins.length + clusters.length).toBeLessThanOrEqual(MAX_PIN_COUNT);
  }
});

test('a pan does not regroup the clusters in view', () => {
  const viewport = { ...VIEWPORT, zoom: 14 };
  const pannedViewport = panViewport(viewport, { x: 37, y: -53 });
  expect(getAssetMarkers(cityIndex, pannedViewport)).toEqual(getAssetMarkers(cityIndex, viewport));
});

test('assets far outside the viewport are culled', () => {
  const index = createIndex([createTreeEntry('near', 100, 100), createTreeEntry('far', 900, 100)]);
  expect(getAssetMarkers(index, VIEWPORT).pins.map((pin) => pin.key)).toEqual(['near']);
});

test('an unsent asset is marked', () => {
  const index = createIndex([{ ...createTreeEntry('T-1', 100, 100), edit: {} }]);
  expect(getAssetMarkers(index, VIEWPORT).pins).toMatchObject([
    { isUnsynced: true, label: 'Tree T-1, not synced' },
  ]);
});
