import { getRecordName, type RecordRef, type TaggedRecord } from '@swardline/core';
import type { ProjectStore } from '../store/ProjectStore';
import { saveRecord } from '../store/records/editRecords';

/** Notes each parent that was already deleted when the user's reading or photo reached the server. */
export function updateDeletedParents(project: ProjectStore, pulledChanges: TaggedRecord[]): void {
  const { deletedParents: previousParents, lastSyncTimeMs } = project.getState();
  // A first pull returns all history, not only what was just sent.
  if (lastSyncTimeMs === null) return;

  const deletedParents = previousParents.filter(
    ({ kind, id }) => project.getEntry(kind, id)?.record.deleted,
  );
  for (const change of pulledChanges) {
    if (change.kind !== 'reading' && change.kind !== 'photo') continue;
    if (change.record.deleted || change.record.createdBy !== project.userStore.userId) continue;
    const parent = project.getParentEntry(change);
    if (!parent?.record.deleted || parent.isDeletedLocally) continue;
    if (deletedParents.some(({ id }) => id === parent.record.id)) continue;
    deletedParents.push({ kind: parent.kind, id: parent.record.id, name: getRecordName(parent) });
  }
  project.changeState({ deletedParents });
}

export async function dismissDeletedParent(project: ProjectStore, parent: RecordRef) {
  const deletedParents = project.getState().deletedParents.filter(({ id }) => id !== parent.id);
  project.changeState({ deletedParents });
  await project.userStore.redux.flushState();
}

export async function restoreDeletedParent(project: ProjectStore, parent: RecordRef) {
  await project.loadRecords();
  const tombstone = project.getEntry(parent.kind, parent.id)?.record;
  if (tombstone) await saveRecord(project, parent.kind, tombstone, tombstone);
  await dismissDeletedParent(project, parent);
}
