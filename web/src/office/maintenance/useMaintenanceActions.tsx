import type { MaintenanceEvent } from '@swardline/core';
import { useState } from 'react';
import { IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { IconButton } from '../../components/Button';
import { useRecords } from '../records/RecordsLayout';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { MaintenanceDialog } from './MaintenanceDialog';

/** Add, edit and delete for a list of events: those of `assetId`, or of the whole project. */
export function useMaintenanceActions(assetId?: string) {
  const records = useRecords();
  const deleteRecord = useDeleteRecord();
  const [editedId, setEditedId] = useState<string | null>(null);

  return {
    openNewEvent: () => setEditedId('new'),
    deleteError: deleteRecord.error,
    dialog: editedId && (
      <MaintenanceDialog
        event={records.maintenance.byId.get(editedId)}
        assetId={assetId}
        onClose={() => setEditedId(null)}
      />
    ),
    renderButtons: (event: MaintenanceEvent) => (
      <>
        <IconButton
          label={`Edit ${event.action}`}
          icon={IoCreateOutline}
          onClick={() => setEditedId(event.id)}
        />
        <IconButton
          label={`Delete ${event.action}`}
          icon={IoTrashOutline}
          onClick={() => deleteRecord.mutate({ kind: 'maintenance', record: event })}
        />
      </>
    ),
  };
}
