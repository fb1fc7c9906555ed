import type { Species } from '@swardline/core';
import { useMemo, useSyncExternalStore } from 'react';
import { SPECIES_VALUE } from '../../sync/species';
import type { LocalValueDefinition, ValueStore } from '../storage/ValueStore';
import { useUserStore } from '../StoreProvider';
import { useProjectStore } from './useProject';

const NO_SPECIES: readonly Species[] = [];

function useStoredValue<Value>(values: ValueStore, definition: LocalValueDefinition<Value>) {
  return useSyncExternalStore(values.subscribe, () => values.getValue(definition));
}

/** Returns the current user's value for the open project, and re-renders when it changes. */
export function useLocalValue<Value>(definition: LocalValueDefinition<Value>): Value | null {
  return useStoredValue(useProjectStore().values, definition);
}

/** Reads and writes a value without re-rendering. `definition` must be referentially stable. */
export function useLocalValueActions<Value>(definition: LocalValueDefinition<Value>) {
  const { values } = useProjectStore();
  return useMemo(
    () => ({
      getValue: () => values.getValue(definition),
      /** Takes effect at once. Resolves once stored, and rejects if not. Null removes the value. */
      setValue: (value: Value | null) => values.setValue(definition, value),
    }),
    [definition, values],
  );
}

/** Returns the cached species table, which is empty until the first sync. */
export function useSpecies(): readonly Species[] {
  return useStoredValue(useUserStore().values, SPECIES_VALUE) ?? NO_SPECIES;
}
