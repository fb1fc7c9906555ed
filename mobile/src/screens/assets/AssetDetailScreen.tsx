import { ASSET_TYPE_INFO, assetTypeColors, getAssetName, type Asset } from '@swardline/core';
import { useAssetDraftActions } from '../../components/assets/useAssetDrafts';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { StatusPill } from '../../components/StatusPill';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordActions, useRecordSyncState } from '../../store';
import { AssetFacts } from './detail/AssetFacts';
import { MaintenanceHistory } from './detail/MaintenanceHistory';
import { MeterLink } from './detail/MeterLink';
import { RecordCard } from './detail/RecordCard';
import { RatingPills } from './RatingPills';
import { useCommonNames } from './useCommonNames';
import { useShowOnMap } from './useShowOnMap';

export function AssetDetailScreen({ navigation, route }: ScreenProps<'AssetDetail'>) {
  const { projectId, assetId } = route.params;
  const asset = useRecord('asset', assetId);
  const syncState = useRecordSyncState('asset', assetId);
  const commonNames = useCommonNames();
  const { deleteRecord } = useRecordActions();
  const { removeDraft } = useAssetDraftActions();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showOnMap = useShowOnMap();
  const { runAction, errorMessage } = useAsyncAction();
  if (!asset) return <DeletedRecordScreen kind="asset" />;

  const name = getAssetName(asset);
  const typeInfo = ASSET_TYPE_INFO[asset.type];

  async function confirmDeletion(record: Asset) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'It is removed for everyone, with its photos and maintenance history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord('asset', record);
    removeDraft(assetId);
    showToast(`Deleted ${name}`);
    navigation.goBack();
  }

  return (
    <Screen
      title={typeInfo.label}
      actions={
        <IconButton icon="map-outline" label="Show on map" onPress={() => showOnMap(asset)} />
      }
    >
      <ScreenScrollView>
        <ListCard
          icon={{ glyph: typeInfo.glyph }}
          iconColor={assetTypeColors[asset.type]}
          title={name}
          lines={[
            commonNames.get(asset.attributes.speciesRefId) ?? '',
            asset.attributes.speciesName ?? '',
          ]}
          pills={
            <>
              <RatingPills attributes={asset.attributes} />
              {syncState === 'pending' && (
                <StatusPill label="Not synced" tone="warning" icon="cloud-upload-outline" />
              )}
            </>
          }
        />
        {syncState === 'failed' && (
          <Notice
            tone="danger"
            message="This asset is saved on your phone, but it failed to sync."
            action={{
              label: 'See why',
              onPress: () => navigation.navigate('ProjectSync', { projectId }),
            }}
          />
        )}
        <ButtonRow>
          <Button
            icon="create-outline"
            label="Edit"
            onPress={() => navigation.navigate('AssetForm', { projectId, assetId })}
          />
          <Button
            variant="secondary"
            icon="move-outline"
            label="Move point"
            onPress={() => navigation.navigate('MovePoint', { projectId, assetId })}
          />
        </ButtonRow>
        {asset.type === 'meter' && <MeterLink asset={asset} />}
        <AssetFacts asset={asset} />
        <Card title="Photos">
          <PhotoField target={{ parentId: assetId, mode: 'asset' }} />
        </Card>
        <MaintenanceHistory assetId={assetId} />
        <RecordCard asset={asset} />
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete"
          onPress={() => runAction(() => confirmDeletion(asset))}
        />
      </ScreenScrollView>
    </Screen>
  );
}
