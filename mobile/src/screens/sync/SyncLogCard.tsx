import {
  canDeleteRecord,
  getRecordName,
  type SyncLogEntry,
  type TaggedRecord,
} from '@swardline/core';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Notice } from '../../components/Notice';
import { StatusPill } from '../../components/StatusPill';
import { useAsyncAction } from '../../components/useAsyncAction';
import { hasSameContent, useCurrentUser, useRecord } from '../../store';
import { DifferenceTable } from './DifferenceTable';
import { RecordHeader } from './RecordHeader';

interface SyncLogCardProps {
  entry: SyncLogEntry;
  onRestore: (entry: SyncLogEntry) => Promise<void>;
}

/** "Reading 4,516" or "Pruned" alone does not say which meter or asset a conflict is about. */
function useParentName(record: SyncLogEntry['winner']): string | undefined {
  const meter = useRecord('meter', 'meterId' in record ? record.meterId : null);
  const asset = useRecord('asset', 'assetId' in record ? record.assetId : null);
  return asset ? getRecordName({ kind: 'asset', record: asset }) : meter?.label;
}

export function SyncLogCard({ entry, onRestore }: SyncLogCardProps) {
  const { kind, loser, winner, loggedAt } = entry;
  const user = useCurrentUser();
  const currentRecord = useRecord(kind, loser.id);
  const parentName = useParentName(winner);
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const requestConfirmation = useConfirm();

  // TypeScript does not keep the link between `kind` and `winner` in a new object.
  const taggedRecord = { kind, record: winner } as TaggedRecord;
  const name = getRecordName(taggedRecord);
  const isRestored = currentRecord ? hasSameContent(currentRecord, loser) : loser.deleted;
  const changesDeleted = loser.deleted || !currentRecord;
  const canRestore = !isRestored && (!changesDeleted || canDeleteRecord(user, kind));

  async function confirmRestore() {
    const isConfirmed = await requestConfirmation({
      title: 'Restore the replaced version?',
      message: loser.deleted
        ? `This deletes ${name} for everyone.`
        : `${name} goes back to it for everyone. Changes made since then are undone.`,
      confirmLabel: 'Restore',
      isDestructive: loser.deleted,
    });
    if (isConfirmed) await runAction(() => onRestore(entry));
  }

  return (
    <Card>
      <RecordHeader
        taggedRecord={taggedRecord}
        title={name}
        timestamp={loggedAt}
        parentName={parentName}
        pill={isRestored && <StatusPill label="Restored" tone="success" />}
      />
      <DifferenceTable entry={entry} />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {canRestore && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label="Restore"
          accessibilityLabel={`Restore ${name}`}
          isBusy={isBusy}
          onPress={confirmRestore}
        />
      )}
    </Card>
  );
}
