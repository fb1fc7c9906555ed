import { syncLogPageSchema, type SyncLogEntry } from '@swardline/core';
import type { ProjectStore } from '../store/ProjectStore';
import { MAX_VALUE_LENGTH } from '../store/storage/storageFormat';
import { takeByJsonLength } from './takeByJsonLength';

export const SYNC_LOG_VALUE = { key: 'syncLog', schema: syncLogPageSchema.shape.entries };

/** Resolves to the whole log, and caches as many of the newest entries as fit in one value. */
export async function refreshSyncLog(project: ProjectStore): Promise<SyncLogEntry[]> {
  const entries = await project.userStore.api.listSyncLog(project.projectId);
  await project.values.setValue(SYNC_LOG_VALUE, takeByJsonLength(entries, MAX_VALUE_LENGTH));
  project.changeState({ isSyncLogStale: false });
  return entries;
}
