import { expect } from 'vitest';
import { FAKE_SPECIES } from '../../../test/fakes/fakeServer';
import { test } from '../../../test/fakes/phoneTest';
import { SPECIES_VALUE } from './species';

test('the species table is available after an offline restart', async ({ phone }) => {
  await phone.restartApp();
  expect(phone.userStore.values.getValue(SPECIES_VALUE)).toEqual(FAKE_SPECIES);
});
