import { getAssetName, type Placement } from '@swardline/core';
import { useDraftPlacement } from '../../components/assets/useAssetDrafts';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { useToast } from '../../components/ToastProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordActions } from '../../store';
import { MovePointEditor } from './MovePointEditor';

export function MovePointScreen({ route }: ScreenProps<'MovePoint'>) {
  const { assetId } = route.params;
  const asset = useRecord('asset', assetId);
  const draft = useDraftPlacement();
  const { saveRecord } = useRecordActions();
  const showToast = useToast();

  if (asset) {
    const savePlacement = async (placement: Placement) => {
      await saveRecord('asset', { ...asset, ...placement }, asset);
      showToast(`Moved ${getAssetName(asset)}`);
    };
    return (
      <MovePointEditor
        currentPlacement={asset}
        assetId={asset.id}
        assetName={getAssetName(asset)}
        onConfirm={savePlacement}
      />
    );
  }
  if (!assetId && draft.placement) {
    return (
      <MovePointEditor
        currentPlacement={draft.placement}
        assetId={draft.assetId}
        onConfirm={draft.setPlacement}
      />
    );
  }
  return <DeletedRecordScreen kind="asset" />;
}
