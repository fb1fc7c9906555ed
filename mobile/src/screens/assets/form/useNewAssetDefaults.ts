import { ASSET_TYPES, getNextLabel, type AssetFormValues, type AssetType } from '@swardline/core';
import { z } from 'zod';
import { useLocalValueActions, useRecords } from '../../../store';

/** All that one new asset passes on to the next. Sizes, ratings and photos never carry over. */
const NEW_ASSET_DEFAULTS = {
  key: 'newAssetDefaults',
  schema: z.object({
    type: z.enum(ASSET_TYPES),
    isCircumference: z.boolean(),
    previousLabels: z.partialRecord(z.enum(ASSET_TYPES), z.string()),
  }),
};

export function useNewAssetDefaults() {
  const assets = useRecords('asset');
  const { getValue, setValue } = useLocalValueActions(NEW_ASSET_DEFAULTS);

  function suggestLabel(type: AssetType): string {
    return getNextLabel(assets, type, getValue()?.previousLabels[type]);
  }

  function getDefaults() {
    const { type = 'tree', isCircumference = false } = getValue() ?? {};
    return { type, isCircumference, label: suggestLabel(type) };
  }

  function storeDefaults({ type, isCircumference, label }: AssetFormValues) {
    const previousLabels = { ...getValue()?.previousLabels, [type]: label.trim() };
    // The asset is already saved, so a failure of this write must not be reported as its failure.
    void Promise.allSettled([setValue({ type, isCircumference, previousLabels })]);
  }

  return { suggestLabel, getDefaults, storeDefaults };
}
