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

/** Queues all that `project` holds, because a server restored from a backup may lack any of it. */
export async function requeueRecords(project: ProjectStore): Promise<void> {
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
