import { createSpeciesSearch } from '@swardline/core';
import { describe, expect, test } from 'vitest';
import { SPECIES_LIST } from './speciesList';

test('has at least 700 entries besides the genus-only ones', () => {
  const namedSpecies = SPECIES_LIST.filter((species) => !species.scientificName.endsWith(' sp.'));
  expect(namedSpecies.length).toBeGreaterThanOrEqual(700);
});

test.each(['id', 'scientificName', 'commonName'])('every %s is unique', (key) => {
  const values = SPECIES_LIST.map((species) => species[key]);
  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test('every id is a slug', () => {
  expect(SPECIES_LIST.filter(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
});

describe('searching the list', () => {
  const searchSpecies = createSpeciesSearch(SPECIES_LIST);

  test.each(['scientificName', 'commonName'])('ranks each entry first for its own %s', (key) => {
    const misses = SPECIES_LIST.filter((species) => searchSpecies(species[key])[0] !== species);
    expect(misses).toEqual([]);
  });

  test.each([
    ['que agr', 'Quercus agrifolia'],
    ['oak', 'Quercus sp.'],
    ['quercus', 'Quercus sp.'],
    ['acer rub', 'Acer rubrum'],
    ['doug fir', 'Pseudotsuga menziesii'],
    ['london plane', 'Platanus × acerifolia'],
    ['pinon', 'Pinus edulis'],
    ['crepe myrtle', 'Lagerstroemia sp.'],
    ['gingko', 'Ginkgo biloba'],
    ['liquidamber sty', 'Liquidambar styraciflua'],
    ['western redcedar', 'Thuja plicata'],
    ['lacebark elm', 'Ulmus parvifolia'],
    ['mex fan', 'Washingtonia robusta'],
  ])('%j finds %s first', (query, scientificName) => {
    expect(searchSpecies(query)[0].scientificName).toBe(scientificName);
  });
});
