import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAssetSearch } from './assetSearch';

const oak = { speciesName: 'Quercus agrifolia', speciesRefId: 'quercus-agrifolia' };
const speciesList = [
  { id: oak.speciesRefId, scientificName: oak.speciesName, commonName: 'Coast live oak' },
];
const assets = [
  { type: 'tree', label: 'T-0041', attributes: { ...oak, condition: 'poor', risk: 'high' } },
  { type: 'tree', label: 'T-0141', attributes: { ...oak, condition: 'poor', risk: 'low' } },
  { type: 'tree', label: 'T-0007', attributes: { speciesName: 'Piñon', risk: 'high' } },
  { type: 'valve', label: 'V-0001', attributes: {} },
];

function findLabels(filter) {
  const searchAssets = createAssetSearch(assets, speciesList);
  return searchAssets({ query: '', ...filter }).map((asset) => asset.label);
}

test.each([
  [' t-0041 ', ['T-0041']],
  ['41', ['T-0041']],
  ['t41', ['T-0041']],
  ['T-00', ['T-0041', 'T-0007']],
  ['que agr', ['T-0041', 'T-0141']],
  ['live oak', ['T-0041', 'T-0141']],
  ['pinon', ['T-0007']],
  ['valve', ['V-0001']],
  ['maple', []],
])('the query %j finds %j', (query, expectedLabels) => {
  expect(findLabels({ query })).toEqual(expectedLabels);
});

test('any label finds its own asset', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.constantFrom('Café #2', 'O’Neil 007', 'Дуб 1')),
      (label) => {
        const asset = { type: 'tree', label, attributes: {} };
        expect(createAssetSearch([asset])({ query: label })).toEqual([asset]);
      },
    ),
  );
});

test('a blank filter returns every asset in order', () => {
  expect(findLabels({})).toEqual(['T-0041', 'T-0141', 'T-0007', 'V-0001']);
});

test('filters by type', () => {
  expect(findLabels({ type: 'valve' })).toEqual(['V-0001']);
});

test('an asset must meet every criterion', () => {
  expect(findLabels({ condition: 'poor', risk: 'high' })).toEqual(['T-0041']);
});
