import { RECORD_KIND_LABELS, type TaggedRecord } from '@swardline/core';
import { IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { AreaPanel } from '../../inventory/AreaPanel';
import { AssetPanel } from '../../inventory/AssetPanel';
import { Panel } from '../../inventory/Panel';
import type { Selection } from '../../map/FeaturePicker';
import { useRecords } from '../records/RecordsLayout';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { AreaForm } from './AreaForm';
import { AssetForm } from './AssetForm';
import { PrivateAssetDetails } from './PrivateAssetDetails';
import { NEW_RECORD_ID, useMapNavigation } from './useMapNavigation';

/** The detail panel or the form of the record that the URL names. */
export function RecordPanel({ kind, id, isEditing }: Selection & { isEditing: boolean }) {
  const records = useRecords();
  const { showTables, editRecord } = useMapNavigation();
  const deleteRecord = useDeleteRecord(showTables);
  const asset = records.asset.byId.get(id);
  const area = records.area.byId.get(id);

  function getDetailProps(taggedRecord: TaggedRecord) {
    const actions = (
      <>
        <Button
          variant="secondary"
          label={kind === 'asset' ? 'Edit or move' : 'Edit'}
          icon={IoCreateOutline}
          onClick={() => editRecord({ kind, id })}
        />
        <IconButton
          label={`Delete ${kind}`}
          icon={IoTrashOutline}
          onClick={() => deleteRecord.mutate(taggedRecord)}
        />
      </>
    );
    return { actions, notice: <ErrorNotice error={deleteRecord.error} />, onBack: showTables };
  }

  // A form stays open when someone else deletes its record, so that its input is not lost.
  // A new record waits for all pages, because its default label follows the existing ones.
  const canOpenForm = id === NEW_RECORD_ID ? records.isComplete : records[kind].byId.has(id);
  if (isEditing && canOpenForm) {
    return kind === 'asset' ? <AssetForm asset={asset} /> : <AreaForm area={area} />;
  }
  if (asset && !asset.deleted) {
    return (
      <AssetPanel asset={asset} {...getDetailProps({ kind: 'asset', record: asset })}>
        <PrivateAssetDetails asset={asset} />
      </AssetPanel>
    );
  }
  if (area && !area.deleted) {
    return <AreaPanel area={area} {...getDetailProps({ kind: 'area', record: area })} />;
  }
  return (
    <Panel title={RECORD_KIND_LABELS[kind]} onBack={showTables}>
      {records.isComplete ? (
        <EmptyState
          icon={IoTrashOutline}
          title={`This ${kind} is not on the map`}
          hint="It may have been deleted."
        />
      ) : (
        <LoadingState label={`Loading the ${kind}…`} />
      )}
    </Panel>
  );
}
