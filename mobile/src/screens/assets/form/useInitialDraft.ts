import { createAssetFormValues, placementSchema } from '@swardline/core';
import { useState } from 'react';
import { useAssetDraftActions, type AssetDraft } from '../../../components/assets/useAssetDrafts';
import { usePorts } from '../../../device/PortsContext';
import type { RootStackParamList } from '../../../navigation/routes';
import { useRecord, useSettings } from '../../../store';
import { useNewAssetDefaults } from './useNewAssetDefaults';

/** Returns the draft that the form starts from, or null when the asset to edit is deleted. */
export function useInitialDraft({
  assetId,
  placement,
}: RootStackParamList['AssetForm']): AssetDraft | null {
  const { ids } = usePorts();
  const { unitSystem } = useSettings();
  const asset = useRecord('asset', assetId);
  const { getDraft } = useAssetDraftActions();
  const { getDefaults } = useNewAssetDefaults();

  function createDraft(): AssetDraft | null {
    if (placement) {
      const defaults = getDefaults();
      const values = { ...createAssetFormValues(defaults, unitSystem), ...defaults };
      return { assetId: ids.createUuid(), openedVersion: null, placement, unitSystem, values };
    }
    if (!asset) return null;
    return {
      assetId: asset.id,
      openedVersion: asset,
      placement: placementSchema.parse(asset),
      unitSystem,
      values: createAssetFormValues(asset, unitSystem),
    };
  }

  const [draft] = useState(() => getDraft(assetId) ?? createDraft());
  return draft;
}
