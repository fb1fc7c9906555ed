import { UNIT_SYSTEMS, type UnitSystem } from '@swardline/core';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { createStoredValue } from '../data/createStoredValue';
import { SegmentedControl } from './SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const storedUnitSystem = createStoredValue('swardline.units', z.enum(UNIT_SYSTEMS));

export function useUnitSystem(): UnitSystem {
  return useSyncExternalStore(storedUnitSystem.subscribe, storedUnitSystem.get) ?? 'imperial';
}

export function UnitSwitch() {
  const unitSystem = useUnitSystem();
  return (
    <SegmentedControl
      label="Units"
      options={UNIT_OPTIONS}
      value={unitSystem}
      onChange={storedUnitSystem.set}
    />
  );
}
