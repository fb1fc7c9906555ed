import type { PushResult, RecordByKind, RecordKind, SyncRecord } from '@swardline/core';
import type { RecordEntry } from './recordEntry';

/** Both records must be output of the same schema, which fixes the order of their keys. */
export function hasSameContent(first: SyncRecord, second: SyncRecord): boolean {
  const { updatedAt, createdBy } = second;
  return JSON.stringify({ ...first, updatedAt, createdBy }) === JSON.stringify(second);
}

/** Returns the stamp of the last server version seen by an edit that began on `openedVersion`. */
export function getBaseUpdatedAt<Kind extends RecordKind>(
  current: RecordEntry<Kind> | undefined,
  openedVersion: SyncRecord | null,
): string | null {
  if (!current || !openedVersion) return openedVersion?.updatedAt ?? null;
  const currentBase = current.edit ? current.edit.baseUpdatedAt : current.record.updatedAt;
  if (currentBase === null) return null;
  if (current.edit && openedVersion.updatedAt >= currentBase) return currentBase;

  // After losing a tie, `openedVersion` has the stamp of a winner that its author never saw.
  const hasLostTie =
    openedVersion.updatedAt === currentBase && !hasSameContent(openedVersion, current.record);
  return hasLostTie ? null : openedVersion.updatedAt;
}

function getNewerVersion<Version extends SyncRecord>(known: Version | null, answered: Version) {
  return known && known.updatedAt >= answered.updatedAt ? known : answered;
}

/** Returns `current` after the server's `result` for `sent`, which may be an earlier edit of it. */
export function applyPushResult<Kind extends RecordKind>(
  current: RecordEntry<Kind>,
  sent: RecordEntry<Kind>,
  result: PushResult,
): RecordEntry<Kind> {
  const { edit } = current;
  if (!edit) return current;
  const isLatestEdit = edit.editId === sent.edit?.editId;
  if (result.status === 'rejected') {
    return isLatestEdit ? { ...current, failureReason: result.message } : current;
  }

  const isAccepted = result.status === 'accepted';
  const serverRecord = getNewerVersion<RecordByKind[Kind]>(
    edit.serverRecord,
    // A winner has the kind of the record that it beat.
    isAccepted
      ? { ...sent.record, updatedAt: result.updatedAt }
      : (result.winner as RecordByKind[Kind]),
  );
  if (isLatestEdit) return adoptServerRecord(current, serverRecord);
  const baseUpdatedAt = isAccepted ? result.updatedAt : edit.baseUpdatedAt;
  return { ...current, edit: { ...edit, baseUpdatedAt, serverRecord } };
}

/** Returns `current` itself when the pulled `record` changes nothing. */
export function applyPulledRecord<Kind extends RecordKind>(
  current: RecordEntry<Kind>,
  record: RecordByKind[Kind],
): RecordEntry<Kind> {
  if (current.edit) return { ...current, edit: { ...current.edit, serverRecord: record } };
  const isUnchanged = !current.upload && JSON.stringify(current.record) === JSON.stringify(record);
  return isUnchanged ? current : adoptServerRecord(current, record);
}

function adoptServerRecord<Kind extends RecordKind>(
  { kind, isDeletedLocally }: RecordEntry<Kind>,
  record: RecordByKind[Kind],
): RecordEntry<Kind> {
  return { kind, record, isDeletedLocally: record.deleted ? isDeletedLocally : undefined };
}
