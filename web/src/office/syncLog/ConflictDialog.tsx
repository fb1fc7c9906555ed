import {
  getRecordDifferences,
  getRecordName,
  type RecordDifference,
  type SyncLogEntry,
  type TaggedRecord,
} from '@swardline/core';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { DataTable, type Column } from '../../components/DataTable';
import { Dialog } from '../../components/Dialog';
import { Row, Stack } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useUnitSystem } from '../../components/UnitSwitch';
import { useAction } from '../../data/useAction';
import { useRecords } from '../records/RecordsLayout';
import { usePushRecord } from '../records/usePushRecord';

const COLUMNS: Column<RecordDifference>[] = [
  { header: 'Field', renderCell: ({ label }) => <strong>{label}</strong> },
  { header: 'Replaced version', renderCell: ({ loserValue }) => loserValue },
  { header: 'Kept version', renderCell: ({ winnerValue }) => winnerValue },
];

export function getEntryName({ kind, winner }: SyncLogEntry): string {
  // The compiler cannot correlate `kind` with `winner` in a new object.
  return getRecordName({ kind, record: winner } as TaggedRecord);
}

export function ConflictDialog({ entry, onClose }: { entry: SyncLogEntry; onClose: () => void }) {
  const { kind, loser, winner } = entry;
  const unitSystem = useUnitSystem();
  const pushRecord = usePushRecord();
  const currentVersion = useRecords()[kind].byId.get(winner.id) ?? winner;
  const restoreAction = useAction({
    run: () => pushRecord(kind, loser, currentVersion.updatedAt).then(onClose),
    successMessage: 'Version restored',
  });
  const differences = getRecordDifferences(entry, unitSystem);
  const hasLaterEdit = currentVersion.updatedAt > winner.updatedAt;

  return (
    <Dialog title={getEntryName(entry)} isWide onClose={onClose}>
      <Stack>
        {differences.length > 0 ? (
          <DataTable
            label="Differences"
            columns={COLUMNS}
            rows={differences}
            getRowKey={({ label }) => label}
          />
        ) : (
          <p>The two versions show the same values.</p>
        )}
        {hasLaterEdit && (
          <Notice
            tone="warning"
            message="This record has been changed or restored since. Restoring replaces its current version."
          />
        )}
        <ErrorNotice error={restoreAction.error} />
        <Row justify="end">
          <Button variant="secondary" label="Leave as it is" onClick={onClose} />
          <Button
            label="Restore replaced version"
            icon={IoArrowUndoOutline}
            isBusy={restoreAction.isPending}
            onClick={() => restoreAction.mutate()}
          />
        </Row>
      </Stack>
    </Dialog>
  );
}
