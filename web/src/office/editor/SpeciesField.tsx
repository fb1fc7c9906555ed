import {
  createSpeciesSearch,
  isSpeciesName,
  type AssetFormValues,
  type Species,
} from '@swardline/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { ComboboxField } from '../../components/ComboboxField';
import { api } from '../../data/api';

export const speciesQuery = queryOptions({
  queryKey: ['species'],
  queryFn: () => api.listSpecies(),
  staleTime: Infinity,
});

export function SpeciesField() {
  const { control, setValue } = useFormContext<AssetFormValues>();
  const { data: speciesList } = useQuery(speciesQuery);
  const searchSpecies = useMemo(() => createSpeciesSearch(speciesList ?? []), [speciesList]);

  function setSpecies(name: string, species: Species | undefined) {
    setValue('attributes.speciesName', name, { shouldDirty: true });
    setValue('attributes.speciesRefId', species?.id ?? '');
  }

  function changeText(text: string) {
    const namedSpecies = searchSpecies(text).find((species) => isSpeciesName(species, text));
    setSpecies(text, namedSpecies);
  }

  return (
    <Controller
      control={control}
      name="attributes.speciesName"
      render={({ field, fieldState }) => (
        <ComboboxField
          ref={field.ref}
          label="Species"
          placeholder="Common or botanical name"
          error={fieldState.error?.message}
          text={field.value}
          matches={searchSpecies(field.value)}
          describeItem={(species) => ({ name: species.scientificName, detail: species.commonName })}
          onTextChange={changeText}
          onSelect={(species) => setSpecies(species.scientificName, species)}
        />
      )}
    />
  );
}
