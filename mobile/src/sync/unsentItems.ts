import { getRecordName, type RecordRef } from '@swardline/core';
import type { ProjectStore } from '../store/ProjectStore';
import type { RecordEntry } from '../store/records/recordEntry';
import { getUnsentAncestors } from './unsentWork';

const REMOVED_REASON = 'You are no longer a member of this project.';

export interface UnsentItem extends RecordRef {
  projectId: string;
  name: string;
  /** `waiting` needs something else first: a failed parent to be sent, or membership. */
  state: 'pending' | 'waiting' | 'failed';
  /** Why the item is waiting or failed. */
  reason: string | null;
  /** The number of other items that discarding this one also discards. */
  dependentCount: number;
  entry: RecordEntry;
}

function getItemName(project: ProjectStore, entry: RecordEntry): string {
  const parent = entry.kind === 'meter' ? undefined : project.getParentEntry(entry);
  return parent ? `${getRecordName(entry)} of ${getRecordName(parent)}` : getRecordName(entry);
}

function getItemState(
  project: ProjectStore,
  entry: RecordEntry,
): Pick<UnsentItem, 'state' | 'reason'> {
  if (project.getState().isRemoved) return { state: 'waiting', reason: REMOVED_REASON };
  if (entry.failureReason !== undefined) return { state: 'failed', reason: entry.failureReason };
  const failedAncestor = getUnsentAncestors(project, entry).find(
    (ancestor) => ancestor.failureReason !== undefined,
  );
  return failedAncestor
    ? { state: 'waiting', reason: `Waiting for ${getRecordName(failedAncestor)}` }
    : { state: 'pending', reason: null };
}

export function getUnsentItems(project: ProjectStore): UnsentItem[] {
  const entries = project.getUnsentEntries();
  const dependentCounts = new Map<string, number>();
  for (const { record } of entries.flatMap((entry) => getUnsentAncestors(project, entry))) {
    dependentCounts.set(record.id, (dependentCounts.get(record.id) ?? 0) + 1);
  }
  return entries.map((entry) => ({
    kind: entry.kind,
    id: entry.record.id,
    projectId: project.projectId,
    name: getItemName(project, entry),
    ...getItemState(project, entry),
    dependentCount: dependentCounts.get(entry.record.id) ?? 0,
    entry,
  }));
}
