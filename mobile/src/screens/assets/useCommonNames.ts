import { useMemo } from 'react';
import { useSpecies } from '../../store';

/** Maps an asset's `speciesRefId`, which may be unset, to the common name. */
export function useCommonNames(): Map<string | null | undefined, string> {
  const speciesList = useSpecies();
  return useMemo(
    () => new Map(speciesList.map((species) => [species.id, species.commonName])),
    [speciesList],
  );
}
