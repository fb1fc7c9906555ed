import { expect, test } from 'vitest';
import { getRecentSpecies } from './recentSpecies';

function createTree(speciesName, timeMs) {
  return { attributes: { speciesName }, updatedAt: new Date(timeMs).toISOString() };
}

test('lists each species once, most recently saved first', () => {
  const trees = [createTree('Elm', 2), createTree('Oak', 3), createTree('Oak', 1)];
  expect(getRecentSpecies(trees).map((species) => species.speciesName)).toEqual(['Oak', 'Elm']);
});

test('skips trees without a species', () => {
  expect(getRecentSpecies([createTree(null, 1)])).toEqual([]);
});

test('returns at most eight species', () => {
  const trees = Array.from({ length: 20 }, (_item, index) => createTree(`Species ${index}`, index));
  expect(getRecentSpecies(trees)).toHaveLength(8);
});
