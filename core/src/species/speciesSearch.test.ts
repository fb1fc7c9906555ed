import { expect, test } from 'vitest';
import { createSpeciesSearch, isSpeciesName } from './speciesSearch';

const speciesList = [
  ['Sorbus × hybrida', 'Oakleaf mountain ash'],
  ['Quercus virginiana', 'Southern live oak'],
  ['Quercus agrifolia', 'Coast live oak'],
  ['Quercus sp.', 'Oak'],
  ['Platanus × acerifolia', 'London plane tree'],
  ['Pinus edulis', 'Piñon pine'],
  ['Pseudotsuga menziesii', 'Douglas-fir'],
  ['Acer circinatum', 'Vine maple'],
].map(([scientificName, commonName]) => ({ id: scientificName, scientificName, commonName }));

function findNames(query) {
  return createSpeciesSearch(speciesList)(query).map((species) => species.scientificName);
}

test.each([
  ['scientific word starts', 'que agr', 'Quercus agrifolia'],
  ['words in any order', 'oak, coast', 'Quercus agrifolia'],
  ['words from both names', 'quercus south', 'Quercus virginiana'],
  ['any case and spacing', '  COAST   Live ', 'Quercus agrifolia'],
  ['a name without its accent', 'pinon', 'Pinus edulis'],
  ['x for the hybrid sign', 'platanus x acer', 'Platanus × acerifolia'],
  ['an attached hybrid sign', 'Platanus ×acerifolia', 'Platanus × acerifolia'],
  ['a space for a hyphen', 'douglas fir', 'Pseudotsuga menziesii'],
  ['two words written as one', 'douglasfir', 'Pseudotsuga menziesii'],
  ['spp. for sp.', 'Quercus spp.', 'Quercus sp.'],
  ['a substituted letter', 'agrafolia', 'Quercus agrifolia'],
  ['an inserted letter', 'aggrifolia', 'Quercus agrifolia'],
  ['a deleted letter', 'psudotsuga', 'Pseudotsuga menziesii'],
  ['transposed letters', 'vine mapel', 'Acer circinatum'],
])('matches %s', (_description, query, scientificName) => {
  expect(findNames(query)).toEqual([scientificName]);
});

test('ranks the whole name, then whole words by name length, then word starts', () => {
  expect(findNames('oak')).toEqual([
    'Quercus sp.',
    'Quercus agrifolia',
    'Quercus virginiana',
    'Sorbus × hybrida',
  ]);
});

test('ranks a preferred species first among equal matches', () => {
  const searchSpecies = createSpeciesSearch(speciesList, new Set(['Quercus virginiana']));
  expect(searchSpecies('live oak')[0].id).toBe('Quercus virginiana');
});

test('omits typo matches when a name matches as typed', () => {
  expect(findNames('pine')).toEqual(['Pinus edulis']);
});

test.each(['', ' - ', 'folia', 'unknown conifer'])('finds nothing for %j', (query) => {
  expect(findNames(query)).toEqual([]);
});

test.each([
  [' quercus AGRIFOLIA', true],
  ['coast live-oak', true],
  ['live oak', false],
])('isSpeciesName for %j is %s', (text, expected) => {
  expect(isSpeciesName(speciesList[2], text)).toBe(expected);
});
