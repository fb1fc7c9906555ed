import { speciesSchema } from '@swardline/core';
import { z } from 'zod';
import type { UserStore } from '../store/UserStore';

export const SPECIES_VALUE = { key: 'species', schema: z.array(speciesSchema) };

export async function refreshSpecies({ api, values }: UserStore): Promise<void> {
  await values.setValue(SPECIES_VALUE, await api.listSpecies());
}
