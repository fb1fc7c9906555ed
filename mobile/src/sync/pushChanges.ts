import { RECORD_KINDS, type PushChange, type PushResult } from '@swardline/core';
import type { ProjectStore } from '../store/ProjectStore';
import { applyPushResult } from '../store/records/entryTransitions';
import type { RecordEntry } from '../store/records/recordEntry';
import type { BatchLimit } from './BatchLimit';
import { reportProgress } from './reportProgress';
import { takeByJsonLength } from './takeByJsonLength';
import { getSendableEntries } from './unsentWork';

/** Bounds the JSON length of a batch. A longer record is sent alone. */
const MAX_BATCH_LENGTH = 512_000;

function createChange({ kind, record, edit }: RecordEntry): PushChange {
  const { baseUpdatedAt, editId, replacedEditIds } = edit ?? {};
  // Destructuring loses the correlation between `kind` and `record`.
  return { kind, record, baseUpdatedAt, editId, replacedEditIds } as PushChange;
}

async function storeResults(project: ProjectStore, batch: RecordEntry[], results: PushResult[]) {
  const conflictCount = results.filter((result) => result.status === 'conflict').length;
  if (conflictCount > 0) {
    const newConflictCount = project.getState().newConflictCount + conflictCount;
    project.changeState({ newConflictCount, isSyncLogStale: true });
  }
  for (const kind of RECORD_KINDS) {
    await project.updateEntries(kind, () =>
      batch.flatMap((sent, index) => {
        const current = project.getEntry(kind, sent.record.id);
        const result = results[index];
        return current && result ? [applyPushResult(current, sent, result)] : [];
      }),
    );
  }
}

/** Pushes batches until `project` has no edit that can be sent. */
export async function pushChanges(project: ProjectStore, limit: BatchLimit): Promise<void> {
  const { api, redux } = project.userStore;
  const getEdits = () => getSendableEntries(project).filter((entry) => entry.edit);
  let completedCount = 0;
  for (let entries = getEdits(); entries.length > 0; entries = getEdits()) {
    reportProgress(project, 'push', completedCount, completedCount + entries.length);
    const batch = takeByJsonLength(entries.slice(0, limit.itemCount), MAX_BATCH_LENGTH);
    const body = { deviceId: redux.getState().device.deviceId, changes: batch.map(createChange) };
    const response = await limit.runRequest(batch.length, () => api.pushChanges(body));
    project.userStore.correctClock(response.serverTime);
    await storeResults(project, batch, response.results);
    completedCount += batch.length;
  }
}
