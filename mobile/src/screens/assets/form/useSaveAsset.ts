import {
  describeImplausibleSizes,
  getAssetName,
  mergeAssetEdit,
  type AssetFields,
  type Placement,
} from '@swardline/core';
import type { AssetDraft } from '../../../components/assets/useAssetDrafts';
import { useConfirm } from '../../../components/ConfirmProvider';
import { usePhotoListActions } from '../../../components/photos/usePhotoList';
import { useToast } from '../../../components/ToastProvider';
import { usePorts } from '../../../device/PortsContext';
import { usePhotoActions, useRecord, useRecordActions } from '../../../store';

/** The returned function resolves to false when the user goes back to correct a size. */
export function useSaveAsset({ assetId, openedVersion, unitSystem }: AssetDraft) {
  const { haptics } = usePorts();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { saveRecord } = useRecordActions();
  const { attachPhotos } = usePhotoActions();
  const { getDraftPhotos } = usePhotoListActions();
  const currentVersion = useRecord('asset', assetId);

  async function confirmSizes(fields: AssetFields): Promise<boolean> {
    const message = describeImplausibleSizes(fields, unitSystem, openedVersion);
    if (!message) return true;
    return requestConfirmation({
      title: 'Is this size right?',
      message,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Correct it',
    });
  }

  return async function saveAsset(fields: AssetFields, placement: Placement): Promise<boolean> {
    if (!(await confirmSizes(fields))) return false;
    const editedVersion = { ...fields, ...placement };
    const content =
      openedVersion && currentVersion
        ? mergeAssetEdit(openedVersion, editedVersion, currentVersion)
        : editedVersion;
    await saveRecord('asset', { id: assetId, ...content }, openedVersion);
    await attachPhotos(await getDraftPhotos(assetId), { assetId });
    haptics.playSuccess();
    showToast(`Saved ${getAssetName(fields)}`);
    return true;
  };
}
