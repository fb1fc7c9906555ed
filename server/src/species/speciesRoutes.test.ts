import { expect } from 'vitest';
import { test } from '../../../test/support/serverFixtures';
import { SPECIES_LIST } from './speciesList';

test('lists every species without a query', async ({ worker }) => {
  expect(await worker.api.listSpecies()).toEqual(SPECIES_LIST);
});

test('matches word starts of a botanical name', async ({ worker }) => {
  const [bestMatch] = await worker.api.listSpecies('que agr');
  expect(bestMatch.scientificName).toBe('Quercus agrifolia');
});
