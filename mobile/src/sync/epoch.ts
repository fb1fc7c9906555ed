import { RECORD_KINDS } from '@swardline/core';
import type { ProjectStore } from '../store/ProjectStore';
import type { RecordEntry } from '../store/records/recordEntry';
import { getPhotoPath } from '../store/storage/filePaths';

async function findLocalPhotoIds(project: ProjectStore): Promise<Set<string>> {
  const { ports, userId } = project.userStore;
  const photoIds = new Set<string>();
  for (const { record } of project.getEntries('photo')) {
    if (record.createdBy !== userId) continue;
    if (await ports.files.getFileUri(getPhotoPath(userId, record.id))) photoIds.add(record.id);
  }
  return photoIds;
}

async function requeueRecords(project: ProjectStore): Promise<void> {
  await project.loadRecords();
  const localPhotoIds = await findLocalPhotoIds(project);

  function requeueEntry(entry: RecordEntry): RecordEntry {
    if (entry.kind === 'photo' && !entry.record.deleted) {
      if (!localPhotoIds.has(entry.record.id)) return entry;
      return { ...entry, upload: { failureCount: 0 }, failureReason: undefined };
    }
    const edit = entry.edit ?? {
      editId: project.userStore.ports.ids.createUuid(),
      baseUpdatedAt: entry.record.updatedAt,
      sequenceNumber: 0,
    };
    return { ...entry, edit: { ...edit, serverRecord: null }, failureReason: undefined };
  }

  for (const kind of RECORD_KINDS) {
    await project.updateEntries(kind, () => project.getEntries(kind).map(requeueEntry));
  }
}

/**
 * Resolves to true when `epoch` is new, which means that the server was restored from a backup.
 * All that `project` holds is then queued again, and its next pull starts from the beginning.
 */
export async function adoptEpoch(project: ProjectStore, epoch: string): Promise<boolean> {
  const previousEpoch = project.getState().epoch;
  if (previousEpoch === null || previousEpoch === epoch) {
    project.changeState({ epoch });
    return false;
  }
  await requeueRecords(project);
  project.changeState({ epoch, cursor: null, lastSyncTimeMs: null });
  return true;
}
