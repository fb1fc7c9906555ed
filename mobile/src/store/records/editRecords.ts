import {
  createEditStamp,
  LIMITS,
  validateRecord,
  type RecordByKind,
  type RecordKind,
} from '@swardline/core';
import type { ProjectStore } from '../ProjectStore';
import { UserFacingError } from '../UserFacingError';
import { getBaseUpdatedAt, hasSameContent } from './entryTransitions';
import type { PendingEdit, RecordEntry } from './recordEntry';

/** A record less the fields that the store sets. */
export type RecordInput<Kind extends RecordKind> = { id: string } & Omit<
  RecordByKind[Kind],
  'projectId' | 'updatedAt' | 'deleted' | 'createdBy'
>;

function getNextSequenceNumber(project: ProjectStore): number {
  return project
    .getUnsentEntries()
    .reduce((next, { edit }) => Math.max(next, (edit?.sequenceNumber ?? 0) + 1), 1);
}

function listReplacedEditIds({ editId, replacedEditIds = [] }: PendingEdit<RecordKind>): string[] {
  return [...replacedEditIds, editId].slice(-LIMITS.replacedEditCount);
}

async function writeEdit<Kind extends RecordKind>(
  project: ProjectStore,
  kind: Kind,
  fields: { id: string; deleted: boolean },
  openedVersion: RecordByKind[Kind] | null,
): Promise<void> {
  const { userStore, projectId } = project;
  await project.updateEntries(kind, (): RecordEntry<Kind>[] => {
    const current = project.getEntry(kind, fields.id);
    const editedVersion = current?.record ?? openedVersion;
    const validation = validateRecord(kind, {
      ...fields,
      projectId,
      updatedAt: createEditStamp(userStore.getNowMs(), editedVersion?.updatedAt ?? null),
      createdBy: editedVersion?.createdBy ?? userStore.userId,
    });
    if (!validation.ok) throw new UserFacingError(`Could not save. ${validation.message}`);
    const { record } = validation;
    if (current && !current.failureReason && hasSameContent(record, current.record)) return [];

    const edit = {
      editId: userStore.ports.ids.createUuid(),
      replacedEditIds: current?.edit && listReplacedEditIds(current.edit),
      baseUpdatedAt: getBaseUpdatedAt(current, openedVersion),
      sequenceNumber: current?.edit?.sequenceNumber ?? getNextSequenceNumber(project),
      serverRecord: current?.edit ? current.edit.serverRecord : (current?.record ?? null),
    };
    return [{ kind, record, edit, isDeletedLocally: record.deleted }];
  });
  userStore.sync.requestSync();
}

/**
 * Creates or updates a record and queues it. Resolves once it is stored. `openedVersion` is the
 * record as it was when the user began the edit, or null for a new record.
 */
export function saveRecord<Kind extends RecordKind>(
  project: ProjectStore,
  kind: Kind,
  input: RecordInput<Kind>,
  openedVersion: RecordByKind[Kind] | null,
): Promise<void> {
  return writeEdit(project, kind, { ...input, deleted: false }, openedVersion);
}

export function deleteRecord<Kind extends RecordKind>(
  project: ProjectStore,
  kind: Kind,
  record: RecordByKind[Kind],
): Promise<void> {
  return writeEdit(project, kind, { ...record, deleted: true }, record);
}

/** Makes a new edit with the content of `version`, which may be a tombstone. */
export async function restoreVersion<Kind extends RecordKind>(
  project: ProjectStore,
  kind: Kind,
  version: RecordByKind[Kind],
): Promise<void> {
  await project.loadRecords();
  await writeEdit(project, kind, version, project.getEntry(kind, version.id)?.record ?? null);
}
