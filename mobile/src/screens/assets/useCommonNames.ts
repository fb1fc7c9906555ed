import { splitCommonNames } from '@swardline/core';
import { useMemo } from 'react';
import { useSpecies } from '../../store';

/** Maps an asset's `speciesRefId`, which may be unset, to the main common name. */
export function useCommonNames(): Map<string | null | undefined, string | undefined> {
  const speciesList = useSpecies();
  return useMemo(
    () => new Map(speciesList.map((species) => [species.id, splitCommonNames(species)[0]])),
    [speciesList],
  );
}
